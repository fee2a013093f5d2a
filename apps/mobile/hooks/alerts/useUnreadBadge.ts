import { useTranslation } from 'react-i18next';
import { useUnreadCount } from './useInbox';

/** The count as the tab and the bell show it, and as a screen reader says it. */
export function useUnreadBadge(): { badge: string | undefined; label: string } {
  const { t } = useTranslation();
  const count = useUnreadCount();
  const name = t('menu.tabs.alerts');
  if (!count) return { badge: undefined, label: name };
  return { badge: count > 99 ? '99+' : String(count), label: `${name}, ${t('alerts.unread', { count })}` };
}
