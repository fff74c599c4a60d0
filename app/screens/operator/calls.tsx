import type { QueuedCall } from '@shared/api/calls';
import { useState, type ReactNode } from 'react';
import { queueTexts as texts } from '@/components/calls/call-queue.texts';
import { CallResultSheet } from '@/components/calls/call-result-sheet';
import { QueuedCallCard } from '@/components/calls/queued-call-card';
import { WorkList } from '@/components/console/work-list';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';

const TABS = ['pending', 'handled'] as const;

export default function Calls(): ReactNode {
  const say = useSay();
  const [status, setStatus] = useState<(typeof TABS)[number]>('pending');
  const [recording, setRecording] = useState<QueuedCall>();
  const list = usePagedResource(
    'GET /operator/calls',
    { query: { status } },
    { hints: ['calls', 'requests'] },
  );

  const tabs = (
    <Segments
      label={say(texts.title)}
      options={TABS.map((value) => ({ value, label: say(texts[value]) }))}
      value={status}
      onChange={setStatus}
    />
  );
  const empty =
    status === 'pending' ? (
      <EmptyState icon="support-agent" title={say(texts.nonePending)} message={say(texts.nonePendingWhy)} />
    ) : (
      <EmptyState icon="history" title={say(texts.noneHandled)} />
    );

  return (
    <Screen title={say(texts.title)} scroll={false} padded={false}>
      <WorkList
        list={list}
        header={tabs}
        empty={empty}
        renderItem={(call) => <QueuedCallCard call={call} onRecord={() => setRecording(call)} />}
      />
      {recording && <CallResultSheet call={recording} onClose={() => setRecording(undefined)} />}
    </Screen>
  );
}
