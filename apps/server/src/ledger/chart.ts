import {
  foldText,
  ledgerGroupSchema,
  MAX_LEDGER_ACCOUNTS,
  type LedgerAccount,
  type LedgerAccountInput,
  type Locale,
  type Removal,
} from '@ffm/models';
import type { Db } from '../database/schema';
import { ApiError, orNotFound } from '../http/api-error';
import type { CompanyScope } from '../http/scope';
import { newId } from '../ids';
import { defineWrite, type Writing } from '../workers/tasks';
import { defaultChart } from './default-chart';

const codeOrder = new Intl.Collator('en', { numeric: true });
const GROUPS = ledgerGroupSchema.options;

export async function seedChart({ insertMany }: Writing, networkId: string, locale: Locale): Promise<void> {
  await insertMany(
    'ledger_accounts',
    defaultChart(locale).map((account) => ({ ...account, id: newId(), network_id: networkId, archived: 0 })),
  );
}

/** By group, then by code. */
export async function readChart(db: Db, { networkId }: CompanyScope): Promise<LedgerAccount[]> {
  const rows = await db
    .selectFrom('ledger_accounts')
    .select(['id', 'level1', 'level2', 'code', 'name', 'sign', 'archived'])
    .where('network_id', '=', networkId)
    .execute();
  return rows
    .map((row) => ({ ...row, archived: row.archived === 1 }))
    .sort((a, b) => GROUPS.indexOf(a.level1) - GROUPS.indexOf(b.level1) || codeOrder.compare(a.code, b.code));
}

async function saveAccount(
  { insertMany, publish }: Writing,
  { networkId }: CompanyScope,
  chart: LedgerAccount[],
  wanted: LedgerAccount,
): Promise<LedgerAccount> {
  const others = chart.filter(({ id }) => id !== wanted.id);
  if (others.some(({ code }) => foldText(code) === foldText(wanted.code))) throw new ApiError('account_code_taken');
  // "pessoal" joins the category "Pessoal" instead of starting another.
  const sibling = others.find(
    ({ level1, level2 }) => level1 === wanted.level1 && foldText(level2) === foldText(wanted.level2),
  );
  const account = { ...wanted, level2: sibling?.level2 ?? wanted.level2 };
  await insertMany('ledger_accounts', [{ ...account, network_id: networkId, archived: account.archived ? 1 : 0 }], {
    key: ['id'],
    replace: ['level1', 'level2', 'code', 'name', 'sign', 'archived'],
  });
  publish({ type: 'changed', networkId, topics: ['ledger'], companyIds: [] });
  return account;
}

export const createAccount = defineWrite(
  'ledger.createAccount',
  async (writing, { scope, fields }: { scope: CompanyScope; fields: LedgerAccountInput }) => {
    const chart = await readChart(writing.tx, scope);
    if (chart.length >= MAX_LEDGER_ACCOUNTS) throw new ApiError('too_many_accounts');
    return saveAccount(writing, scope, chart, { ...fields, id: newId(), archived: false });
  },
);

interface AccountRequest {
  scope: CompanyScope;
  id: string;
}

export const updateAccount = defineWrite(
  'ledger.updateAccount',
  async (writing, { scope, id, changes }: AccountRequest & { changes: Partial<Omit<LedgerAccount, 'id'>> }) => {
    const chart = await readChart(writing.tx, scope);
    const stored = orNotFound(chart.find((account) => account.id === id));
    return saveAccount(writing, scope, chart, { ...stored, ...changes });
  },
);

export const removeAccount = defineWrite(
  'ledger.removeAccount',
  async ({ tx, publish }, { scope: { networkId }, id }: AccountRequest): Promise<Removal> => {
    const entry = await tx
      .selectFrom('ledger_entries')
      .select('id')
      .where('account_id', '=', id)
      .limit(1)
      .executeTakeFirst();
    const account = { id, network_id: networkId };
    const removal = entry
      ? tx
          .updateTable('ledger_accounts')
          .set({ archived: 1 })
          .where((is) => is.and(account))
          .returning('id')
      : tx
          .deleteFrom('ledger_accounts')
          .where((is) => is.and(account))
          .returning('id');
    orNotFound(await removal.executeTakeFirst());
    publish({ type: 'changed', networkId, topics: ['ledger'], companyIds: [] });
    return { deleted: !entry };
  },
);
