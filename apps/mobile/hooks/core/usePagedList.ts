import type { FilterQuery } from '@ffm/models';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useFilter } from './useFilter';
import { loadedOf, useLiveOptions, type DataSource, type Loaded } from './useServerData';

export interface Page {
  items: unknown[];
  nextCursor?: string | null;
}

/** `data` is the first page, with its totals, holding the items of every page loaded so far. */
export interface Paged<Data> extends Loaded<Data> {
  loadMore: () => void;
  loadingMore: boolean;
}

interface Options<Data> extends DataSource {
  /** False for a list that ignores the global filter. */
  filtered?: boolean;
  load: (page: { cursor: string | undefined; filter: FilterQuery }) => Promise<Data>;
}

/** A live list that is read a page at a time. */
export function usePagedList<Data extends Page>({
  load,
  filtered = true,
  topics,
  params,
  ...source
}: Options<Data>): Paged<Data> {
  const filter = useFilter().query;
  const query = useInfiniteQuery({
    ...useLiveOptions({ ...source, topics: [...topics, 'companies'], params: { filter: filtered && filter, params } }),
    queryFn: ({ pageParam }) => load({ cursor: pageParam ?? undefined, filter }),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Data) => page.nextCursor,
  });
  const pages = query.data?.pages;
  const data = useMemo(() => pages?.[0] && { ...pages[0], items: pages.flatMap(({ items }) => items) }, [pages]);
  return {
    ...loadedOf<Data>({ ...query, data }),
    loadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isPlaceholderData && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
