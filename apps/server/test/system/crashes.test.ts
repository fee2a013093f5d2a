import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from '@ffm/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createNetwork } from '../client';
import { engines, install, salesOn, totalOf } from './installation';

const KILLS = Number(process.env.KILLS ?? 4);
const [FILE_ROWS, FEED_SALES] = [1500, 50];

const fedSales = (date) =>
  Array.from({ length: FEED_SALES }, (_, index) => ({
    externalId: String(index),
    occurredAt: `${date}T15:00:00Z`,
    payments: [{ paymentMethod: 'cash', amount: '1.00' }],
  }));

test.each(engines)(
  `${KILLS} kills on %s lose nothing acknowledged and leave nothing half done`,
  async (engine) => {
    const installation = await install(engine);
    let server = await installation.serve();
    const { admin, b } = await createNetwork(server.url);
    const till = await admin.addTill(b);

    // Every write has a day of its own. While it is in flight, that day may hold either total.
    const allowed = new Map<string, number[]>();
    const batchOf = new Map<string, string>();
    let day = '2001-01-01';
    let checked = 0;
    const nextDay = () => (day = addDays(day, 1));
    async function change(date, before, after, write) {
      allowed.set(date, [before, after]);
      await write();
      allowed.set(date, [after]);
    }
    async function importAndUndo() {
      for (let round = 0; ; round++) {
        const date = nextDay();
        const { id } = await admin.preview('sales', salesOn(date, FILE_ROWS));
        batchOf.set(date, id);
        await change(date, 0, FILE_ROWS, () => admin.post(`/imports/${id}/commit`));
        if (round % 2 === 0) await change(date, FILE_ROWS, 0, () => admin.post(`/imports/${id}/undo`));
      }
    }
    async function feed() {
      for (;;) {
        const date = nextDay();
        await change(date, 0, FEED_SALES, () => till.post('/feed/sales', { sales: fedSales(date) }));
        await sleep(25);
      }
    }

    let settled = 0;
    for (const pause of fc.sample(fc.noBias(fc.integer({ min: 0, max: 900 })), { seed: 7, numRuns: KILLS })) {
      // Starts the threads, so that the kill lands among writes.
      await admin.importFiles('sales', salesOn(nextDay(), 1));
      settled += 1;
      const work = Promise.allSettled([importAndUndo(), feed()]);
      await sleep(pause);
      await server.stop('SIGKILL');
      for (const ended of await work) expect(ended).toMatchObject({ reason: expect.any(TypeError) });

      server = await installation.serve({ PORT: server.port });
      // A commit that PostgreSQL had already received ends before this write gets the network's lock.
      await admin.preview('sales', salesOn(nextDay(), 1));
      for (const [date, totals] of allowed) {
        const total = Number(await totalOf(admin, date));
        expect(totals, date).toContain(total);
        if (batchOf.has(date))
          expect((await admin.get(`/imports/${batchOf.get(date)}`)).status === 'committed').toBe(total > 0);
        settled += total;
        checked += 1;
      }
      allowed.clear();
      expect(Number((await admin.get('/bi/period', { from: '2001-01-01', to: '2010-12-31' })).total)).toBe(settled);
    }
    expect(checked).toBeGreaterThan(KILLS);
    expect(await installation.ffm('verify')).toMatchObject({ code: 0 });
  },
  300_000 + KILLS * 20_000,
);
