import type { InboxItem } from '@shared/api/notifications';
import type { ReactNode } from 'react';
import { callLooks } from '@/components/calls/call-parts';
import { CardHeading } from '@/components/card-parts';
import { PagedList } from '@/components/paged-list';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Inline } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { SubmitButton } from '@/components/ui/submit-button';
import { statusLooks, type Look } from '@/constants/request-looks';
import { useAction } from '@/hooks/use-action';
import { useMoment } from '@/hooks/use-moment';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useUnreadCount } from '@/hooks/use-unread-count';
import { api } from '@/lib/api';
import { openNotification } from '@/lib/push/open-notification';
import { inboxTexts as texts } from './inbox.texts';

const looks: Readonly<Record<string, Look>> = {
  ...statusLooks,
  call_called: callLooks.called,
  call_missed: callLooks.missed,
  call_closed: callLooks.closed,
};
const OTHER_LOOK: Look = { icon: 'notifications', tone: 'blue' };

function InboxRow({ item }: { item: InboxItem }): ReactNode {
  const say = useSay();
  const moment = useMoment();
  return (
    <Card onPress={() => openNotification(item)}>
      <CardHeading
        {...(looks[item.kind] ?? OTHER_LOOK)}
        title={item.title}
        subtitle={item.body}
        caption={moment(item.createdAt)}
      >
        {!item.read && <Badge label={say(texts.unread)} tone="orange" />}
      </CardHeading>
    </Card>
  );
}

export default function Inbox(): ReactNode {
  const say = useSay();
  const list = usePagedResource('GET /notifications');
  const unread = useUnreadCount();
  const readAll = useAction(() => api('POST /notifications/read-all'));

  const header = unread > 0 && (
    <>
      <Inline justify="flex-end">
        <SubmitButton
          compact
          variant="plain"
          icon="done-all"
          label={say(texts.readAll)}
          loading={readAll.pending}
          onPress={readAll.run}
        />
      </Inline>
      <FailureBanner failure={readAll.error} />
    </>
  );

  return (
    <Screen title={say(texts.title)} scroll={false} padded={false}>
      <PagedList
        list={list}
        header={header}
        empty={
          <EmptyState icon="notifications-none" title={say(texts.empty)} message={say(texts.emptyWhy)} />
        }
        renderItem={(item) => <InboxRow item={item} />}
      />
    </Screen>
  );
}
