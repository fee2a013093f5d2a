import type { FilterQuery } from '@ffm/models';
import { hashKey, useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { queryClient } from '@/services/core/queryClient';
import { useFilter } from './useFilter';
import { LIVE_REFRESH_MS, loadedOf, useDataKey, useLiveOptions, type DataSource, type Loaded } from './useServerData';

export interface Page {
  items: unknown[];
  nextCursor?: string | null;
}

/** `data` is the first page, with its totals, holding the items of every page loaded so far. */
export interface Paged<Data> extends Loaded<Data> {
  /** Changes with the filter and the parameters. */
  listKey: string;
  loadMore: () => void;
  loadingMore: boolean;
  failedMore: boolean;
}

interface Options<Data> extends DataSource {
  /** False for a list that ignores the global filter. */
  filtered?: boolean;
  load: (page: { cursor: string | undefined; filter: FilterQuery }) => Promise<Data>;
}

const PAGES_PER_REFRESH = 5;

/** The query's own time moves on with each page that is added, while the totals stay as old as the first. */
type Stamped<Data> = Data & { readAt?: number };

const contentOf = (page: Stamped<Page>): string => hashKey([{ ...page, readAt: undefined }]);

/** A refresh reads every loaded page again, so a list that was scrolled far waits longer while its top is unchanged. */
function extraWaitOf({ state }: { state: { data?: InfiniteData<unknown> } }): number {
  return LIVE_REFRESH_MS * Math.floor((state.data?.pages.length ?? 0) / PAGES_PER_REFRESH);
}

/** A list opens again at its top, so one that is left need not keep, or ever refresh, its later pages. */
function keepFirstPage(listKey: string): void {
  const query = queryClient.getQueryCache().get<unknown, Error, InfiniteData<unknown>>(listKey);
  const data = query?.state.data;
  if (!data || data.pages.length < 2 || query.getObserversCount() > 0) return;
  query.setState({ data: { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } });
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
  const live = useLiveOptions({
    ...source,
    topics: [...topics, 'companies'],
    params: { filter: filtered && filter, params },
  });
  const query = useInfiniteQuery({
    ...live,
    staleTime: extraWaitOf,
    refetchInterval: (loaded) => live.refetchInterval + extraWaitOf(loaded),
    queryFn: async ({ pageParam }): Promise<Stamped<Data>> => ({
      ...(await load({ cursor: pageParam ?? undefined, filter })),
      readAt: Date.now(),
    }),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Stamped<Data>) => page.nextCursor,
  });
  const listKey = hashKey(live.queryKey);
  // The query lets go of its screen only after this clean-up has run.
  useEffect(() => () => void setTimeout(() => keepFirstPage(listKey)), [listKey]);
  const pages = query.data?.pages;
  const data = useMemo(() => pages?.[0] && { ...pages[0], items: pages.flatMap(({ items }) => items) }, [pages]);

  // A long list reads its first page alone every 30 s, and is read whole at once if that or the totals have changed.
  const top = useQuery({
    queryKey: useDataKey({ name: 'listTop', topics: [], params: listKey }),
    enabled: live.enabled && !query.isPlaceholderData && extraWaitOf({ state: query }) > 0,
    refetchInterval: LIVE_REFRESH_MS,
    gcTime: 0,
    meta: { offline: false },
    queryFn: async () => {
      const first = contentOf(await load({ cursor: undefined, filter }));
      if (!pages?.[0] || first !== contentOf(pages[0])) await query.refetch({ throwOnError: true });
      return null;
    },
  });
  const dataUpdatedAt = Math.max(data?.readAt ?? query.dataUpdatedAt, top.dataUpdatedAt);
  const error = query.error ?? (top.errorUpdatedAt > dataUpdatedAt ? top.error : null);

  return {
    ...loadedOf<Data>({ ...query, data, dataUpdatedAt, error }),
    listKey,
    failedMore: query.isFetchNextPageError,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isPlaceholderData && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
