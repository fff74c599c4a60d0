import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import type { PagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { boardTexts as texts } from './board.texts';

/** The way to the next page of a list that shares its scroller with other things. */
export function ShowMore({
  list: { hasMore, loadingMore, loadMore },
}: {
  list: PagedResource<unknown>;
}): ReactNode {
  const say = useSay();
  return (
    hasMore && (
      <Button compact variant="secondary" label={say(texts.more)} loading={loadingMore} onPress={loadMore} />
    )
  );
}
