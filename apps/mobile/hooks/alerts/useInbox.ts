import type { AlertPreferences, InboxPage } from '@ffm/models';
import { useQuery } from '@tanstack/react-query';
import { usePagedList, type Paged } from '@/hooks/core/usePagedList';
import { LIVE_REFRESH_MS, useDataKey, useServerData, type Loaded } from '@/hooks/core/useServerData';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { queryClient } from '@/services/core/queryClient';
import { alertService } from '@/services/entities/alerts';
import { useSession } from '@/stores/session';

export function useInbox(): Paged<InboxPage> {
  return usePagedList({
    name: 'inbox',
    topics: ['notifications', 'imports'],
    // The server words the alerts.
    params: useSession(({ me }) => me?.user.locale),
    filtered: false,
    load: ({ cursor }) => alertService.list({ query: { cursor } }),
  });
}

/** Undefined until it is known. `poll` is for the one caller that keeps it fresh for the others. */
export function useUnreadCount({ poll = false } = {}): number | undefined {
  return useQuery({
    queryKey: useDataKey({ name: 'unreadAlerts', topics: ['notifications'] }),
    queryFn: async () => (await alertService.list({ query: { limit: 1 } })).unread,
    refetchInterval: poll && LIVE_REFRESH_MS,
  }).data;
}

/** Takes the newest cursor on show, so that an alert that has just arrived stays unread. */
export function useMarkAllRead(): Write<string | undefined, unknown> {
  return useWrite(['notifications'], (upTo: string | undefined) => alertService.markAllRead({ body: { upTo } }));
}

export function useAlertPreferences(): {
  query: Loaded<AlertPreferences>;
  save: Write<Partial<AlertPreferences>, unknown>;
} {
  const source = { name: 'alertPreferences', topics: ['notifications' as const] };
  const key = useDataKey(source);
  return {
    query: useServerData({ ...source, load: () => alertService.preferences() }),
    save: useWrite(source.topics, (body: Partial<AlertPreferences>) => {
      // The switch moves at once, and back after a failure.
      const before = queryClient.getQueryData<AlertPreferences>(key);
      queryClient.setQueryData(key, { ...before, ...body });
      return alertService.setPreferences({ body }).catch((error: unknown) => {
        queryClient.setQueryData(key, before);
        throw error;
      });
    }),
  };
}

export function useMarkRead(): Write<string, unknown> {
  return useWrite(['notifications'], (id: string) => alertService.markRead({ params: { id } }));
}
