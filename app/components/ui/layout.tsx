import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { Text } from './text';

interface LayoutProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children from top to bottom. */
export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: LayoutProps): ReactNode {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, grow && { flex: 1 }, style]} />;
}

/** Children side by side. */
export function Inline({ wrap, style, ...rest }: LayoutProps & { wrap?: boolean }): ReactNode {
  const row = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Stack gap="sm" align="center" {...rest} style={[row, style]} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm" style={{ marginTop: space.xs }}>
      <Text variant="section" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
