import type { RequestDetail } from '@shared/api/requests';
import { progressNames } from '@shared/texts/tracking';
import type { ReactNode } from 'react';
import { describeStatus } from '@/components/status-badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/components/ui/use-large-text';
import { useSay, type Say } from '@/hooks/use-say';
import { Eta } from './eta';
import { noteTexts } from './texts';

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
  const large = useLargeText();
  const note = noteOf(say, request);
  return (
    <Card tone={tone}>
      <Inline gap="md">
        {!large && <Icon name={icon} color={tone} size={32} />}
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
