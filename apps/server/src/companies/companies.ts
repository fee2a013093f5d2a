import { companyNameOf, isNameOf, type Company, type CompanyFields, type Removal } from '@ffm/models';
import type { Db, Tables } from '../database/schema';
import { ApiError, orNotFound } from '../http/api-error';
import { seesAll, type CompanyScope } from '../http/scope';
import { newId } from '../ids';
import { byName } from '../text-order';
import { defineWrite, type Writing } from '../workers/tasks';
import { companyHasData } from './usage';

export interface CompanyTarget {
  scope: CompanyScope;
  id: string;
}

export async function listCompanies(db: Db, { companyIds }: CompanyScope): Promise<Company[]> {
  const rows = await db
    .selectFrom('companies')
    .select(['id', 'legal_name as legalName', 'trade_name as tradeName', 'cnpj', 'segment', 'active'])
    .select('establishment_type as establishmentType')
    .where('id', 'in', companyIds)
    .execute();
  return rows.map((row) => ({ ...row, active: row.active === 1 })).sort(byName(companyNameOf));
}

export async function readCompany(db: Db, { scope, id }: CompanyTarget): Promise<Company> {
  if (!seesAll(scope, [id])) throw new ApiError('not_found');
  return orNotFound((await listCompanies(db, { ...scope, companyIds: [id] }))[0]);
}

async function saveCompany({ tx, insertMany }: Writing, networkId: string, company: Company): Promise<void> {
  const namesake = await tx
    .selectFrom('companies')
    .select('id')
    .where('network_id', '=', networkId)
    .where('cnpj', '=', company.cnpj)
    .executeTakeFirst();
  if (namesake && namesake.id !== company.id) throw new ApiError('cnpj_taken');
  const row: Tables['companies'] = {
    id: company.id,
    network_id: networkId,
    legal_name: company.legalName,
    trade_name: company.tradeName,
    cnpj: company.cnpj,
    segment: company.segment,
    establishment_type: company.establishmentType,
    active: company.active ? 1 : 0,
  };
  await insertMany('companies', [row], {
    key: ['id'],
    replace: ['legal_name', 'trade_name', 'cnpj', 'segment', 'establishment_type', 'active'],
  });
}

/** A company that comes or goes changes the scope of the network's members. */
async function announceScopes({ tx, publish }: Writing, networkId: string): Promise<void> {
  const members = await tx
    .selectFrom('memberships')
    .select('user_id')
    .where('network_id', '=', networkId)
    .where('status', '=', 'active')
    .execute();
  publish({ type: 'accessChanged', userIds: members.flatMap(({ user_id }) => user_id ?? []) });
  publish({ type: 'changed', networkId, topics: ['companies', 'members'], companyIds: [] });
}

/** Sales reports name companies and terminals, and group by establishment type. */
export function announceCompany({ publish }: Writing, { scope, id }: CompanyTarget): void {
  publish({ type: 'changed', networkId: scope.networkId, topics: ['companies', 'sales'], companyIds: [id] });
}

export const createCompany = defineWrite(
  'companies.create',
  async (writing, { scope, fields }: { scope: CompanyScope; fields: CompanyFields }): Promise<Company> => {
    const company = { ...fields, id: newId(), tradeName: fields.tradeName ?? null, active: true };
    await saveCompany(writing, scope.networkId, company);
    await announceScopes(writing, scope.networkId);
    return company;
  },
);

export const updateCompany = defineWrite(
  'companies.update',
  async (writing, { change, ...target }: CompanyTarget & { change: Partial<Company> }): Promise<Company> => {
    const { networkId } = target.scope;
    const before = await readCompany(writing.tx, target);
    const company = { ...before, ...change };
    if (company.cnpj !== before.cnpj && (await companyHasData(writing.tx, networkId, company.id))) {
      throw new ApiError('cnpj_fixed');
    }
    await saveCompany(writing, networkId, company);
    announceCompany(writing, target);
    return company;
  },
);

export const removeCompany = defineWrite(
  'companies.remove',
  async (writing, { confirmName = '', ...target }: CompanyTarget & { confirmName?: string }): Promise<Removal> => {
    const { tx } = writing;
    const { networkId } = target.scope;
    const company = await readCompany(tx, target);
    if (!(await companyHasData(tx, networkId, company.id))) {
      await tx.deleteFrom('companies').where('id', '=', company.id).execute();
      await announceScopes(writing, networkId);
      return { deleted: true };
    }
    if (!isNameOf(company, confirmName)) throw new ApiError('confirm_name_required');
    await saveCompany(writing, networkId, { ...company, active: false });
    announceCompany(writing, target);
    return { deleted: false };
  },
);
