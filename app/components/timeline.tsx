import type { RequestDetail } from '@shared/api/requests';
import { phrases } from '@shared/phrase';
import { statuses, isOpen, type Status } from '@shared/rules/status';
import type { ReactNode } from 'react';
import { useSay } from '@/hooks/use-say';
import { describeStatus } from './status-badge';
import { TimelineSteps, type TimelineStep } from './timeline-steps';

const texts = phrases({
  handedBack: { en: 'Back in the queue', mr: 'पुन्हा रांगेत', hi: 'फिर से कतार में' },
});

/** Working is optional, so it is shown only once it has happened. */
const USUAL_STEPS: readonly Status[] = ['assigned', 'en_route', 'arrived', 'completed'];

const stepsAfter = (status: Status): Status[] =>
  isOpen(status) ? USUAL_STEPS.filter((step) => statuses.indexOf(step) > statuses.indexOf(status)) : [];

/** What has happened to a request, and faintly what is still to come. */
export function Timeline({
  request,
}: {
  request: Pick<RequestDetail, 'events' | 'status' | 'outcome'>;
}): ReactNode {
  const say = useSay();
  const stepFor = (status: Status): TimelineStep => {
    const { name, ...look } = describeStatus({ status, outcome: request.outcome });
    return { ...look, label: say(name) };
  };
  const past = request.events.map(({ status, at, actorName, reason }, index) => ({
    ...stepFor(status),
    ...(status === 'requested' && index > 0 && { label: say(texts.handedBack) }),
    at,
    note: [actorName, reason].filter(Boolean).join(': '),
  }));
  return <TimelineSteps steps={[...past, ...stepsAfter(request.status).map(stepFor)]} />;
}
