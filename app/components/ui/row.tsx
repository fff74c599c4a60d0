import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants/tokens';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Divider, Inline, Stack } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';
import { useLargeText } from './use-large-text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Shortens the subtitle, in a row that opens it in full. */
  lines?: number;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon tile, such as an Avatar. */
  leading?: ReactNode;
  /** A figure or a badge: at the end of the row, or under the words when text is large. */
  value?: ReactNode;
  trailing?: ReactNode;
}

export function RowContent(props: RowContentProps): ReactNode {
  const { title, subtitle, lines, icon, tone, leading, value, trailing } = props;
  // Large text takes the room of what is only decoration.
  const large = useLargeText();
  return (
    <Inline gap="md" style={styles.content}>
      {!large && (leading ?? (icon && <IconTile icon={icon} tone={tone} />))}
      <Stack gap="none" grow>
        <Text variant="cardTitle">{title}</Text>
        {subtitle ? (
          <Text color="muted" numberOfLines={lines}>
            {subtitle}
          </Text>
        ) : null}
        {large && value ? <Inline>{value}</Inline> : null}
      </Stack>
      {!large && value}
      {trailing}
    </Inline>
  );
}

/** A line of a RowGroup. With `onPress` it is a button, and ends in a chevron unless it has a `value` or `trailing`. */
export function Row({ onPress, ...content }: RowContentProps & { onPress?: () => void }): ReactNode {
  if (!onPress) return <RowContent {...content} />;
  return (
    <Touchable onPress={onPress}>
      <RowContent trailing={!content.value && <Icon name="chevron-right" color="muted" />} {...content} />
    </Touchable>
  );
}

export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <View style={styles.divider}>
              <Divider />
            </View>
          )}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 56, paddingHorizontal: space.md, paddingVertical: 10 },
  group: { padding: 0, gap: 0 },
  divider: { paddingHorizontal: space.md },
});
