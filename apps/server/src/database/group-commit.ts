import { setImmediate as nextTurn } from 'node:timers/promises';

/** A group takes no further write once it has run this long, so that its first is answered soon. */
const GROUP_MS = 20;

type Outcome = { result: unknown } | { error: unknown };

interface GroupedTransactions<Tx> {
  transaction(work: (tx: Tx) => Promise<void>): Promise<void>;
  /** Takes back what `work` did if it fails. Throws only where the whole transaction is lost. */
  savepoint(work: () => Promise<unknown>): Promise<Outcome>;
}

interface Waiting<Tx> {
  work(tx: Tx): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Runs the writes that wait together in one transaction, since the flush to disk costs more than a small write.
 * Each still succeeds or fails alone, in its order, and none is answered before the commit.
 */
export function groupCommits<Tx>({
  transaction,
  savepoint,
}: GroupedTransactions<Tx>): <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result> {
  const queue: Waiting<Tx>[] = [];
  let isDraining = false;

  async function commitGroup(): Promise<void> {
    const answers: (() => void)[] = [];
    let taken = 1;
    try {
      await transaction(async (tx) => {
        const end = performance.now() + GROUP_MS;
        const isAlone = queue.length === 1;
        for (const [index, { work, resolve, reject }] of queue.entries()) {
          taken = index + 1;
          const outcome = isAlone ? { result: await work(tx) } : await savepoint(() => work(tx));
          answers.push(() => ('error' in outcome ? reject(outcome.error) : resolve(outcome.result)));
          if (isAlone || performance.now() > end) break;
        }
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of queue.slice(0, taken)) reject(error);
    }
    queue.splice(0, taken);
  }

  async function drain(): Promise<void> {
    isDraining = true;
    while (queue.length > 0) {
      // Lets in the writes that arrived during the last commit.
      await nextTurn();
      await commitGroup();
    }
    isDraining = false;
  }

  return <Result>(work: (tx: Tx) => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      queue.push({ work, resolve, reject });
      if (!isDraining) void drain();
    });
}
