import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Look } from '@/constants/request-looks';
import { typeScale } from '@/constants/tokens';
import { Icon, type IconName } from './ui/icon';
import { IconTile } from './ui/icon-tile';
import { Inline, Stack } from './ui/layout';
import { Text } from './ui/text';
import { useTextScale } from './ui/text-scale';
import { useLargeText } from './ui/use-large-text';

interface CardHeadingProps extends Look {
  title: string;
  subtitle: string;
  caption?: string;
  /** Badges, which drop below the title when it needs the room. */
  children?: ReactNode;
}

export function CardHeading({ icon, tone, title, subtitle, caption, children }: CardHeadingProps): ReactNode {
  const large = useLargeText();
  return (
    <Inline gap="md" align="flex-start">
      {!large && <IconTile icon={icon} tone={tone} size={44} />}
      <Stack gap="none" grow>
        <Inline wrap gap="xs" justify="space-between">
          <Text variant="cardTitle">{title}</Text>
          <Inline wrap gap="xs" style={styles.yielding}>
            {children}
          </Inline>
        </Inline>
        <Text color="muted">{subtitle}</Text>
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
      </Stack>
    </Inline>
  );
}

/** A small icon and a line of detail. */
export function Fact({ icon, text, lines }: { icon: IconName; text: string; lines?: number }): ReactNode {
  const firstLine = { height: typeScale.body.lineHeight * useTextScale() };
  return (
    <Inline align="flex-start" style={styles.yielding}>
      <Stack justify="center" style={firstLine}>
        <Icon name={icon} size={16} color="muted" />
      </Stack>
      <Text color="muted" numberOfLines={lines}>
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ yielding: { flexShrink: 1 } });
