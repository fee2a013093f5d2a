import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { endDelivery, startDelivery } from '@/services/push/delivery';
import { createChannels, onSystemAlertTap, setIconCount } from '@/services/push/systemAlerts';
import { tapAlert, useAlerts } from '@/stores/alerts';
import { useSession } from '@/stores/session';
import { useUnreadCount } from './useInbox';

const ignore = (): void => undefined;

/** Listens while a user is signed in, and forgets the device once nobody is. A locked app keeps its background task. */
export function useAlertDelivery(): void {
  const { language } = useTranslation().i18n;
  const status = useSession((session) => session.status);
  const userId = useSession(({ me }) => me?.user.id);

  useEffect(() => onSystemAlertTap(tapAlert), []);

  useEffect(() => void createChannels().catch(ignore), [language]);

  useEffect(() => {
    if (status === 'signedIn' && userId) return startDelivery(userId);
    if (status !== 'signedOut') return;
    useAlerts.setState({ tap: null });
    endDelivery().catch(ignore);
  }, [status, userId]);
}

export function useIconCount(): void {
  const unread = useUnreadCount({ poll: true });
  useEffect(() => {
    if (unread !== undefined) setIconCount(unread).catch(ignore);
  }, [unread]);
}
