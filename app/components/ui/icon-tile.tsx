import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'orange', size = 40 }: IconTileProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tints[tone],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}
