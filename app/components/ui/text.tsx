import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, type ColorName } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  bold?: boolean;
  center?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  center,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        typeScale[variant],
        { color: colors[color], flexShrink: 1, minWidth: 0 },
        bold && { fontWeight: '700' },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
