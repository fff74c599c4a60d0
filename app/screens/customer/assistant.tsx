import type { ReactNode } from 'react';
import { PagedList } from '@/components/paged-list';
import { Button } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useMoment } from '@/hooks/use-moment';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { navigate } from '@/lib/navigation';
import { chatTexts as texts } from './chat-parts/chat.texts';

export default function Assistant(): ReactNode {
  const say = useSay();
  const moment = useMoment();
  const threads = usePagedResource('GET /assistant/threads');
  return (
    <Screen
      title={say(texts.title)}
      scroll={false}
      padded={false}
      footer={
        <Button
          label={say(texts.newConversation)}
          icon="add"
          variant="assistant"
          onPress={() => navigate('chat')}
        />
      }
    >
      <PagedList
        list={threads}
        empty={
          <EmptyState
            icon="auto-awesome"
            tone="purple"
            title={say(texts.none)}
            message={say(texts.welcome)}
          />
        }
        renderItem={({ id, title, updatedAt }) => (
          <RowGroup>
            <Row
              icon="chat-bubble-outline"
              tone="purple"
              title={title}
              subtitle={moment(updatedAt)}
              onPress={() => navigate('chat', { threadId: id })}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
