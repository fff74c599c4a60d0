import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { commonTexts } from '@/lib/common.texts';
import { IconButton } from './icon-button';
import { Inline, Stack } from './layout';
import { Text } from './text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** An IconButton or two, at the end of the header. */
  action?: ReactNode;
}

// A header does not scroll, so beyond 200% it would leave no room for the screen.
const MAX_TITLE_SCALE = 2;

/** The large title of a screen that has nothing to go back to. */
export function TitleHeader({ title, subtitle, action }: HeaderProps): ReactNode {
  return (
    <Inline style={styles.large}>
      <Stack gap="none" grow>
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text color="muted" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {action}
    </Inline>
  );
}

export function BackHeader({
  title,
  subtitle,
  action,
  onBack,
}: HeaderProps & { onBack: () => void }): ReactNode {
  const say = useSay();
  const { colors } = useTheme();
  return (
    <Inline gap="xs" style={[styles.bar, { borderColor: colors.border }]}>
      <IconButton icon="arrow-back" label={say(commonTexts.back)} onPress={onBack} />
      <Stack gap="none" grow>
        <Text
          variant="header"
          role="heading"
          center
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" center maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <View style={styles.action}>{action}</View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  large: {
    minHeight: size.target + space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  bar: { minHeight: size.header, padding: space.xs, borderBottomWidth: 1 },
  action: { minWidth: size.target, flexDirection: 'row', justifyContent: 'flex-end' },
});
