import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';
import type { Pages } from '@hooks/queries/usePages';
import { useOnline } from '@store/connection';
import { space } from '@theme/index';
import { ShowMore } from './ShowMore';
import { ErrorState, listContent, Skeleton, Stack } from './ui';

interface PagedListProps<Item> {
  pages: Pages<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
}

const content = [listContent, { gap: space.md }];

/** A server list with its loading, empty and failed states. It goes in a `Screen` with `scroll={false}`. */
export function PagedList<Item extends { id: string }>({
  pages,
  renderItem,
  empty,
  header,
}: PagedListProps<Item>): ReactElement {
  const { items, error } = pages;
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void pages.refetch().finally(() => setRefreshing(false));
  };
  // Over a list that she already has, the offline banner says enough.
  const failure = error && (online || !items) && (
    <ErrorState error={error} onRetry={pages.refetch} />
  );
  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={
        header || failure ? (
          <Stack>
            {header}
            {failure}
          </Stack>
        ) : null
      }
      ListEmptyComponent={items ? empty : error ? null : <Skeleton />}
      ListFooterComponent={pages.more ? <ShowMore pages={pages} /> : null}
      onEndReached={error ? undefined : pages.loadMore}
      refreshing={refreshing}
      onRefresh={refresh}
      contentContainerStyle={content}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}
