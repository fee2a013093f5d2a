import { addDays, type InboxAlert, type LocalDate, type UtcOffsets } from '@ffm/models';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/buttons/IconButton';
import { ListScreen } from '@/components/layout/ListScreen';
import { AppText } from '@/components/ui/AppText';
import { Pile } from '@/components/ui/Flex';
import { EmptyState } from '@/components/ui/States';
import { useInbox, useMarkAllRead, useMarkRead } from '@/hooks/alerts/useInbox';
import { useUtcOffsets } from '@/hooks/core/useAccess';
import { useFormat } from '@/hooks/core/useFormat';
import { useToday } from '@/hooks/core/useToday';
import { localDateAt } from '@/utils/format';
import { AlertRow } from './AlertRow';
import { PermissionHint } from './PermissionHint';

/** The first alert of each day carries that day, for its heading. */
function withDays(alerts: InboxAlert[], offsets: UtcOffsets): { alert: InboxAlert; opensDay: LocalDate | undefined }[] {
  const days = alerts.map(({ createdAt }) => localDateAt(createdAt, offsets));
  return alerts.map((alert, index) => ({ alert, opensDay: days[index] === days[index - 1] ? undefined : days[index] }));
}

function DayHeading({ day }: { day: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const named = { [today]: t('alerts.today'), [addDays(today, -1)]: t('alerts.yesterday') };
  return (
    <AppText role="heading" variant="small" color="soft" strong>
      {named[day] ?? format.date(day)}
    </AppText>
  );
}

export function Inbox(): ReactElement {
  const { t } = useTranslation();
  const query = useInbox();
  const offsets = useUtcOffsets();
  const markRead = useMarkRead();
  const markAllRead = useMarkAllRead();
  const unread = query.data?.unread ?? 0;
  return (
    <ListScreen
      title={t('menu.tabs.alerts')}
      subtitle={unread > 0 ? t('alerts.unread', { count: unread }) : undefined}
      actions={
        <>
          <IconButton
            icon="checkmark-done-outline"
            label={t('alerts.markAllRead')}
            disabled={unread === 0}
            onPress={() => markAllRead.attempt(query.data?.items[0]?.cursor)}
            writes
          />
          <IconButton
            icon="options-outline"
            label={t('menu.rows.alertSettings')}
            onPress={() => router.push('/alerts/preferences')}
          />
        </>
      }
      query={query}
      filter={false}
      header={() => <PermissionHint />}
      items={({ items }) => withDays(items, offsets)}
      keyOf={({ alert }) => alert.id}
      renderItem={({ alert, opensDay }) => (
        <Pile gap="sm">
          {opensDay && <DayHeading day={opensDay} />}
          <AlertRow alert={alert} onMarkRead={() => markRead.attempt(alert.id)} />
        </Pile>
      )}
      empty={<EmptyState icon="notifications-outline" title={t('alerts.empty.title')} text={t('alerts.empty.text')} />}
    />
  );
}
