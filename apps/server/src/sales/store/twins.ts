import { groupBy } from '@ffm/models';

function secondsOf(secondOfDay: number | null): number {
  return (secondOfDay ?? 0) % 60;
}

/**
 * The known sales with no id that are alike to the minute, for one file's rows to match once each.
 * A spreadsheet drops the seconds when it saves a file again, so a time on the minute matches any second of it.
 */
export class Twins<Sale extends { second: number | null }> {
  private readonly bySeconds: Map<number, Sale[]>;

  constructor(sales: Sale[]) {
    this.bySeconds = groupBy(sales.toReversed(), ({ second }) => secondsOf(second));
  }

  take(secondOfDay: number | null): Sale | undefined {
    const seconds = secondsOf(secondOfDay);
    for (const candidate of [seconds, ...(seconds === 0 ? this.bySeconds.keys() : [0])]) {
      const sale = this.bySeconds.get(candidate)?.pop();
      if (sale) return sale;
    }
    return undefined;
  }
}
