import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '@/constants/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The ground of all that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Touchable({ onPress, style, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        { minHeight: size.target, minWidth: size.target },
        style,
        pressed && { opacity: 0.7 },
      ]}
    />
  );
}
