import { phrases } from '@shared/phrase';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Look } from '@/constants/request-looks';
import { radius, space } from '@/constants/tokens';
import { useMoment } from '@/hooks/use-moment';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { formatDuration } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { Card } from './ui/card';
import { Icon } from './ui/icon';
import { Inline, Stack } from './ui/layout';
import { Text } from './ui/text';

const texts = phrases({
  timeline: { en: 'Timeline', mr: 'घटनाक्रम', hi: 'टाइमलाइन' },
  after: { en: 'after {duration}', mr: 'लागलेला वेळ: {duration}', hi: '{duration} बाद' },
  toCome: { en: '{step}, still to come', mr: '{step}, अजून बाकी', hi: '{step}, अभी बाकी' },
});

export interface TimelineStep extends Look {
  label: string;
  /** Left out for a step that is still to come. */
  at?: string;
  note?: string;
}

interface StepProps {
  step: TimelineStep;
  previousAt: string | undefined;
  isLast: boolean;
}

function Step({ step: { label, at, note, icon, tone }, previousAt, isLast }: StepProps): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const moment = useMoment();
  const { colors, tints } = useTheme();
  const dot = at ? { backgroundColor: tints[tone] } : { borderWidth: 1.5, borderColor: colors.border };
  const duration = at && previousAt && formatDuration(language, Date.parse(at) - Date.parse(previousAt));
  return (
    <Inline
      role="listitem"
      accessible
      aria-label={at ? undefined : say(texts.toCome, { step: label })}
      gap="md"
      align="stretch"
    >
      <Stack gap="none" align="center">
        <View style={[styles.dot, dot]}>
          <Icon name={icon} size={16} color={at ? tone : 'outline'} />
        </View>
        {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </Stack>
      <Stack gap="none" grow style={[styles.words, !isLast && styles.spaced]}>
        <Inline wrap gap="none" justify="space-between" style={styles.heading}>
          <Text bold={Boolean(at)} color={at ? 'text' : 'muted'}>
            {label}
          </Text>
          {at ? <Text color="muted">{moment(at)}</Text> : null}
        </Inline>
        {[duration && say(texts.after, { duration }), note].filter(Boolean).map((line) => (
          <Text key={line} variant="caption" color="muted">
            {line}
          </Text>
        ))}
      </Stack>
    </Inline>
  );
}

/** A card of steps from top to bottom, each with its time and how long it took to come. */
export function TimelineSteps({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  const say = useSay();
  return (
    <Card>
      <Text variant="cardTitle" role="heading" aria-level={2}>
        {say(texts.timeline)}
      </Text>
      <Stack gap="none" role="list" aria-label={say(texts.timeline)}>
        {steps.map((step, index) => (
          <Step
            key={index}
            step={step}
            previousAt={steps[index - 1]?.at}
            isLast={index === steps.length - 1}
          />
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: { width: 28, height: 28, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  line: { flex: 1, width: 2, minHeight: space.sm },
  words: { paddingTop: 3 },
  spaced: { paddingBottom: space.md },
  heading: { columnGap: space.sm },
});
