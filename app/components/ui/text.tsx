import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, type ColorName } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { SCALE_TO_APPLY } from './text-scale';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  bold?: boolean;
  center?: boolean;
  ref?: Ref<NativeText>;
}

// Type that is large already grows less, as in Android's and iOS's own scales.
const MOST_TITLE_SCALE = 1.5;

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  center,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { fontSize, lineHeight, fontWeight } = typeScale[variant];
  const limit = rest.maxFontSizeMultiplier ?? (variant === 'title' ? MOST_TITLE_SCALE : undefined);
  const scale = rest.allowFontScaling === false ? 1 : Math.min(SCALE_TO_APPLY, limit ?? Infinity);
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={limit}
      style={[
        { fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontWeight },
        { color: colors[color], flexShrink: 1, minWidth: 0 },
        bold && { fontWeight: '700' },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
