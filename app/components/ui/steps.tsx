import { phrases } from '@shared/phrase';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { Icon } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';

const texts = phrases({
  step: {
    en: 'Step {number} of {count}: {name}',
    mr: '{count} पैकी पायरी {number}: {name}',
    hi: '{count} में से चरण {number}: {name}',
  },
});

/** A wizard's progress. `current` counts from 0. */
export function Steps({ names, current }: { names: readonly string[]; current: number }): ReactNode {
  const say = useSay();
  const { colors } = useTheme();
  const standing = say(texts.step, { number: current + 1, count: names.length, name: names[current] ?? '' });
  useAnnouncement(standing);
  return (
    <Stack gap="sm">
      <Inline aria-hidden>
        {names.map((name, index) => {
          const fill = { backgroundColor: index <= current ? colors.brand : colors.border };
          return (
            <Fragment key={name}>
              {index > 0 && <View style={[styles.line, fill]} />}
              <View style={[styles.circle, fill]}>
                {index < current ? (
                  <Icon name="check" size={18} color="onBrand" />
                ) : (
                  <Text
                    variant="section"
                    allowFontScaling={false}
                    color={index === current ? 'onBrand' : 'neutral'}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
            </Fragment>
          );
        })}
      </Inline>
      <Text variant="section" color="muted" aria-live="polite">
        {standing}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, height: 2, borderRadius: 1 },
});
