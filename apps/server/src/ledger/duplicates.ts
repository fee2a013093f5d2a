import { foldText } from '@ffm/models';
import type { Db } from '../database/schema';
import type { CompanyScope } from '../http/scope';
import type { EntryRow } from './totals';

/** A file's row with its account found. */
export type FileEntry = Omit<EntryRow, 'network_id' | 'created_at' | 'id' | 'batch_id' | 'source'> & { source: string };

export interface Comparison {
  fresh: FileEntry[];
  /** `storedId` names the imported entry that it repeats, unless that is a manual one or of this same upload. */
  duplicates: (FileEntry & { storedId: string | null })[];
  /** Match nothing, but a file with other headers already gave that company's account entries on that day. */
  heldBack: FileEntry[];
}

type Known = FileEntry | EntryRow;

function dayKeyOf(entry: Known): string {
  return `${entry.company_id} ${entry.date} ${entry.account_id}`;
}

function identityOf(entry: Known): string {
  return `${dayKeyOf(entry)} ${entry.direction} ${entry.amount} ${foldText(entry.description)}`;
}

/**
 * Entries have no number of their own, so the nth identical row of a file matches the nth identical stored entry.
 * Each file is also compared with those before it in the upload.
 */
export async function compareWithStored(db: Db, scope: CompanyScope, files: FileEntry[][]): Promise<Comparison> {
  const twins = new Map<string, (string | null)[]>();
  const sourcesOfDay = new Map<string, Set<string>>();
  function remember(entry: Known, storedId: string | null): void {
    const [identity, day] = [identityOf(entry), dayKeyOf(entry)];
    if (!twins.get(identity)?.push(storedId)) twins.set(identity, [storedId]);
    if (entry.source !== null) sourcesOfDay.set(day, (sourcesOfDay.get(day) ?? new Set<string>()).add(entry.source));
  }

  const incoming = files.flat();
  const stored = await db
    .selectFrom('ledger_entries')
    .selectAll()
    .where('network_id', '=', scope.networkId)
    .where('date', 'in', [...new Set(incoming.map((entry) => entry.date))])
    .where('company_id', 'in', [...new Set(incoming.map((entry) => entry.company_id))])
    .orderBy('date')
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  for (const entry of stored) remember(entry, entry.batch_id === null ? null : entry.id);

  const comparison: Comparison = { fresh: [], duplicates: [], heldBack: [] };
  for (const file of files) {
    const seen = new Map<string, number>();
    const firstFresh = comparison.fresh.length;
    for (const entry of file) {
      const identity = identityOf(entry);
      const ordinal = seen.get(identity) ?? 0;
      seen.set(identity, ordinal + 1);
      const storedId = twins.get(identity)?.[ordinal];
      const sources = [...(sourcesOfDay.get(dayKeyOf(entry)) ?? [])];
      if (storedId !== undefined) comparison.duplicates.push({ ...entry, storedId });
      else if (sources.some((source) => source !== entry.source)) comparison.heldBack.push(entry);
      else comparison.fresh.push(entry);
    }
    for (const entry of comparison.fresh.slice(firstFresh)) remember(entry, null);
  }
  return comparison;
}
