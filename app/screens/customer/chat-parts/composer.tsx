import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useLargeText } from '@/components/ui/use-large-text';
import { radius, size } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import type { PickedFile, Source } from '@/lib/attachments/pick';
import { chatTexts as texts } from './chat.texts';

interface ComposerProps {
  text: string;
  problem: string | undefined;
  file: PickedFile | undefined;
  /** What is going on, while the user must wait. */
  activity: string | undefined;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onPick: (source: Source) => void;
  onRemoveFile: () => void;
  onSend: () => void;
}

const sources = [
  ['camera', 'photo-camera'],
  ['gallery', 'image'],
  ['report', 'attach-file'],
] as const;

export function Composer(props: ComposerProps): ReactNode {
  const { text, problem, file, activity, canSend, onChangeText, onPick, onRemoveFile, onSend } = props;
  const say = useSay();
  const hint = useLargeText() ? undefined : say(texts.attachHint);
  const busy = activity !== undefined;
  const fileName = file?.type === 'photo' ? say(texts.photo) : file?.name;
  return (
    <Stack gap="xs">
      <Inline gap={file ? 'sm' : 'none'}>
        {file?.mediaType === 'image/jpeg' && (
          <Image source={file.uri} accessibilityLabel={fileName} style={styles.thumbnail} />
        )}
        {file?.mediaType === 'application/pdf' && <IconTile icon="picture-as-pdf" tone="purple" />}
        <Text
          role="status"
          aria-live="polite"
          variant="caption"
          color="muted"
          numberOfLines={2}
          style={styles.note}
        >
          {activity ?? fileName ?? hint}
        </Text>
        {file ? (
          <IconButton icon="close" label={say(texts.remove)} disabled={busy} onPress={onRemoveFile} />
        ) : (
          sources.map(([source, icon]) => (
            <IconButton
              key={source}
              icon={icon}
              label={say(texts[source])}
              disabled={busy}
              onPress={() => onPick(source)}
            />
          ))
        )}
      </Inline>
      <Inline>
        <Stack grow>
          <TextField
            label={say(texts.message)}
            hideLabel
            placeholder={say(texts.placeholder)}
            multiline
            value={text}
            error={problem}
            onChangeText={onChangeText}
            style={styles.input}
          />
        </Stack>
        <IconButton
          icon="send"
          tone="purple"
          label={say(texts.send)}
          disabled={busy || !canSend}
          onPress={onSend}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: size.target, height: size.target, borderRadius: radius.control },
  note: { flex: 1 },
  input: { minHeight: size.target, maxHeight: 120 },
});
