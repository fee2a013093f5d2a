import type { Topic } from '@ffm/models';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DataKey } from '@/services/core/queryClient';
import { useSession } from '@/stores/session';
import { isDenial } from '@/utils/errors';

export const LIVE_REFRESH_MS = 30_000;

export interface DataSource {
  /** Unique to this kind of answer. */
  name: string;
  /** A change in any of these, saved here or reported by the server, refetches it. */
  topics: Topic[];
  /** Everything else that the answer depends on. */
  params?: unknown;
  enabled?: boolean;
  /** False keeps it out of the offline cache. */
  offline?: boolean;
}

/** Server data as the screen frames take it. */
export interface Loaded<Data> {
  data: Data | undefined;
  error: unknown;
  /** `data` still answers the previous filter, while the new one loads. */
  outdated: boolean;
  /** When `data` was read, in milliseconds. */
  updatedAt: number | undefined;
  refresh: () => Promise<unknown>;
}

export function useDataKey({ name, topics, params = null }: DataSource): DataKey {
  const userId = useSession((session) => session.me?.user.id ?? '');
  const networkId = useSession((session) => session.networkId);
  return [userId, networkId, topics, name, params];
}

export function loadedOf<Data>(
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPlaceholderData' | 'dataUpdatedAt'> & {
    refetch: () => Promise<unknown>;
  },
): Loaded<Data> {
  // What the server now denies is not shown from the cache either.
  const data = isDenial(query.error) ? undefined : query.data;
  return {
    data,
    error: query.error,
    outdated: query.isPlaceholderData,
    updatedAt: data === undefined || query.isPlaceholderData ? undefined : query.dataUpdatedAt,
    refresh: () => query.refetch(),
  };
}

interface Keeping {
  gcTime?: number;
  meta?: { offline: false };
}

/** An answer that may not be saved also leaves memory with its screen. */
function keepingOf({ offline }: DataSource): Keeping {
  return offline === false ? { gcTime: 0, meta: { offline } } : {};
}

interface Options<Data> extends DataSource {
  load: () => Promise<Data>;
  staleTime?: number;
}

/** One answer that the filter does not touch, such as a record or a short list. It works outside screens too. */
export function useServerData<Data>({ load, staleTime = 0, ...source }: Options<Data>): Loaded<Data> {
  const { enabled } = source;
  return loadedOf(useQuery({ queryKey: useDataKey(source), queryFn: load, enabled, staleTime, ...keepingOf(source) }));
}

interface LiveOptions extends Keeping {
  queryKey: DataKey;
  enabled: boolean;
  refetchInterval: number;
  placeholderData: typeof keepPreviousData;
}

/** Fetches only while the screen is in front, every 30 s, and keeps the old answer until a new one comes. */
export function useLiveOptions(source: DataSource): LiveOptions {
  return {
    queryKey: useDataKey(source),
    enabled: useIsFocused() && source.enabled !== false,
    refetchInterval: LIVE_REFRESH_MS,
    placeholderData: keepPreviousData,
    ...keepingOf(source),
  };
}
