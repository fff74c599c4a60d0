import type { Candidate } from '@shared/api/dispatch';
import { isStale } from '@shared/rules/fix';
import { SECOND_MS } from '@shared/rules/india-time';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Inline, Stack } from '@/components/ui/layout';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/components/ui/use-large-text';
import { space } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { useSay } from '@/hooks/use-say';
import { formatAge } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { dispatchTexts as texts } from './dispatch.texts';
import { describeEta, describeLoad, formatMinutes } from './wording';

interface CandidateCardProps {
  candidate: Candidate;
  pending: boolean;
  onAssign: () => void;
}

export function CandidateCard({ candidate, pending, onAssign }: CandidateCardProps): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const hasLargeText = useLargeText();
  const now = useNow(10 * SECOND_MS);
  const { name, jobs, busyMin, etaMin, onDuty, hadIt, suggested, position } = candidate;
  const seenAt = position && Date.parse(position.at);
  const load = [
    describeLoad(language, jobs),
    jobs > 0 && etaMin !== null && say(texts.busyFor, { duration: formatMinutes(language, busyMin) }),
    seenAt && say(texts.seen, { age: formatAge(language, now - seenAt) }),
  ];
  return (
    <Card selected={suggested} style={{ padding: space.md }}>
      <Inline wrap justify="flex-end">
        <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: hasLargeText ? '100%' : 170 }}>
          <Inline wrap gap="xs">
            <Text variant="cardTitle">{name}</Text>
            {suggested && <Badge label={say(texts.best)} tone="orange" icon="bolt" />}
            {hadIt && <Badge label={say(texts.hadIt)} tone="amber" />}
            {!onDuty && <Badge label={say(texts.offDuty)} />}
          </Inline>
          <Text bold={etaMin !== null} color={etaMin === null ? 'muted' : 'text'}>
            {describeEta(language, candidate)}
          </Text>
          <Text variant="caption" color={seenAt && isStale(seenAt, now) ? 'amber' : 'muted'}>
            {load.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <SubmitButton
          compact
          label={say(texts.assign)}
          accessibilityLabel={say(texts.assignName, { name })}
          variant={suggested ? 'primary' : 'secondary'}
          loading={pending}
          onPress={onAssign}
        />
      </Inline>
    </Card>
  );
}
