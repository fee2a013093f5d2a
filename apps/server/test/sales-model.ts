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
  versions: { supplier: string; source: string; sale: ModelSale }[];
  cancelledBy: string[];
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
    for (const sale of sales) if (sale.cancelled && sale.id !== null) this.recordOf(sale).cancelledBy.push(batch);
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
        const record = { identity: identityOf(sale), versions: [version], cancelledBy: [] };
        this.records.push(record);
        matched.add(record);
        added++;
      }
    }
    if (added + cancelled > 0) return added;
    this.records = before;
    return null;
  }

  feed(sales: ModelSale[]) {
    for (const sale of sales) {
      const { versions, cancelledBy } = this.recordOf(sale);
      if (sale.cancelled) cancelledBy.push('feed');
      else versions.push({ supplier: 'feed', source: 'feed', sale });
    }
  }

  undo(batch: string) {
    for (const record of this.records) {
      record.versions = record.versions.filter(({ supplier }) => supplier !== batch);
      record.cancelledBy = record.cancelledBy.filter((supplier) => supplier !== batch);
    }
    this.records = this.records.filter(({ versions, cancelledBy }) => versions.length + cancelledBy.length > 0);
  }

  private recordOf(sale: ModelSale) {
    const identity = identityOf(sale);
    if (!this.records.some((record) => record.identity === identity))
      this.records.push({ identity, versions: [], cancelledBy: [] });
    return this.records.find((record) => record.identity === identity);
  }
}
