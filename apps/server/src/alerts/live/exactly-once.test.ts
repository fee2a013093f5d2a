import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cancelOrders, eventually, inboxOf, joinNetwork, Listener, numbers } from '../../../test/alerts';
import { createNetwork, type TestClient } from '../../../test/client';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

/** Reconnects from its last cursor, as the app does, and removes no duplicates. */
class Phone {
  readonly received: any[] = [];
  private listener?: Listener;
  private isOn = true;

  constructor(
    readonly user: TestClient,
    readonly companyIds: string[],
  ) {
    void this.stayConnected();
  }

  private async stayConnected() {
    while (this.isOn) {
      this.listener = await Listener.of(this.user, this.received.at(-1)?.cursor ?? '0').catch(() => undefined);
      await this.listener?.closed;
      this.received.push(...(this.listener?.alerts ?? []));
      this.listener = undefined;
      await sleep(15);
    }
  }

  get alerts() {
    return [...this.received, ...(this.listener?.alerts ?? [])];
  }

  disconnect() {
    this.listener?.socket.terminate();
  }

  turnOff() {
    this.isOn = false;
    this.disconnect();
  }
}

const step = fc.oneof(
  {
    weight: 24,
    arbitrary: fc.record({ kind: fc.constant('cancel'), index: fc.nat(3), orders: fc.integer({ min: 1, max: 6 }) }),
  },
  { weight: 10, arbitrary: fc.record({ kind: fc.constant('disconnect'), index: fc.nat(3) }) },
  { weight: 12, arbitrary: fc.record({ kind: fc.constant('pause'), ms: fc.nat(40) }) },
  { weight: 1, arbitrary: fc.constant({ kind: 'restart' }) },
);

test.each([11, 12, 13])(
  'every alert arrives once and in order through disconnects and restarts (seed %i)',
  async (seed) => {
    // Two networks with readers in common, since their writes run at once on PostgreSQL.
    const [one, two] = [await createNetwork(server.url), await createNetwork(server.url)];
    const manager = await one.admin.addMember('manager', [one.a]);
    await joinNetwork(manager, two.admin, [two.b]);
    await joinNetwork(one.admin, two.admin);
    const companies = [one.a, one.b, two.a, two.b];
    const tills = await Promise.all(companies.map((id, index) => (index < 2 ? one : two).admin.addTill(id)));
    const phones = [
      new Phone(one.admin, companies),
      new Phone(one.admin, companies),
      new Phone(two.admin, [two.a, two.b]),
      new Phone(manager, [one.a, two.b]),
    ];

    const cancelled: { companyId: string; id: number }[] = [];
    const posts = [];
    const steps: any[] = fc.sample(step, { seed, numRuns: 300, unbiased: true });
    expect(steps).toContainEqual({ kind: 'restart' });
    for (const { kind, index, orders, ms } of steps) {
      if (kind === 'disconnect') phones[index].disconnect();
      if (kind === 'pause') await sleep(ms);
      if (kind === 'restart') await server.stop().then(() => server.start());
      if (kind === 'cancel') {
        const ids = numbers(orders).map((offset) => cancelled.length + offset);
        cancelled.push(...ids.map((id) => ({ companyId: companies[index], id })));
        // A till resends until it is answered.
        posts.push(eventually(() => cancelOrders(tills[index], ...ids)));
      }
    }
    await Promise.all(posts);

    for (const phone of phones) {
      const expected = cancelled.filter(({ companyId }) => phone.companyIds.includes(companyId)).map(({ id }) => id);
      await eventually(() => expect(phone.alerts.length).toBeGreaterThanOrEqual(expected.length));
      expect(phone.alerts.map(({ body }) => Number(/pedido (\d+)/.exec(body)[1])).sort((x, y) => x - y)).toEqual(
        expected,
      );
      expect(phone.alerts).toEqual((await inboxOf(phone.user)).reverse());
      phone.turnOff();
    }
  },
);
