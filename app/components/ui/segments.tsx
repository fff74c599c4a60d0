import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import type { ChoiceProps } from './chips';
import { Icon } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** Two or three equal parts: a screen's tabs, or with `field` a choice in a form. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  field,
}: ChoiceProps<Value> & { field?: boolean }): ReactNode {
  const { colors, tints } = useTheme();
  // Equal parts, until large text needs more; then they wrap, and no word is cut.
  const share = { minWidth: `${90 / options.length}%` } as const;
  return (
    <Inline
      role={field ? 'radiogroup' : 'tablist'}
      aria-label={label}
      wrap
      gap="none"
      align="stretch"
      style={[styles.track, { backgroundColor: tints.neutral, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? 'text' : 'muted';
        return (
          <Touchable
            key={String(option.value)}
            {...(field
              ? { role: 'radio', 'aria-checked': selected }
              : { role: 'tab', 'aria-selected': selected })}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              share,
              selected && { backgroundColor: colors.surface, borderColor: colors.brand },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={selected ? 'orange' : ink} />}
            <Text bold center color={ink}>
              {option.count === undefined ? option.label : `${option.label} · ${option.count}`}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radius.row, borderWidth: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
