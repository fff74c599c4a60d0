import type { ComponentProps, ReactNode } from 'react';
import { PagedList } from '@/components/paged-list';
import { WorkRow } from './work-row';

/** A `PagedList` whose rows are acted on while others come and go. */
export function WorkList<Item extends { id: string }>({
  renderItem,
  ...props
}: ComponentProps<typeof PagedList<Item>>): ReactNode {
  return (
    <PagedList
      {...props}
      renderItem={(item) => (
        <WorkRow id={item.id} place={props.list.items.indexOf(item)}>
          {renderItem(item)}
        </WorkRow>
      )}
    />
  );
}
