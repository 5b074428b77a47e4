import { type ComponentProps, type ReactElement, useState } from 'react';
import type { PagedRead } from '@/hooks/query';
import { Loaded, RefreshFailure } from './Loaded';
import { usePageChrome } from './Page';
import { EmptyState } from './ui/EmptyState';
import { ListScreen } from './ui/ListScreen';

type ListProps<Item> = ComponentProps<typeof ListScreen<Item>>;

interface Props<Item> extends Omit<ListProps<Item>, 'items' | 'empty' | 'onEndReached' | 'loadingMore'> {
  query: PagedRead<Item>;
  empty: ComponentProps<typeof EmptyState>;
}

/** A whole page for a `usePagedRead`: its four states, pull to refresh, and more rows on scrolling. */
export function PagedList<Item>({ query, empty, children, ...list }: Props<Item>): ReactElement {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  };
  const failed = query.error !== null && query.items.length > 0;
  return (
    <ListScreen
      {...usePageChrome()}
      items={query.items}
      empty={<Loaded query={query}>{() => <EmptyState {...empty} />}</Loaded>}
      onEndReached={query.loadMore}
      loadingMore={query.loadingMore}
      onRefresh={refresh}
      refreshing={refreshing}
      {...list}
    >
      {(children || failed) && (
        <>
          {children}
          {failed && <RefreshFailure query={query} />}
        </>
      )}
    </ListScreen>
  );
}
