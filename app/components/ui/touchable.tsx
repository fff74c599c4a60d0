import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '@/constants/tokens';
import { pressOnSpace } from './space-key';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The ground of all that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Touchable({ onPress, role = 'button', style, ...rest }: TouchableProps): ReactNode {
  const press = (): void => onPress?.();
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && !rest.disabled && pressOnSpace(press))}
      {...rest}
      onPress={press}
      style={({ pressed }) => [
        { minHeight: size.target, minWidth: size.target },
        style,
        pressed && { opacity: 0.7 },
      ]}
    />
  );
}
