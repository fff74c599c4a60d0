import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { RowContent, type RowContentProps } from './row';
import { Touchable } from './touchable';

interface SwitchRowProps extends Omit<RowContentProps, 'trailing' | 'value'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. The platform's own would be a second, smaller control inside it. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const track = {
    backgroundColor: value ? colors.brand : colors.outline,
    alignItems: value ? 'flex-end' : 'flex-start',
    opacity: disabled ? 0.5 : 1,
  } as const;
  return (
    <Touchable role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
      <RowContent
        {...content}
        trailing={
          <View style={[styles.track, track]}>
            <View style={[styles.thumb, { backgroundColor: colors.onAssistant }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
