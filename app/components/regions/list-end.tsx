import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { ErrorState, LoadingState } from '@/components/ui/states';
import type { PagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { texts } from './texts';

/** What follows the rows of a short list beside a map: its state, or the way to its next page. */
export function ListEnd({ list, empty }: { list: PagedResource<unknown>; empty: ReactNode }): ReactNode {
  const say = useSay();
  if (list.loading) return <LoadingState />;
  if (list.error && !list.data) return <ErrorState failure={list.error} onRetry={list.refresh} />;
  if (list.error) return <FailureBanner failure={list.error} onRetry={list.refresh} />;
  if (list.items.length === 0) return empty;
  if (!list.hasMore) return null;
  return (
    <Button
      compact
      variant="secondary"
      label={say(texts.more)}
      loading={list.loadingMore}
      onPress={list.loadMore}
    />
  );
}
