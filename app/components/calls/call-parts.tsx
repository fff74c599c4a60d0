import type { Call } from '@shared/api/calls';
import type { CallStatus } from '@shared/rules/call';
import { formatDay, formatTime } from '@shared/texts/time';
import type { ReactNode } from 'react';
import { CardHeading } from '@/components/card-parts';
import { PriorityBadge } from '@/components/priority-badge';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import type { Look } from '@/constants/request-looks';
import { useSay } from '@/hooks/use-say';
import { useService } from '@/hooks/use-service';
import { useLanguage } from '@/lib/language';
import { callStatusNames, callTexts as texts } from './calls.texts';

export const callLooks: Readonly<Record<CallStatus, Look>> = {
  pending: { icon: 'phone-callback', tone: 'amber' },
  called: { icon: 'phone-in-talk', tone: 'green' },
  missed: { icon: 'phone-missed', tone: 'red' },
  closed: { icon: 'phone-disabled', tone: 'neutral' },
};

interface CallHeadingProps {
  call: Call;
  title: string;
  subtitle: string;
}

export function CallHeading({ call: { status, priority }, title, subtitle }: CallHeadingProps): ReactNode {
  const say = useSay();
  return (
    <CardHeading {...callLooks[status]} title={title} subtitle={subtitle}>
      {priority && status === 'pending' && <PriorityBadge />}
      <Badge label={say(callStatusNames[status])} tone={callLooks[status].tone} />
    </CardHeading>
  );
}

/** When a pending call will come. */
export function CallExpectation(): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const service = useService().data;
  if (!service) return null;
  const { open, closingSoon, now, opensAt, closesAt } = service;
  const opening = { day: formatDay(language, opensAt, now), time: formatTime(language, opensAt) };
  return (
    <Banner
      icon="schedule"
      title={open && !closingSoon ? say(texts.today) : say(open ? texts.todayOrLater : texts.later, opening)}
      message={open ? say(texts.soon, { time: formatTime(language, closesAt) }) : say(texts.closedNow)}
    />
  );
}
