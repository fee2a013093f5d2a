import { codeKeyOf, type Removal, type Terminal, type TerminalFields } from '@ffm/models';
import type { Db } from '../database/schema';
import { ApiError, orNotFound } from '../http/api-error';
import type { CompanyScope } from '../http/scope';
import { newId } from '../ids';
import { byName } from '../text-order';
import { terminalHasSales } from '../sales/terminal-use';
import { defineWrite, type Writing } from '../workers/tasks';
import { requireActiveCompany } from './active-company';
import { announceCompany, readCompany, type CompanyTarget } from './companies';

interface TerminalTarget {
  scope: CompanyScope;
  id: string;
}

async function findTerminals(
  db: Db,
  scope: CompanyScope,
  match: { id: string } | { company_id: string; code_key?: string },
): Promise<Terminal[]> {
  const rows = await db
    .selectFrom('terminals')
    .select(['id', 'company_id as companyId', 'code', 'label', 'active'])
    .where('company_id', 'in', scope.companyIds)
    .where((eb) => eb.and(match))
    .execute();
  return rows.map(({ active, ...terminal }) => ({ ...terminal, archived: active === 0 }));
}

export async function listTerminals(db: Db, company: CompanyTarget): Promise<Terminal[]> {
  const { id } = await readCompany(db, company);
  return (await findTerminals(db, company.scope, { company_id: id })).sort(byName(({ code }) => code));
}

async function readTerminal(db: Db, { scope, id }: TerminalTarget): Promise<Terminal> {
  return orNotFound((await findTerminals(db, scope, { id }))[0]);
}

async function saveTerminal(writing: Writing, scope: CompanyScope, terminal: Terminal): Promise<Terminal> {
  const { id, companyId, code, label, archived } = terminal;
  const place = { company_id: companyId, code_key: codeKeyOf(code) };
  const [namesake] = await findTerminals(writing.tx, scope, place);
  if (namesake && namesake.id !== id) throw new ApiError('terminal_code_taken');
  await writing.insertMany(
    'terminals',
    [{ ...place, id, network_id: scope.networkId, code, label, active: archived ? 0 : 1 }],
    { key: ['id'], replace: ['code', 'code_key', 'label', 'active'] },
  );
  announceCompany(writing, { scope, id: companyId });
  return terminal;
}

export const createTerminal = defineWrite(
  'terminals.create',
  async (writing, { scope, id: companyId, fields }: CompanyTarget & { fields: TerminalFields }): Promise<Terminal> => {
    await requireActiveCompany(writing.tx, scope, companyId);
    return saveTerminal(writing, scope, { ...fields, id: newId(), companyId, archived: false });
  },
);

export const updateTerminal = defineWrite(
  'terminals.update',
  async (writing, { change, ...target }: TerminalTarget & { change: Partial<Terminal> }): Promise<Terminal> => {
    const before = await readTerminal(writing.tx, target);
    const terminal = { ...before, ...change };
    // The code is part of a sale's identity: under another one, a file imported again would count twice.
    if (codeKeyOf(terminal.code) !== codeKeyOf(before.code) && (await terminalHasSales(writing.tx, terminal.id))) {
      throw new ApiError('terminal_code_fixed');
    }
    return saveTerminal(writing, target.scope, terminal);
  },
);

export const removeTerminal = defineWrite(
  'terminals.remove',
  async (writing, target: TerminalTarget): Promise<Removal> => {
    const terminal = await readTerminal(writing.tx, target);
    if (await terminalHasSales(writing.tx, terminal.id)) {
      await saveTerminal(writing, target.scope, { ...terminal, archived: true });
      return { deleted: false };
    }
    await writing.tx.deleteFrom('terminals').where('id', '=', terminal.id).execute();
    announceCompany(writing, { scope: target.scope, id: terminal.companyId });
    return { deleted: true };
  },
);
