import type { Topic } from '@ffm/models';
import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { codeOf, isRefusal, isUnreachable } from '@/utils/errors';
import { reloadMe } from './session';

/** Every key names whose data it holds, and the topics whose change makes it stale. */
export type DataKey = readonly [
  userId: string,
  networkId: string | null,
  topics: Topic[],
  name: string,
  params: unknown,
];

export const keyOf = (query: Pick<Query, 'queryKey'>): DataKey => query.queryKey as DataKey;

export const isCompanyList = (query: Pick<Query, 'queryKey'>): boolean => keyOf(query)[3] === 'companies';

/** A refusal may mean that the user's access has changed since the app last asked. */
function recheckAccess(error: unknown): void {
  const code = codeOf(error);
  if (code === 'network_forbidden' || code === 'forbidden') reloadMe().catch(() => undefined);
  if (code === 'company_forbidden') {
    void queryClient.invalidateQueries({ predicate: isCompanyList });
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: recheckAccess }),
  defaultOptions: {
    queries: {
      // Each attempt also tells whether the server is back.
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && !isRefusal(error) && !isUnreachable(error),
      // The offline cache decides what to drop.
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Refetches what is on screen about these topics, and marks the rest stale. */
export async function refreshTopics(topics: readonly Topic[]): Promise<void> {
  // A change of members may be a change of this user's role or companies, which touches everything.
  const access = topics.includes('members');
  await Promise.all([
    access && reloadMe().catch(() => undefined),
    queryClient.invalidateQueries({
      predicate: (query) => access || keyOf(query)[2].some((topic) => topics.includes(topic)),
    }),
  ]);
}
