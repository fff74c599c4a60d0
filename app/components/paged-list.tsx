import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import type { PagedResource } from '@/hooks/use-resource';
import { LastUpdated } from './last-updated';
import { NotLoaded } from './loaded';
import { LongList } from './long-list';
import { Stack } from './ui/layout';
import { LoadingState } from './ui/states';

interface PagedListProps<Item> {
  list: PagedResource<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Shown when the list has loaded and has no rows. */
  empty: ReactElement;
  /** Scrolls away with the rows, so that large text or a keyboard never leaves them without room. */
  header?: ReactNode;
}

/** A long list with all its states. Put it in a `<Screen scroll={false} padded={false}>`. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactNode {
  const { list, renderItem, empty, header } = props;
  const pull = useAction(list.refresh);
  return (
    <LongList
      data={list.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <Stack style={styles.header}>
          {header}
          <LastUpdated resource={list} />
        </Stack>
      }
      ListEmptyComponent={list.data === undefined ? <NotLoaded resource={list} /> : empty}
      ListFooterComponent={list.loadingMore ? <LoadingState /> : null}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      refreshing={pull.pending}
      onRefresh={pull.run}
      // New rows arrive at the top, and holding the scroll position would hide them above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xl },
  header: { paddingHorizontal: space.lg, paddingTop: space.md },
  row: { paddingHorizontal: space.lg, paddingTop: space.md },
});
