import type { Member } from '@ffm/models';
import { useServerData, type Loaded } from '@/hooks/core/useServerData';
import { memberService } from '@/services/entities/accounts';

export function useMembers(): Loaded<{ items: Member[] }> {
  return useServerData({ name: 'members', topics: ['members'], load: () => memberService.list() });
}
