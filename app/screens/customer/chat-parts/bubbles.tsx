import type { ChatMessage } from '@shared/api/assistant';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Divider, Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/components/ui/use-large-text';
import { radius, space } from '@/constants/tokens';
import { useMoment } from '@/hooks/use-moment';
import { useOpenRequest } from '@/hooks/use-open-request';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { commonTexts } from '@/lib/common.texts';
import { dial } from '@/lib/dial';
import { navigate } from '@/lib/navigation';
import { AttachmentView } from './attachment-view';
import { chatTexts as texts } from './chat.texts';

export function AssistantBubble({ urgent, children }: { urgent?: boolean; children: ReactNode }): ReactNode {
  const large = useLargeText();
  return (
    <Inline align="flex-start">
      {!large && (
        <IconTile icon={urgent ? 'warning' : 'auto-awesome'} tone={urgent ? 'red' : 'purple'} size={28} />
      )}
      <Card tone={urgent ? 'red' : undefined} style={styles.reply}>
        {children}
      </Card>
    </Inline>
  );
}

function Reply({ text, urgent }: ChatMessage): ReactNode {
  const say = useSay();
  const request = useOpenRequest().data;
  const [opening, ...paragraphs] = text.split('\n\n');
  const safetyNote = paragraphs.pop();
  const getHelp = (): void =>
    request ? navigate('tracking', { requestId: request.id }) : navigate('get-help');
  return (
    <AssistantBubble urgent={urgent}>
      <Text selectable bold={urgent}>
        {opening}
      </Text>
      {urgent && <Button label={say(texts.callEmergency)} icon="call" compact onPress={() => dial('112')} />}
      {paragraphs.map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
      <Divider />
      <Text variant="caption" color={urgent ? 'text' : 'muted'}>
        {safetyNote}
      </Text>
      <Button label={say(commonTexts.getHelp)} icon="build" variant="secondary" compact onPress={getHelp} />
    </AssistantBubble>
  );
}

function Question({ text, attachments, createdAt }: ChatMessage): ReactNode {
  const { colors } = useTheme();
  const moment = useMoment();
  return (
    <Stack gap="xs" align="flex-end" style={styles.question}>
      {attachments.map((attachment) => (
        <AttachmentView key={attachment.path} {...attachment} />
      ))}
      {text ? (
        <Text selectable color="onAssistant" style={[styles.words, { backgroundColor: colors.assistant }]}>
          {text}
        </Text>
      ) : null}
      <Text variant="caption" color="muted">
        {moment(createdAt)}
      </Text>
    </Stack>
  );
}

export const Bubble = (message: ChatMessage): ReactNode =>
  message.role === 'user' ? <Question {...message} /> : <Reply {...message} />;

const styles = StyleSheet.create({
  reply: { flexShrink: 1, padding: space.md, borderTopLeftRadius: space.xs },
  question: { paddingLeft: 48 },
  words: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderTopRightRadius: space.xs,
    overflow: 'hidden',
  },
});
