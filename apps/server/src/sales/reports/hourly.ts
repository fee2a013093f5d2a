import { groupBy, toMoney, type HourlyReport, type HourlyTerminal, type Money } from '@ffm/models';
import type { Db } from '../../database/schema';
import type { Filter } from '../../http/scope';
import { exact, sumOf } from '../exact';
import { HOURS_IN_DAY, NO_TIME_SLOT, TERMINAL_COLUMNS } from '../rollups/layout';
import { readSheetsByCompany } from '../rollups/read';
import { sumOfColumns } from '../rollups/sheet';
import { compareNames, loadCompanies } from './companies';

const FIRST_SLOT = TERMINAL_COLUMNS.totals;

const NOTHING = toMoney(0);

/** Writes a terminal's 24 hours, many of which are ones in which the unit is closed. */
function hoursOf(cells: number[]): Money[] {
  const hours: Money[] = [];
  for (let hour = 0; hour < HOURS_IN_DAY; hour++) {
    const total = cells[FIRST_SLOT + hour] ?? 0;
    hours.push(total === 0 ? NOTHING : toMoney(total));
  }
  return hours;
}

export async function hourlyReport(db: Db, filter: Filter): Promise<HourlyReport> {
  const sheets = await readSheetsByCompany(db, filter, 'terminals');
  const stored = await db
    .selectFrom('terminals')
    .select(['id', 'company_id', 'sales_key', 'code', 'label'])
    .where('company_id', 'in', [...sheets.keys()])
    .execute();
  const terminalsByCompany = groupBy(stored, (terminal) => terminal.company_id);

  const totals = Array.from({ length: NO_TIME_SLOT + 1 }, () => 0);
  const terminals = (await loadCompanies(db, filter)).flatMap((company) => {
    const rows = (sheets.get(company.id)?.rows() ?? []).map(([key, cells]): HourlyTerminal => {
      const terminal = terminalsByCompany.get(company.id)?.find(({ sales_key }) => sales_key === key);
      for (let slot = 0; slot <= NO_TIME_SLOT; slot++)
        totals[slot] = exact((totals[slot] ?? 0) + (cells[FIRST_SLOT + slot] ?? 0));
      return {
        companyId: company.id,
        companyName: company.name,
        terminalId: terminal?.id ?? null,
        code: terminal?.code ?? null,
        label: terminal?.label ?? null,
        total: toMoney(sumOfColumns(cells, FIRST_SLOT, NO_TIME_SLOT + 1)),
        slots: hoursOf(cells),
        noTime: toMoney(cells[FIRST_SLOT + NO_TIME_SLOT] ?? 0),
      };
    });
    return rows.sort((a, b) => compareNames(a.code ?? '', b.code ?? ''));
  });

  return {
    total: toMoney(sumOf(totals, (total) => total)),
    slots: totals.slice(0, HOURS_IN_DAY).map((total, hour) => ({ hour, total: toMoney(total) })),
    noTime: { total: toMoney(totals[NO_TIME_SLOT] ?? 0) },
    terminals,
  };
}
