import { phrases } from '@shared/phrase';
import type { ReactNode } from 'react';
import type { Resource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useOnline } from '@/lib/online';
import { LastUpdated } from './last-updated';
import { EmptyState, ErrorState, LoadingState } from './ui/states';

const texts = phrases({
  noCopy: { en: 'Waiting for a connection', mr: 'इंटरनेटची वाट पाहत आहोत', hi: 'इंटरनेट का इंतज़ार है' },
  noCopyWhy: {
    en: 'This device has no copy of this yet. It will load by itself.',
    mr: 'या फोनवर याची प्रत अजून नाही. हे आपोआप लोड होईल.',
    hi: 'इस फ़ोन पर अभी इसकी कॉपी नहीं है। यह अपने आप लोड हो जाएगा।',
  },
});

/** What stands in for a resource that has nothing to show: its failure, or a spinner. */
export function NotLoaded({
  resource: { error, loading, refresh },
}: {
  resource: Resource<unknown>;
}): ReactNode {
  const say = useSay();
  const online = useOnline();
  if (!error || loading) return <LoadingState />;
  // The offline banner already gives the cause and a retry.
  if (!online && error.isNetwork)
    return <EmptyState icon="cloud-off" title={say(texts.noCopy)} message={say(texts.noCopyWhy)} />;
  return <ErrorState failure={error} onRetry={refresh} />;
}

interface LoadedProps<Data> {
  resource: Resource<Data>;
  children: (data: Data) => ReactNode;
}

/** A resource's content, dated when it may be old, or else its loading or failing state. */
export function Loaded<Data>({ resource, children }: LoadedProps<Data>): ReactNode {
  if (resource.data === undefined) return <NotLoaded resource={resource} />;
  return (
    <>
      <LastUpdated resource={resource} />
      {children(resource.data)}
    </>
  );
}
