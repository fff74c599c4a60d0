import type { ReactNode } from 'react';
import { radius } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { Icon } from './icon';
import { RowContent, type RowContentProps } from './row';
import { Touchable } from './touchable';

interface OptionRowProps extends RowContentProps {
  selected: boolean;
  onPress: () => void;
  /** A checkbox in place of a radio button. */
  multiple?: boolean;
  disabled?: boolean;
}

const marks = {
  radio: { on: 'check-circle', off: 'radio-button-unchecked' },
  checkbox: { on: 'check-box', off: 'check-box-outline-blank' },
} as const;

export function OptionRow({
  selected,
  onPress,
  multiple,
  disabled,
  trailing,
  ...content
}: OptionRowProps): ReactNode {
  const { colors, tints } = useTheme();
  const role = multiple ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      disabled={disabled}
      style={{
        borderRadius: radius.row,
        borderWidth: 1.5,
        borderColor: selected ? colors.brand : colors.border,
        backgroundColor: selected ? tints.orange : colors.surface,
        opacity: disabled ? 0.6 : 1,
      }}
    >
      <RowContent
        {...content}
        trailing={
          <>
            {trailing}
            <Icon name={marks[role][selected ? 'on' : 'off']} color={selected ? 'orange' : 'outline'} />
          </>
        }
      />
    </Touchable>
  );
}
