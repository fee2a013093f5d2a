import type { Db } from '../database/schema';

/** A company with a row in any of these has history, so it is deactivated instead of deleted. */
const HISTORY_TABLES = ['sales_days', 'invoice_copies', 'ledger_entries', 'delivery_orders'] as const;

export async function companyHasData(db: Db, networkId: string, companyId: string): Promise<boolean> {
  for (const table of HISTORY_TABLES) {
    const rows = db.selectFrom(table).select('company_id').where('network_id', '=', networkId);
    if (await rows.where('company_id', '=', companyId).limit(1).executeTakeFirst()) return true;
  }
  return false;
}
