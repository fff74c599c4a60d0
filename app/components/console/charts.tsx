import type { Figures } from '@shared/api/dispatch';
import { wallTime } from '@shared/rules/india-time';
import { outcomeNames, statusNames } from '@shared/texts/request';
import { formatTime } from '@shared/texts/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { useLanguage } from '@/lib/language';

const TALLEST_BAR = 96;

export function HourChart({ hours }: Pick<Figures, 'hours'>): ReactNode {
  const language = useLanguage();
  const { colors } = useTheme();
  const most = Math.max(1, ...hours.map(({ requests }) => requests));
  const spoken = hours.map(
    ({ startsAt, requests }) => `${formatTime(language, Date.parse(startsAt))}: ${requests}`,
  );
  return (
    <Inline gap="xs" align="flex-end" accessible role="img" aria-label={spoken.join(', ')}>
      {hours.map(({ startsAt, requests }) => (
        <Stack key={startsAt} gap="xs" grow>
          <Text variant="caption" bold center maxFontSizeMultiplier={1.3}>
            {requests || ''}
          </Text>
          <View
            style={[
              styles.column,
              {
                height: 2 + (TALLEST_BAR * requests) / most,
                backgroundColor: requests ? colors.brand : colors.border,
              },
            ]}
          />
          <Text variant="caption" color="muted" center maxFontSizeMultiplier={1.3}>
            {wallTime(Date.parse(startsAt)).hour % 12 || 12}
          </Text>
        </Stack>
      ))}
    </Inline>
  );
}

const endingLooks = [
  ['fixed', outcomeNames.fixed, 'green'],
  ['needs_tow', outcomeNames.needs_tow, 'amber'],
  ['not_fixed', outcomeNames.not_fixed, 'amber'],
  ['customer_absent', outcomeNames.customer_absent, 'amber'],
  ['cancelled', statusNames.cancelled, 'neutral'],
  ['expired', statusNames.expired, 'red'],
] as const;

export function OutcomeBars({ endings, requests }: Pick<Figures, 'endings' | 'requests'>): ReactNode {
  const say = useSay();
  const { colors, tints } = useTheme();
  const ended = Math.max(1, requests - endings.open);
  return endingLooks.map(([ending, name, tone]) => (
    <Stack key={ending} gap="xs" accessible>
      <Inline justify="space-between">
        <Text>{say(name)}</Text>
        <Text bold>{endings[ending]}</Text>
      </Inline>
      <View style={[styles.bar, { backgroundColor: tints.neutral }]}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * endings[ending]) / ended}%`, backgroundColor: colors[tone] },
          ]}
        />
      </View>
    </Stack>
  ));
}

const styles = StyleSheet.create({
  column: { borderTopLeftRadius: space.xs, borderTopRightRadius: space.xs },
  bar: { height: 6, borderRadius: radius.pill },
});
