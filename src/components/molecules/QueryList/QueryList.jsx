import { FlatList } from 'react-native';
import { Skeleton } from '../../atoms/Skeleton/Skeleton';
import { PullToRefresh } from '../PullToRefresh/PullToRefresh';
import { QueryFallback } from '../QueryFallback/QueryFallback';
import { useStyles } from './styles';

/**
 * A FlatList of `items`, which is undefined until `query` has data. It adds pull to refresh, the
 * loading state, `emptyState` and, for an infinite query, paging. `isSegmented` removes the gap
 * between rows, for CardSegments.
 */
export function QueryList({
  query,
  items,
  emptyState,
  isSegmented,
  contentContainerStyle,
  ...props
}) {
  const styles = useStyles();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
  }

  return (
    <FlatList
      data={items}
      contentContainerStyle={[styles.content, !isSegmented && styles.spaced, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      ListEmptyComponent={items ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={query.isFetchingNextPage ? <Skeleton cardCount={1} /> : null}
      onEndReached={loadNextPage}
      {...props}
    />
  );
}
