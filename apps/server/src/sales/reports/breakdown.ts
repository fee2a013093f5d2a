import { toMoney, type Breakdown, type Centavos, type EstablishmentType } from '@ffm/models';
import type { Db } from '../../database/schema';
import type { Filter } from '../../http/scope';
import { sumOf } from '../exact';
import { knownEntry } from '../maps';
import type { Tally } from '../rollups/daily-sales';
import { PAYMENT_METHODS, SEGMENT_COLUMNS, SHEET_WIDTHS } from '../rollups/layout';
import { readSheetsByCompany } from '../rollups/read';
import { Sheet, sumOfColumns } from '../rollups/sheet';
import { loadCompanies } from './companies';
import { addTallies, figuresOf, highestFirst, shareOf } from './figures';

function tallyOf(cells: number[]): Tally {
  return { total: sumOfColumns(cells, 0, PAYMENT_METHODS.length), tickets: cells[SEGMENT_COLUMNS.tickets] ?? 0 };
}

async function segmentNames(db: Db, { networkId }: Filter, keys: number[]): Promise<Map<number, string>> {
  const rows = await db
    .selectFrom('sales_segments')
    .select(['key', 'name'])
    .where('network_id', '=', networkId)
    .where('key', 'in', keys)
    .execute();
  return new Map(rows.map(({ key, name }) => [key, name]));
}

export async function breakdownReport(db: Db, filter: Filter, type?: EstablishmentType): Promise<Breakdown> {
  const chosen = (await loadCompanies(db, filter)).filter((company) => !type || company.type === type);
  const sheets = await readSheetsByCompany(db, { ...filter, companyIds: chosen.map(({ id }) => id) }, 'segments');

  const overall = new Sheet(SHEET_WIDTHS.segments);
  const companies = chosen.flatMap((company) => {
    const rows = sheets.get(company.id)?.rows() ?? [];
    overall.addRows(rows);
    const { total, tickets } = addTallies(rows.map(([, cells]) => tallyOf(cells)));
    return rows.length > 0 ? { company, total, tickets } : [];
  });
  const rows = overall.rows();
  const names = await segmentNames(
    db,
    filter,
    rows.map(([key]) => key),
  );
  const whole = addTallies(companies);
  const withShares = <Slice extends { total: Centavos }>(slices: Slice[]) =>
    slices
      .sort(highestFirst)
      .map(({ total, ...slice }) => ({ ...slice, total: toMoney(total), share: shareOf(total, whole.total) }));

  return {
    ...figuresOf(whole),
    companies: companies.sort(highestFirst).map((entry) => ({
      companyId: entry.company.id,
      name: entry.company.name,
      establishmentType: entry.company.type,
      share: shareOf(entry.total, whole.total),
      ...figuresOf(entry),
    })),
    segments: withShares(
      rows.map(([key, cells]) => ({ segment: knownEntry(names, key), total: tallyOf(cells).total })),
    ),
    paymentMethods: withShares(
      PAYMENT_METHODS.map((paymentMethod, column) => ({
        paymentMethod,
        total: sumOf(rows, ([, cells]) => cells[column] ?? 0),
      })).filter(({ total }) => total !== 0),
    ),
  };
}
