import { addDays } from '@ffm/models';
import type { Db } from '../database/schema';
import { NFCE_SOURCE, type SalesFile } from '../files/readings';
import type { CompanyScope } from '../http/scope';
import { loadComparison } from './store/compare';

const MAX_DAYS_LATE = 31;

/**
 * An NFC-e's cancellation event bears its own date, and one by substitution or out of time comes days after its sale.
 * An NFC-e's number is never reused, so such an event is moved to the earlier day on which its document is stored.
 */
export async function redateLateCancellations(db: Db, scope: CompanyScope, files: SalesFile[]): Promise<void> {
  const events = files
    .flatMap(({ source, sales }) => (source === NFCE_SOURCE ? sales : []))
    .filter((sale) => sale.cancelled && sale.parts.length === 0);
  if (events.length === 0) return;

  const sales = events.flatMap((event) =>
    Array.from({ length: MAX_DAYS_LATE }, (_, days) => ({
      ...event,
      date: addDays(event.date, days - MAX_DAYS_LATE),
      event,
    })),
  );
  const { offered, stored } = await loadComparison(db, scope, [{ source: NFCE_SOURCE, sales }]);
  const documents = new Set(
    stored.filter((claim) => claim.source === NFCE_SOURCE && !claim.cancels).map(({ identity }) => identity),
  );
  for (const { sale, identity } of offered) if (documents.has(identity)) sale.event.date = sale.date;
}
