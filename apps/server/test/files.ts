import { toMoney } from '@ffm/models';
import { bySignature } from '../src/files/context';
import { readLedgerFiles } from '../src/files/ledger-upload';
import { readSalesFiles } from '../src/files/sales-upload';
import { CompanyFinder } from '../src/files/values/companies';
import { CNPJS } from './client';

/** `z` has leading zeros, and `c` is deactivated. */
export const READER_CNPJS = { ...CNPJS, z: '00011122000183' };
const companies = Object.entries(READER_CNPJS).map(([id, cnpj]) => ({ id, cnpj, active: id !== 'c' }));

type Content = string | string[] | Uint8Array | { name: string; bytes: string | Uint8Array }[];

function filesOf(content: Content) {
  if (Array.isArray(content) && typeof content[0] === 'object') {
    return content.map(({ name, bytes }: any) => ({ name, bytes: Buffer.from(bytes) }));
  }
  return [{ name: 'rows.csv', bytes: Buffer.from(Array.isArray(content) ? content.join('\n') : content) }];
}

function contextOf({ company, chosen, remembered }: any = {}) {
  return {
    timeZone: 'America/Sao_Paulo',
    companies: new CompanyFinder(
      companies,
      companies.find(({ id }) => id === company),
    ),
    chosen: bySignature(chosen && [chosen]),
    remembered: bySignature(remembered && [remembered]),
  };
}

function summaryOf({ errors, warnings, tables }) {
  return {
    faults: errors.map(({ line, code }) => [line, code]),
    warned: warnings.map(({ code }) => code),
    table: tables[0],
  };
}

export const totalOf = (sale) => sale.parts.reduce((sum, { amount }) => sum + amount, 0);

/** Reads lines, bytes or named files with no database, and adds the figures that tests compare. */
export async function readSales(content: Content, options?: any) {
  const reading = await readSalesFiles(filesOf(content), contextOf(options));
  const sales = reading.files.flatMap((file) => file.sales);
  const totals = sales.filter((sale) => !sale.cancelled).map(totalOf);
  const total = toMoney(totals.reduce((sum, each) => sum + each, 0));
  return { ...reading, ...summaryOf(reading), sales, totals, total };
}

export async function readLedger(content: Content, options?: any) {
  const reading = await readLedgerFiles(filesOf(content), contextOf(options));
  const entries = reading.files.flatMap((file) => file.entries);
  const amounts = entries.map(({ amount, direction }) => (direction === 'credit' ? amount : -amount));
  return { ...reading, ...summaryOf(reading), entries, amounts };
}
