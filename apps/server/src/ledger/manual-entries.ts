import { toCentavos, type Transaction, type TransactionInput } from '@ffm/models';
import { requireActiveCompany } from '../companies/active-company';
import type { Db } from '../database/schema';
import { ApiError, orNotFound } from '../http/api-error';
import type { CompanyScope } from '../http/scope';
import { defineWrite, type Writing } from '../workers/tasks';
import { readChart } from './chart';
import { findEntry, readTransaction } from './entries';
import { changeEntries, type EntryRow } from './totals';

interface EntryRequest {
  scope: CompanyScope;
  id: string;
}

async function findManualEntry(db: Db, { scope, id }: EntryRequest): Promise<EntryRow | undefined> {
  const entry = await findEntry(db, scope, id);
  if (entry?.batch_id) throw new ApiError('transaction_imported');
  return entry;
}

async function save(writing: Writing, { scope, id }: EntryRequest, fields: TransactionInput): Promise<Transaction> {
  const { tx, now } = writing;
  const stored = await findManualEntry(tx, { scope, id });
  await requireActiveCompany(tx, scope, fields.companyId);
  const account = orNotFound((await readChart(tx, scope)).find((candidate) => candidate.id === fields.accountId));
  if (account.archived && account.id !== stored?.account_id) throw new ApiError('account_archived');

  const entry: EntryRow = {
    network_id: scope.networkId,
    date: fields.date,
    created_at: stored?.created_at ?? now,
    id,
    company_id: fields.companyId,
    account_id: account.id,
    direction: fields.direction,
    amount: toCentavos(fields.amount),
    description: fields.description,
    batch_id: null,
    source: null,
  };
  await changeEntries(writing, scope.networkId, { add: [entry], remove: stored ? [stored] : [] });
  return readTransaction(tx, scope, id);
}

export const saveEntry = defineWrite(
  'ledger.saveEntry',
  (writing, request: EntryRequest & { fields: TransactionInput }) => save(writing, request, request.fields),
);

export const updateEntry = defineWrite(
  'ledger.updateEntry',
  async (writing, request: EntryRequest & { changes: Partial<TransactionInput> }) => {
    const stored = await readTransaction(writing.tx, request.scope, request.id);
    return save(writing, request, { ...stored, ...request.changes });
  },
);

export const removeEntry = defineWrite('ledger.removeEntry', async (writing, request: EntryRequest) => {
  const entry = orNotFound(await findManualEntry(writing.tx, request));
  await changeEntries(writing, request.scope.networkId, { remove: [entry] });
});
