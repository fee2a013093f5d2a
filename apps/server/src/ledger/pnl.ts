import { ledgerGroupSchema, toMoney, type Centavos, type LedgerAccount, type Pnl, type PnlCategory } from '@ffm/models';
import type { Db } from '../database/schema';
import type { Filter } from '../http/scope';
import { DailySales } from '../sales/rollups/daily-sales';
import { readChart } from './chart';
import { readAccountTotals } from './totals';

type Line = LedgerAccount & { net: Centavos };

function totalOf(lines: Line[]): string {
  return toMoney(lines.reduce((sum, line) => sum + line.net, 0));
}

function categoriesOf(lines: Line[]): PnlCategory[] {
  return [...new Set(lines.map((line) => line.level2))].map((name) => {
    const members = lines.filter((line) => line.level2 === name);
    const accounts = members.map(({ id, code, name, sign, net }) => ({
      accountId: id,
      code,
      name,
      sign,
      total: toMoney(net),
    }));
    return { name, total: totalOf(members), accounts };
  });
}

export async function readPnl(db: Db, filter: Filter): Promise<Pnl> {
  const chart = await readChart(db, filter);
  const totals = await readAccountTotals(db, filter);
  const nets = new Map(totals.map(({ accountId, credit, debit }) => [accountId, credit.amount - debit.amount]));
  const lines = chart.flatMap((account) => {
    const net = nets.get(account.id);
    return net === undefined ? [] : [{ ...account, net }];
  });
  const groups = ledgerGroupSchema.options.map((level1) => {
    const members = lines.filter((line) => line.level1 === level1);
    return { level1, total: totalOf(members), categories: categoriesOf(members) };
  });
  const sales = await DailySales.load(db, filter.companyIds, [filter]);
  return { result: totalOf(lines), recordedSales: toMoney(sales.sum(filter).total), groups };
}
