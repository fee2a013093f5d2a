import type { AccountSign, Centavos, Direction, LedgerGroup, LocalDate } from '@ffm/models';
import type { Timestamp } from '../../local-time';
import type { Period } from '../../period-totals';
import type { Flag } from '../columns';

export interface LedgerTables {
  ledger_accounts: {
    id: string;
    network_id: string;
    level1: LedgerGroup;
    level2: string;
    code: string;
    name: string;
    sign: AccountSign;
    archived: Flag;
    /** Stands for the account in `ledger_sheets`. */
    sheet_key: number | null;
  };
  ledger_entries: {
    network_id: string;
    date: LocalDate;
    created_at: Timestamp;
    /** A sender may choose it, so it is unique only within the network. */
    id: string;
    company_id: string;
    account_id: string;
    direction: Direction;
    /** Above zero. */
    amount: Centavos;
    description: string;
    /** Null in a manual entry, as is `source`. */
    batch_id: string | null;
    /** The signature of its file's header. */
    source: string | null;
  };
  /** A later batch that also supplied an entry, and can inherit it when the entry's own batch is undone. */
  ledger_claims: { network_id: string; entry_id: string; batch_id: string; source: string };
  /** See `ledger/totals.ts`. */
  ledger_sheets: { company_id: string; period: Period; network_id: string; cells: Uint8Array };
}
