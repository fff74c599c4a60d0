import type { RequestDetail } from '@shared/api/requests';
import { SECOND_MS } from '@shared/rules/india-time';
import { describeEta, progressNames } from '@shared/texts/tracking';
import type { ReactNode } from 'react';
import { describeStatus } from '@/components/status-badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useLivePosition } from '@/hooks/use-live-position';
import { useNow } from '@/hooks/use-now';
import { useSay, type Say } from '@/hooks/use-say';
import { useLanguage } from '@/lib/language';
import { noteTexts } from './texts';

export const AGE_TICK_MS = 5 * SECOND_MS;

function Eta({ requestId }: { requestId: string }): ReactNode {
  const { eta, note } = describeEta(useLanguage(), useLivePosition(requestId), useNow(AGE_TICK_MS));
  return (
    <>
      {eta ? <Text variant="headline">{eta}</Text> : null}
      <Text>{note}</Text>
    </>
  );
}

function noteOf(say: Say, { status, outcome, queuePlace: place }: RequestDetail): string | undefined {
  if (status === 'en_route') return undefined;
  if (status === 'completed') return outcome ? say(noteTexts[outcome]) : undefined;
  if (status === 'requested' && place)
    return place === 1 ? say(noteTexts.next) : say(noteTexts.place, { place });
  return say(noteTexts[status]);
}

export function StatusCard({ request }: { request: RequestDetail }): ReactNode {
  const say = useSay();
  const { status, outcome } = request;
  const { name, icon, tone } = describeStatus(request);
  const note = noteOf(say, request);
  return (
    <Card tone={tone}>
      <Inline gap="md">
        <Icon name={icon} color={tone} size={32} />
        <Stack gap="none" grow>
          <Text variant="header" color={tone} role="heading" aria-level={2} aria-live="polite">
            {say(outcome && outcome !== 'fixed' ? name : progressNames[status])}
          </Text>
          {status === 'en_route' && <Eta requestId={request.id} />}
          {note ? <Text>{note}</Text> : null}
        </Stack>
      </Inline>
    </Card>
  );
}
