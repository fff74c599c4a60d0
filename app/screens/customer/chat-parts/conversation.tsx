import type { ChatMessage } from '@shared/api/assistant';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LastUpdated } from '@/components/last-updated';
import { NotLoaded } from '@/components/loaded';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/components/ui/use-large-text';
import { space } from '@/constants/tokens';
import type { PagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { navigate, replace } from '@/lib/navigation';
import { AssistantBubble, Bubble } from './bubbles';
import { chatTexts as texts, starters } from './chat.texts';

interface ConversationProps {
  /** Undefined until the first message is sent. */
  stored: PagedResource<ChatMessage> | undefined;
  /** The last question and its reply, which the stored list may not hold yet. */
  justSent: ChatMessage[];
  onSuggestion: (text: string) => void;
}

/** Leaves the end of the question in sight above a reply. */
const ABOVE_REPLY = 96;

export function Conversation({ stored, justSent, onSuggestion }: ConversationProps): ReactNode {
  const say = useSay();
  const large = useLargeText();
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef<string>(undefined);
  const known = [...(stored?.items ?? [])].reverse();
  const messages = [...known, ...justSent.filter(({ id }) => !known.some((message) => message.id === id))];
  const last = messages.at(-1);
  const suggestions = stored
    ? (last?.suggestions ?? [])
    : Object.values(starters).map((starter) => say(starter));

  // A long reply is shown from its start, where any urgent advice is.
  function reveal(id: string, y: number): void {
    if (id !== last?.id || id === scrolledTo.current) return;
    scrolledTo.current = id;
    requestAnimationFrame(() =>
      scroller.current?.scrollTo({ y: Math.max(0, y - ABOVE_REPLY), animated: false }),
    );
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {stored && !last && <NotLoaded resource={stored} />}
      {stored && <LastUpdated resource={stored} />}
      {stored?.hasMore ? (
        <Button
          label={say(texts.earlier)}
          variant="plain"
          compact
          loading={stored.loadingMore}
          onPress={stored.loadMore}
        />
      ) : null}
      {!stored && (
        <AssistantBubble>
          <Text>{say(texts.welcome)}</Text>
        </AssistantBubble>
      )}
      {messages.map((message) => (
        <View key={message.id} onLayout={({ nativeEvent }) => reveal(message.id, nativeEvent.layout.y)}>
          <Bubble {...message} />
        </View>
      ))}
      <Inline wrap style={[styles.suggestions, !large && styles.underReply]}>
        {suggestions.map((label) => (
          <Chip key={label} label={label} onPress={() => onSuggestion(label)} />
        ))}
      </Inline>
      <Inline wrap justify="center" gap="xs" style={styles.ways}>
        {stored && (
          <Button
            compact
            variant="plain"
            icon="add"
            label={say(texts.newConversation)}
            onPress={() => replace('chat')}
          />
        )}
        <Button
          compact
          variant="plain"
          icon="history"
          label={say(texts.past)}
          onPress={() => navigate('assistant')}
        />
      </Inline>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingBottom: space.sm },
  suggestions: { rowGap: space.xs },
  ways: { marginTop: 'auto' },
  underReply: { paddingLeft: 36 },
});
