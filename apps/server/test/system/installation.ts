import { onTestFinished } from 'vitest';
import { ALWAYS, CNPJS, csvFile, type TestClient } from '../client';
import { runFfm, serveBuilt } from '../process';
import { createStorage } from '../storage';

export const engines = ['sqlite', 'postgres'];

/** An empty installation and the built command on it, all removed when the calling test ends. */
export async function install(engine: string, postgresUrl = process.env.TEST_DATABASE_URL) {
  const { env, remove } = await createStorage(engine === 'postgres' ? postgresUrl : undefined);
  onTestFinished(remove);
  return {
    env,
    ffm: (...args: string[]) => runFfm(args, env),
    async serve(more: Record<string, string> = {}, options?: Parameters<typeof serveBuilt>[1]) {
      const server = await serveBuilt({ ...env, ...more }, options);
      onTestFinished(async () => void (await server.stop()));
      return server;
    },
  };
}

/** `count` sales of 1.00 for company `a`, each with an item, on one day. */
export function salesOn(date: string, count: number) {
  const row = (index: number) =>
    `${date},${10 + (index % 12)}:00,${CNPJS.a},${index + 1},S${index % 30},1,1.00,1.00,pix`;
  const header = 'date,time,cnpj,sale_id,sku,quantity,unit_price,total,payment_method';
  return csvFile([header, ...Array.from({ length: count }, (_, index) => row(index))].join('\n'));
}

export async function totalOf(user: TestClient, day?: string) {
  return (await user.get('/dashboard', day ? { from: day, to: day } : ALWAYS)).total;
}
