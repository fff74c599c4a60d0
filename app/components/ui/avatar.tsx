import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, type Tone } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { Text } from './text';
import { useLargeText } from './use-large-text';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = 44, tone = 'orange' }: AvatarProps): ReactNode {
  const { tints } = useTheme();
  const [initial] = name.toUpperCase();
  // It is decoration, and large text needs its room.
  if (useLargeText()) return null;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        backgroundColor: tints[tone],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Text
        bold
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
      >
        {initial}
      </Text>
    </View>
  );
}
