import type { ReactNode } from 'react';
import { ShowMore } from '@/components/console/show-more';
import { NotLoaded } from '@/components/loaded';
import type { PagedResource } from '@/hooks/use-resource';

/** What follows the rows of a short list beside a map: its state, or the way to its next page. */
export function ListEnd({ list, empty }: { list: PagedResource<unknown>; empty: ReactNode }): ReactNode {
  if (!list.data) return <NotLoaded resource={list} />;
  return list.items.length === 0 ? empty : <ShowMore list={list} />;
}
