import { groupBy, toMoney, type HourlyReport, type HourlyTerminal } from '@ffm/models';
import type { Db } from '../../database/schema';
import type { Filter } from '../../http/scope';
import { sumOf } from '../exact';
import { HOURS_IN_DAY, NO_TIME_SLOT, TERMINAL_COLUMNS } from '../rollups/layout';
import { readSheetsByCompany } from '../rollups/read';
import { sumOfColumns } from '../rollups/sheet';
import { compareNames, loadCompanies } from './companies';

const FIRST_SLOT = TERMINAL_COLUMNS.totals;

const NOTHING = toMoney(0);

/** Much of the table is hours in which the unit is closed. */
function slotMoney(total: number): string {
  return total === 0 ? NOTHING : toMoney(total);
}

export async function hourlyReport(db: Db, filter: Filter): Promise<HourlyReport> {
  const sheets = await readSheetsByCompany(db, filter, 'terminals');
  const stored = await db
    .selectFrom('terminals')
    .select(['id', 'company_id', 'sales_key', 'code', 'label'])
    .where('company_id', 'in', [...sheets.keys()])
    .execute();
  const terminalsByCompany = groupBy(stored, (terminal) => terminal.company_id);

  const allCells: number[][] = [];
  const terminals = (await loadCompanies(db, filter)).flatMap((company) => {
    const rows = (sheets.get(company.id)?.rows() ?? []).map(([key, cells]): HourlyTerminal => {
      const terminal = terminalsByCompany.get(company.id)?.find(({ sales_key }) => sales_key === key);
      allCells.push(cells);
      return {
        companyId: company.id,
        companyName: company.name,
        terminalId: terminal?.id ?? null,
        code: terminal?.code ?? null,
        label: terminal?.label ?? null,
        total: toMoney(sumOfColumns(cells, FIRST_SLOT, NO_TIME_SLOT + 1)),
        slots: cells.slice(FIRST_SLOT, FIRST_SLOT + HOURS_IN_DAY).map(slotMoney),
        noTime: toMoney(cells[FIRST_SLOT + NO_TIME_SLOT] ?? 0),
      };
    });
    return rows.sort((a, b) => compareNames(a.code ?? '', b.code ?? ''));
  });

  const totals = Array.from({ length: NO_TIME_SLOT + 1 }, (_, slot) =>
    sumOf(allCells, (cells) => cells[FIRST_SLOT + slot] ?? 0),
  );
  return {
    total: toMoney(sumOf(totals, (total) => total)),
    slots: totals.slice(0, HOURS_IN_DAY).map((total, hour) => ({ hour, total: toMoney(total) })),
    noTime: { total: toMoney(totals[NO_TIME_SLOT] ?? 0) },
    terminals,
  };
}
