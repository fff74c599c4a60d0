import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { useIconFont } from './use-icon-font';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Only for an icon that says something which no text beside it says. */
  label?: string;
}

export function Icon({ name, size = 22, color = 'text', label }: IconProps): ReactNode {
  const { colors } = useTheme();
  const hasFont = useIconFont() === 'ready';
  const meaning = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  // The box keeps the icon's place while its font loads.
  return (
    <View {...meaning} style={{ width: size, height: size }}>
      {hasFont && <MaterialIcons name={name} size={size} color={colors[color]} />}
    </View>
  );
}
