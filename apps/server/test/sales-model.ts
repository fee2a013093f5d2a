import { addDays } from '@ffm/models';

export interface ModelSale {
  company: 'a' | 'b';
  date: string;
  hour: number | null;
  pos: string | null;
  id: number | null;
  segment: string | null;
  method: string;
  sku: string | null;
  total: number;
  cancelled: boolean;
}

interface ModelRecord {
  identity: string;
  /** As it was first mentioned. */
  sale: ModelSale;
  versions: { supplier: string; source: string; sale: ModelSale }[];
  cancelledBy: { supplier: string; total: number }[];
}

export function identityOf(sale: ModelSale) {
  const { company, date, pos, id, total } = sale;
  return JSON.stringify(id === null ? sale : [company, date, pos, id, total < 0]);
}

/** The rules of docs/sales.md over a plain list, with no rollups. */
export class SalesModel {
  private records: ModelRecord[] = [];

  counted() {
    return this.records.flatMap(({ versions, cancelledBy }) => (cancelledBy.length > 0 ? [] : versions.slice(0, 1)));
  }

  /** Answers how many sales it added, or null if it changed nothing and was refused. */
  importFile(batch: string, source: string, sales: ModelSale[], keepDuplicates: boolean) {
    const before = structuredClone(this.records);
    const countedBefore = this.counted().length;
    const cancellations = sales.filter((sale) => sale.cancelled && sale.id !== null);
    const early = cancellations.filter((sale) => !this.records.some(({ identity }) => identity === identityOf(sale)));
    for (const sale of cancellations) this.recordOf(sale).cancelledBy.push({ supplier: batch, total: sale.total });
    this.cancelRefunds(sales);
    const cancelled = countedBefore - this.counted().length;

    const matched = new Set<ModelRecord>();
    let added = 0;
    for (const sale of sales.filter(({ cancelled }) => !cancelled)) {
      const version = { supplier: batch, source, sale };
      const match = this.records.find((record) => record.identity === identityOf(sale) && !matched.has(record));
      const isCovered = this.counted().some(
        (other) => other.source !== source && other.sale.company === sale.company && other.sale.date === sale.date,
      );
      if (match && !(keepDuplicates && sale.id === null)) {
        matched.add(match);
        if ((match.versions[0]?.sale.total ?? sale.total) === sale.total) match.versions.push(version);
      } else if (keepDuplicates || !isCovered) {
        const record = { identity: identityOf(sale), sale, versions: [version], cancelledBy: [] };
        this.records.push(record);
        matched.add(record);
        added++;
      }
    }
    if (added + cancelled + early.length > 0) return added;
    this.records = before;
    return null;
  }

  feed(sales: ModelSale[]) {
    const lacksFeed = (claims) => claims.every(({ supplier }) => supplier !== 'feed');
    for (const sale of sales.filter(({ cancelled }) => cancelled)) {
      const { cancelledBy } = this.recordOf(sale);
      if (lacksFeed(cancelledBy)) cancelledBy.push({ supplier: 'feed', total: sale.total });
    }
    this.cancelRefunds(sales);
    for (const sale of sales.filter(({ cancelled }) => !cancelled)) {
      const { versions } = this.recordOf(sale);
      if (lacksFeed(versions)) versions.push({ supplier: 'feed', source: 'feed', sale });
    }
  }

  undo(batch: string) {
    for (const record of this.records) {
      record.versions = record.versions.filter(({ supplier }) => supplier !== batch);
      record.cancelledBy = record.cancelledBy.filter(({ supplier }) => supplier !== batch);
    }
    this.records = this.records.filter(({ versions, cancelledBy }) => versions.length + cancelledBy.length > 0);
  }

  /** The history's refunds are all smaller than its sales. */
  private cancelRefunds(sales: ModelSale[]) {
    const isBehind = (sale, refund) =>
      sale.total >= 0 &&
      sale.id !== null &&
      ['company', 'pos', 'id'].every((field) => sale[field] === refund[field]) &&
      sale.date <= refund.date &&
      refund.date <= addDays(sale.date, 90);
    const stored = this.records.flatMap(({ versions }) => versions.slice(0, 1).map(({ sale }) => sale));
    const refunds = [
      ...sales.filter(({ cancelled }) => !cancelled),
      ...stored.filter((refund) => sales.some((sale) => sale.cancelled && isBehind(sale, refund))),
    ].filter(({ total }) => total < 0);
    const mentions = [
      ...sales,
      ...this.records.flatMap(({ sale, versions, cancelledBy }) => [
        ...versions.map((version) => version.sale),
        ...cancelledBy.map(({ total }) => ({ ...sale, total, cancelled: true })),
      ]),
    ];
    for (const refund of refunds) {
      const behind = mentions.filter((sale) => isBehind(sale, refund)).sort((a, b) => b.total - a.total);
      const dates = [...new Set(behind.map(({ date }) => date))].sort().reverse();
      const [latest, earlier] = dates.map((date) => behind.find((sale) => sale.date === date));
      const isLate =
        dates.length === 2 &&
        latest.total === earlier.total &&
        behind.every(({ date, cancelled }) => cancelled || date !== latest.date);
      const own = isLate ? earlier : (!earlier || latest.date === refund.date) && latest;
      const cancelledBy = (own && this.records.find(({ identity }) => identity === identityOf(own))?.cancelledBy) || [];
      if (cancelledBy.length > 0)
        this.recordOf(refund).cancelledBy.push(
          ...cancelledBy.map(({ supplier }) => ({ supplier, total: refund.total })),
        );
    }
  }

  private recordOf(sale: ModelSale) {
    const identity = identityOf(sale);
    if (!this.records.some((record) => record.identity === identity))
      this.records.push({ identity, sale, versions: [], cancelledBy: [] });
    return this.records.find((record) => record.identity === identity);
  }
}
