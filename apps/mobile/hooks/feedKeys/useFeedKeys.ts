import type { FeedKey, NewFeedKey } from '@ffm/models';
import { usePagedList, type Paged } from '@/hooks/core/usePagedList';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { serverAddress } from '@/services/core/serverAddress';
import { feedKeyService } from '@/services/entities/feedKeys';

export function useFeedKeys(): Paged<{ items: FeedKey[] }> {
  return usePagedList({ name: 'feedKeys', topics: ['companies'], filtered: false, load: () => feedKeyService.list() });
}

/** What a till needs. */
export interface FeedAccess {
  key: string;
  address: string;
}

export function useCreateFeedKey(): Write<NewFeedKey, FeedAccess> {
  return useWrite(['companies'], async (body: NewFeedKey) => ({
    key: (await feedKeyService.create({ body })).key,
    address: `${serverAddress()}/api/feed/sales`,
  }));
}

export function useRevokeFeedKey(): Write<string, void> {
  return useWrite(['companies'], (id: string) => feedKeyService.revoke({ params: { id } }));
}
