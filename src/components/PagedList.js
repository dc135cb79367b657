import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { itemsOf } from '@api/queryClient';
import NotLoaded from './NotLoaded';
import OfflineNotice from './OfflineNotice';
import PullToRefresh from './PullToRefresh';
import { Stack, usePagePadding } from './ui';
import { useOnline } from '@store/connection';

const idOf = item => item.id;

/** The list of an infinite query, with its loading, empty, failed and offline states. */
export default function PagedList({ query, header, empty, ...props }) {
  const { data, hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;
  const items = useMemo(() => itemsOf(data), [data]);
  const showsCopy = !useOnline() && Boolean(data);
  const top = (
    <Stack gap="md">
      {showsCopy && <OfflineNotice query={query} />}
      {header}
    </Stack>
  );

  return (
    <FlatList
      data={items}
      keyExtractor={idOf}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={usePagePadding()}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      onEndReachedThreshold={0.5}
      onEndReached={() =>
        hasNextPage && !isFetchingNextPage && !isFetchNextPageError && query.fetchNextPage()
      }
      ListHeaderComponent={header || showsCopy ? top : null}
      ListEmptyComponent={data ? empty : <NotLoaded query={query} />}
      ListFooterComponent={
        isFetchingNextPage || isFetchNextPageError ? (
          <NotLoaded
            cards={1}
            query={{ isError: !query.isFetching, error: query.error, refetch: query.fetchNextPage }}
          />
        ) : null
      }
      {...props}
    />
  );
}
