import {
  toCentavos,
  toMoney,
  type Baseline,
  type Dashboard,
  type LocalDate,
  type Money,
  type RankedCompany,
  type SalesChart,
  type TargetProgress,
} from '@ffm/models';
import { SMALLEST_CHANGE } from './format';

export const isZero = (amount: Money | null): boolean => toCentavos(amount ?? '0') === 0;

export function isEmpty({ total, tickets }: { total: Money; tickets: number }): boolean {
  return tickets === 0 && isZero(total);
}

/** Against a baseline with no sales every figure would read "new", which tells nothing. */
export function hasComparison({ comparable, previous }: Baseline): boolean {
  return comparable && !isEmpty(previous);
}

const FEWEST_HOURS = 8;

/** The chart's points, less the hours at either end in which neither day sold. */
export function openPoints({ grain, points }: SalesChart): SalesChart['points'] {
  const sold = points.map(({ total, baselineTotal }) => !isZero(total) || !isZero(baselineTotal));
  if (!sold.includes(true)) return [];
  if (grain !== 'hour') return points;
  const start = Math.min(sold.indexOf(true), Math.max(points.length - FEWEST_HOURS, 0));
  return points.slice(start, Math.max(sold.lastIndexOf(true) + 1, start + FEWEST_HOURS));
}

export type Mover = RankedCompany & { change: number };

const MOVERS_SHOWN = 3;

export function moversOf(ranking: RankedCompany[]): { rises: Mover[]; falls: Mover[] } {
  const steepest = (sign: 1 | -1): Mover[] =>
    ranking
      .filter((company): company is Mover => sign * (company.change ?? 0) >= SMALLEST_CHANGE)
      .sort((a, b) => sign * (b.change - a.change))
      .slice(0, MOVERS_SHOWN);
  return { rises: steepest(1), falls: steepest(-1) };
}

export interface TargetGroup extends Omit<TargetProgress, 'companyId' | 'name'> {
  reached: number;
  /** Furthest along first. */
  targets: TargetProgress[];
}

/** The daily targets added up, then the monthly ones. */
export function groupTargets(all: TargetProgress[]): TargetGroup[] {
  return (['day', 'month'] as const).flatMap((span) => {
    const targets = all.filter((target) => target.span === span).sort((a, b) => b.progress - a.progress);
    if (!targets[0]) return [];
    const sum = (field: 'total' | 'amount'): number =>
      targets.reduce((centavos, target) => centavos + toCentavos(target[field]), 0);
    return {
      span,
      from: targets[0].from,
      to: targets[0].to,
      total: toMoney(sum('total')),
      amount: toMoney(sum('amount')),
      progress: sum('total') / sum('amount'),
      reached: targets.filter(({ progress }) => progress >= 1).length,
      targets,
    };
  });
}

/** For a period in which every unit is silent. */
export function lastDayWithSales({ silent }: Dashboard['units']): LocalDate | undefined {
  return silent
    .flatMap(({ lastSale }) => lastSale?.date ?? [])
    .sort()
    .pop();
}
