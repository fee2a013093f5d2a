import type { Company, Me } from '@ffm/models';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { noteAnswerAt } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { isDenial } from '@/utils/errors';
import { isCompanyList, keyOf, queryClient } from './queryClient';

export const CACHE_KEY = 'ffm.cache';
export const MAX_ANSWERS = 100;
/** Android reads an entry of about 2 MB at most, and an accented letter takes two bytes. */
export const MAX_CHARACTERS = 900_000;
const MAX_AGE_MS = 30 * 86_400_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

const newestFirst = (a: Pick<Query, 'state'>, b: Pick<Query, 'state'>): number =>
  b.state.dataUpdatedAt - a.state.dataUpdatedAt;

function firstPageOf(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}

/** The newest answers that fit. The company lists go first, since the filter bar needs them. */
function serialize({ clientState, ...rest }: PersistedClient): string {
  const ordered = [...clientState.queries].sort(
    (a, b) => Number(isCompanyList(b)) - Number(isCompanyList(a)) || newestFirst(a, b),
  );
  const queries: SavedQuery[] = [];
  let room = MAX_CHARACTERS;
  for (const query of ordered) {
    // An answer whose refresh has failed is still the last good one.
    const state = {
      ...query.state,
      data: firstPageOf(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
    } as const;
    const size = JSON.stringify({ ...query, state }).length;
    if (size > room || Date.now() - state.dataUpdatedAt > MAX_AGE_MS) continue;
    room -= size;
    queries.push({ ...query, state });
  }
  return JSON.stringify({ ...rest, clientState: { mutations: [], queries } });
}

const isUnwatched = (query: Query): boolean => query.getObserversCount() === 0;

function dropOldest(): void {
  const queries = queryClient.getQueryCache().getAll();
  if (queries.length <= MAX_ANSWERS) return;
  const oldest = queries.sort(newestFirst).slice(MAX_ANSWERS).filter(isUnwatched);
  for (const query of oldest) queryClient.getQueryCache().remove(query);
}

/** The stored copy goes at once. What is left in memory is saved again within a second. */
function wipe(predicate: (query: Query) => boolean): void {
  if (!queryClient.getQueryCache().getAll().some(predicate)) return;
  queryClient.removeQueries({ predicate });
  // The first removal has just begun a save that holds the others, so this must come after it.
  setTimeout(() => void AsyncStorage.removeItem(CACHE_KEY));
}

/** After a change of role or scope, any earlier answer may hold what the user can no longer see. */
function wipeNetwork(networkId: string | null): void {
  const inNetwork = (query: Query): boolean => keyOf(query)[1] === networkId;
  wipe((query) => inNetwork(query) && !query.isActive());
  void queryClient.invalidateQueries({ predicate: inNetwork });
}

function wipeUnreachable(me: Me | null, before?: Me | null): void {
  wipe((query) => {
    const [userId, networkId] = keyOf(query);
    return userId !== me?.user.id || (networkId !== null && !me.networks.some(({ id }) => id === networkId));
  });
  for (const { id, role, allCompanies } of me?.networks ?? []) {
    const earlier = before?.networks.find((network) => network.id === id);
    if (earlier && (earlier.role !== role || earlier.allCompanies !== allCompanies)) wipeNetwork(id);
  }
}

const knownCompanies = new WeakMap<Query, Company[]>();

function wipeOnLostCompany(query: Query): void {
  const items = (query.state.data as { items?: Company[] } | undefined)?.items;
  if (!isCompanyList(query) || !items) return;
  const lost = knownCompanies.get(query)?.some(({ id }) => !items.some((company) => company.id === id));
  knownCompanies.set(query, items);
  if (lost) wipeNetwork(keyOf(query)[1]);
}

function onCacheEvent(event: QueryCacheNotifyEvent): void {
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  wipeOnLostCompany(event.query);
  dropOldest();
}

let subscriptions: (() => void)[] = [];

export function closeOfflineCache(): void {
  for (const stop of subscriptions) stop();
  subscriptions = [];
}

/** Loads the saved answers of the stored session, then keeps them saved, bounded and within the user's access. */
export async function openOfflineCache(): Promise<void> {
  closeOfflineCache();
  const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: CACHE_KEY, serialize });
  // Another version's answers may have another shape.
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };
  // A cache that cannot be read is discarded.
  await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(() => undefined);
  wipeUnreachable(useSession.getState().me);

  const restored = queryClient.getQueryCache().getAll().sort(newestFirst);
  restored.forEach(wipeOnLostCompany);
  noteAnswerAt(restored[0]?.state.dataUpdatedAt);

  subscriptions = [
    queryClient.getQueryCache().subscribe(onCacheEvent),
    useSession.subscribe(({ me }, before) => me !== before.me && wipeUnreachable(me, before.me)),
    persistQueryClientSubscribe({
      ...options,
      dehydrateOptions: {
        shouldDehydrateMutation: () => false,
        shouldDehydrateQuery: ({ state, meta }) =>
          state.data !== undefined && !isDenial(state.error) && meta?.offline !== false,
      },
    }),
  ];
}
