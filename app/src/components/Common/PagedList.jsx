import { ActivityIndicator, FlatList, RefreshControl } from 'react-native';
import { usePullToRefresh, useRefreshOnReturn } from '../../hooks/Common/useRefresh';
import styles from '../../styles/Common/states.styles';
import { colors } from '../../theme';
import Button from './Button';
import QueryState from './QueryState';

function ListEnd({ query }) {
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label="Loading more" color={colors.third} style={styles.listEnd} />;
  if (query.isFetchNextPageError) return <Button kind="quiet" label="Load more" onPress={query.fetchNextPage} />;
  return null;
}

/** Shows a `usePagedQuery` in a page or sheet that has `scroll={false}`. Other props go to the FlatList. */
export default function PagedList({
  query,
  items = query.items,
  renderItem,
  whenEmpty,
  header,
  skeleton,
  flush,
  ...props
}) {
  useRefreshOnReturn(query);
  const pull = usePullToRefresh(query);
  const withdrawn = [403, 404].includes(query.error?.status);
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;

  return (
    <FlatList
      data={withdrawn ? [] : items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => whenEmpty}
        </QueryState>
      }
      ListFooterComponent={<ListEnd query={query} />}
      onEndReached={() => canLoadMore && query.fetchNextPage()}
      onEndReachedThreshold={1}
      refreshControl={<RefreshControl {...pull} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, flush && styles.flushList]}
      {...props}
    />
  );
}
