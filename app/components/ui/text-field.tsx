import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { radius, size, space, typeScale } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { Inline, Stack } from './layout';
import { reveal } from './reveal';
import { Text } from './text';
import { SCALE_TO_APPLY, useTextScale } from './text-scale';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where the field's purpose is plain. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hideLabel, hint, error, leading, trailing, style, onFocus, onBlur, ...input } = props;
  const { colors, tints, dark } = useTheme();
  useAnnouncement(error);
  const [focused, setFocused] = useState(false);
  const severalLines = { minHeight: 96 * Math.min(useTextScale(), 2), textAlignVertical: 'top' } as const;
  const edge = focused ? colors.orange : colors.outline;
  const box = {
    borderColor: error ? colors.red : edge,
    backgroundColor: input.readOnly ? tints.neutral : colors.surface,
    outlineColor: error ? colors.red : edge,
    outlineWidth: focused ? 1 : 0,
  };
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="section" aria-hidden>
          {label}
        </Text>
      )}
      <Inline gap="none" style={[styles.box, box]}>
        {leading && <Inline style={styles.leading}>{leading}</Inline>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && severalLines, { color: colors.text }, style]}
        />
        {trailing}
      </Inline>
      {error ? (
        <Text ref={reveal} role="alert" aria-live="polite" color="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radius.row, outlineStyle: 'solid' },
  leading: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - 2,
    padding: space.md,
    fontSize: typeScale.large.fontSize * SCALE_TO_APPLY,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
