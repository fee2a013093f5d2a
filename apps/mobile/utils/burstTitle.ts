import type { InboxAlert } from '@ffm/models';
import { i18n } from '@/locales';

/** One title for a burst that ends in `newest`. */
export function burstTitle(newest: InboxAlert, count: number, isMixed = false): string {
  if (count === 1) return newest.title;
  return i18n.t(`alerts.bursts.${isMixed ? 'mixed' : newest.type}`, { total: count });
}
