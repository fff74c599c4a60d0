import { CommonActions, useNavigation } from '@react-navigation/native';
import type { Exchange } from '@shared/api/assistant';
import { checkMessage } from '@shared/rules/assistant';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { EmergencyButton } from '@/components/emergency-button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Screen } from '@/components/ui/screen';
import { useAction } from '@/hooks/use-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay, type Say } from '@/hooks/use-say';
import { pickFile, type PickedFile, type Source } from '@/lib/attachments/pick';
import type { ScreenProps } from '@/lib/navigation';
import { useOnline } from '@/lib/online';
import { chatTexts as texts } from './chat-parts/chat.texts';
import { Composer } from './chat-parts/composer';
import { Conversation } from './chat-parts/conversation';
import { useSending, type Sending } from './chat-parts/use-sending';

function describeSending({ pending, uploaded }: Sending, say: Say): string | undefined {
  if (uploaded === undefined) return pending ? say(texts.thinking) : undefined;
  return uploaded < 1 ? say(texts.uploading, { percent: Math.floor(uploaded * 100) }) : say(texts.reading);
}

export default function Chat({ route }: ScreenProps<'chat'>): ReactNode {
  const say = useSay();
  const online = useOnline();
  const navigation = useNavigation();
  const threadId = route.params?.threadId;
  const stored = usePagedResource(
    'GET /assistant/threads/:id/messages',
    threadId ? { params: { id: threadId } } : null,
  );
  const [text, setText] = useState('');
  const [file, setFile] = useState<PickedFile>();
  const [last, setLast] = useState<Exchange>();
  const checked = checkMessage(text);
  const hasContent = file !== undefined || text.trim() !== '';
  useLeaveGuard(hasContent);

  const picking = useAction(async (source: Source) => setFile(await pickFile(source)));
  const sending = useSending(threadId, (exchange) => {
    setLast(exchange);
    navigation.dispatch(CommonActions.setParams({ threadId: exchange.threadId }));
    AccessibilityInfo.announceForAccessibility(exchange.reply.text);
  });

  async function send(words: string): Promise<void> {
    picking.reset();
    if (!(await sending.run(words, file))) return;
    setFile(undefined);
    // Whatever was typed while waiting stays.
    setText((typed) => (typed.startsWith(words) ? typed.slice(words.length).trimStart() : typed));
  }

  const footer = (
    <>
      <FailureBanner failure={picking.error ?? sending.error} />
      <Composer
        text={text}
        problem={checked.ok ? undefined : say(checked.problem)}
        file={file}
        activity={picking.pending ? say(texts.preparing) : describeSending(sending, say)}
        canSend={online && hasContent && checked.ok}
        onChangeText={setText}
        onPick={(source) => {
          sending.reset();
          void picking.run(source);
        }}
        onRemoveFile={() => {
          sending.reset();
          setFile(undefined);
        }}
        onSend={() => send(text)}
      />
    </>
  );
  return (
    <Screen
      title={say(texts.title)}
      subtitle={say(texts.guidanceOnly)}
      action={<EmergencyButton />}
      scroll={false}
      padded={false}
      footer={footer}
    >
      <Conversation
        stored={threadId ? stored : undefined}
        justSent={last && last.threadId === threadId ? [last.message, last.reply] : []}
        onSuggestion={send}
      />
    </Screen>
  );
}
