import { beforeAll, expect, test } from 'vitest';
import { createHiddenCompany, type HiddenCompany } from '../../test/access';
import { cancelOrders, eventually, feedSale, Listener } from '../../test/alerts';
import { CNPJS, TestClient } from '../../test/client';
import { invoiceFile } from '../../test/invoices';
import { row, salesFile } from '../../test/sales';
import { useTestServer } from '../../test/server';

const [BAD_MESSAGE, NO_ACCESS] = [4400, 4401];

const server = useTestServer();
let world: HiddenCompany;

beforeAll(async () => {
  world = await createHiddenCompany(server.url);
});

const naming = ({ token }: TestClient) =>
  Object.assign(new TestClient(server.url, token), { networkId: world.owner.networkId });

test.each<[string, () => TestClient, number]>([
  ['no token', () => new TestClient(server.url), BAD_MESSAGE],
  ['a made-up token', () => new TestClient(server.url, 'made-up'), NO_ACCESS],
  ['a feed key', () => world.till, NO_ACCESS],
  ['an inbox token', () => world.inbox, NO_ACCESS],
  ['a refresh token', () => new TestClient(server.url, world.owner.refreshToken), NO_ACCESS],
  ["another network's admin", () => world.outsider.admin, NO_ACCESS],
])('the socket tells nothing to %s', async (_, caller, code) => {
  const listener = await Listener.of(naming(caller()), '0');
  expect([await listener.closed, listener.messages]).toEqual([code, []]);
});

test('neither its backlog nor its live messages tell of a company outside the scope', async () => {
  const { owner, hidden, hiddenTill, till, insiders, outsider } = world;
  const [ofOwner, ...ofOthers] = await Promise.all(
    [owner, insiders.controller, insiders.manager, outsider.admin].map((user) => Listener.of(user, '0')),
  );
  await cancelOrders(hiddenTill, 2);
  await feedSale(hiddenTill, '2', '9000.00');
  await owner.importFiles('invoice', invoiceFile(2, { recipient: { cnpj: CNPJS.c } }));
  await owner.importFiles('sales', salesFile(row({ date: '2025-04-01', cnpj: CNPJS.c }), row({ date: '2025-04-01' })));
  await owner.post('/transactions', insiders.entry({ companyId: hidden }));
  await owner.patch(`/companies/${hidden}`, { segment: 'Grill' });

  // Messages keep their order, so whoever has heard this last order has heard all that it would.
  await cancelOrders(till, 'last');
  await cancelOrders(await outsider.admin.addTill(outsider.entry().companyId), 'last');
  for (const listener of [ofOwner, ...ofOthers]) {
    await eventually(() => {
      expect(
        listener.alerts.filter(({ type, companyId }) => type === 'delivery_cancelled' && companyId !== hidden),
      ).toHaveLength(1);
      expect(
        listener.changes.filter(
          ({ topics, companyIds }) => topics.includes('delivery') && companyIds.some((id) => id !== hidden),
        ),
      ).not.toEqual([]);
    });
  }

  const secretsIn = (messages: unknown) => world.secrets.filter((secret) => JSON.stringify(messages).includes(secret));
  expect(secretsIn(ofOwner.alerts)).toContain(hidden);
  expect(secretsIn(ofOwner.changes)).toContain(hidden);
  expect(ofOthers.map(({ messages }) => secretsIn(messages))).toEqual([[], [], []]);
  expect(JSON.stringify(ofOthers[2].messages)).not.toContain(insiders.entry().companyId);
});
