import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  count?: number;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface ChipProps extends Omit<Choice<never>, 'value'> {
  onPress: () => void;
  /** Leave it out for a suggestion, which is a plain button. */
  selected?: boolean;
  multiple?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, count, icon, trailingIcon, selected, multiple, onPress } = props;
  const { colors, tints } = useTheme();
  const ink = selected ? 'onBrand' : 'text';
  const choiceRole = multiple ? 'checkbox' : 'radio';
  const fill = {
    backgroundColor: selected ? colors.brand : colors.surface,
    borderColor: selected ? colors.brand : colors.border,
  };
  return (
    <Touchable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      aria-label={props.accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <Inline style={[styles.chip, fill]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant="section" color={ink}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" bold center style={[styles.count, { backgroundColor: tints.neutral }]}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={18} color={ink} />}
      </Inline>
    </Touchable>
  );
}

/** One choice among several, in a row that scrolls sideways, or wraps. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChoiceProps<Value> & { wrap?: boolean }): ReactNode {
  const chips = (
    <Inline role="radiogroup" aria-label={label} wrap={wrap} style={wrap ? styles.wrapped : styles.row}>
      {options.map(({ value: option, ...chip }) => (
        <Chip key={String(option)} {...chip} selected={option === value} onPress={() => onChange(option)} />
      ))}
    </Inline>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    minHeight: 40,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  count: { minWidth: 22, paddingHorizontal: 6, paddingVertical: 1, borderRadius: 10, overflow: 'hidden' },
  // The row runs under the screen's gutters, so a chip is cut by the screen's edge and not before it.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  row: { paddingHorizontal: space.lg },
  wrapped: { rowGap: space.xs },
});
