import type { Endpoint } from '@ffm/models';
import { beforeAll, describe, expect, test } from 'vitest';
import { createHiddenCompany, nameOf, sampleOf, subjectOf, takesCompany, type HiddenCompany } from '../../test/access';
import { ALWAYS, CNPJS, TestClient } from '../../test/client';
import { invoiceFile, listInvoices } from '../../test/invoices';
import { row, salesFile } from '../../test/sales';
import { useTestServer } from '../../test/server';
import { routes } from '../routes';

// Spelled out here, so that a slip in the product's own tables fails.
const PUBLIC = [
  'GET /auth/options',
  'GET /health',
  'POST /auth/forgot-password',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
  'POST /auth/register',
  'POST /auth/reset-password',
  'POST /invites/preview',
];
const manager = ['user', 'read', 'editTransactions'];
const controller = [...manager, 'import', 'editTargets'];
const GRANTED = { manager, controller, admin: [...controller, 'editCatalog', 'administer'] };
const TOKEN_ACCESS = ['feedKey', 'inboxToken'];
const LEAVE = 'POST /networks/leave';

const server = useTestServer();
const endpoints = routes.map(({ endpoint }) => endpoint);
const guarded = endpoints.filter(({ access }) => access !== 'public');
let world: HiddenCompany;
let ownersViewAtFirst: unknown;

const idFor = (endpoint: Endpoint) => world.ids[subjectOf(endpoint)] ?? world.sharedIds[subjectOf(endpoint)];
const hiddenSampleOf = (endpoint: Endpoint) =>
  sampleOf(endpoint, idFor(endpoint), world.insiders.entry({ companyId: world.hidden }), world.hidden);

function expectNoSecret(bytes: Buffer, label: string) {
  expect(
    world.secrets.filter((secret) => bytes.includes(secret)),
    label,
  ).toEqual([]);
}

/** Answers the code of the refusal, or "ok". */
async function attempt(caller: TestClient, endpoint: Endpoint, request = hiddenSampleOf(endpoint)) {
  const { status, body, bytes } = await caller.send(endpoint.method, request.path, request);
  expectNoSecret(bytes, JSON.stringify(request));
  expect(status).toBeLessThan(500);
  return status < 300 ? 'ok' : body.code;
}

/** Every reading of the hidden company by its owner. It also shows that the samples name real records. */
async function ownersView() {
  const readings = guarded.filter(
    ({ method, path, query }) => method === 'GET' && (path.includes(':id') || takesCompany(query)),
  );
  const lists = ['/feed-keys', '/members', '/targets'].map((path) => ({ path, query: undefined }));
  const view: Record<string, unknown> = {};
  for (const { path, query } of [...readings.map(hiddenSampleOf), ...lists]) {
    const answer = await world.owner.get(path, query);
    // The other company's till and members are in use meanwhile.
    view[path] = query || path.split('/')[2] ? answer : answer.items.filter(isHidden);
  }
  return view;
}

const isHidden = (item: unknown) => JSON.stringify(item).includes(world.hidden);

beforeAll(async () => {
  world = await createHiddenCompany(server.url);
  ownersViewAtFirst = await ownersView();
});

test('every route declares a known access, and only the listed ones are public', () => {
  const known = [...GRANTED.admin, ...TOKEN_ACCESS];
  expect(guarded.filter(({ access }) => !known.includes(access)).map(nameOf)).toEqual([]);
  const open = endpoints.filter(({ access }) => access === 'public');
  expect(open.map(nameOf).sort()).toEqual(PUBLIC);
});

describe.each(guarded.map((endpoint) => [nameOf(endpoint), endpoint] as const))('%s', (name, endpoint) => {
  const { access } = endpoint;

  test('takes only its own kind of token', async () => {
    expect(await attempt(new TestClient(server.url), endpoint)).toBe('unauthorized');
    expect(await attempt(new TestClient(server.url, 'made-up'), endpoint)).toBe('unauthorized');
    expect(await attempt(world.till, endpoint)).toBe(access === 'feedKey' ? 'ok' : 'unauthorized');
    expect(await attempt(world.inbox, endpoint)).toBe(access === 'inboxToken' ? 'ok' : 'unauthorized');
  });

  test.each(['manager', 'controller', 'admin'])('keeps the hidden company from the %s who lacks it', async (role) => {
    const { entry, ...members } = role === 'admin' ? world.outsider : world.insiders;
    const caller = name === LEAVE && role !== 'admin' ? await world.owner.addMember(role) : members[role];
    if (!GRANTED[role].includes(access)) {
      expect(await attempt(caller, endpoint)).toBe(TOKEN_ACCESS.includes(access) ? 'unauthorized' : 'forbidden');
      return;
    }

    const id = idFor(endpoint);
    const plain = await attempt(caller, endpoint, sampleOf(endpoint, id, entry()));
    const isForeign = endpoint.path.includes(':id') && (role === 'admin' || subjectOf(endpoint) in world.ids);
    if (isForeign) expect(plain).toBe('not_found');
    else if (endpoint.method === 'GET') expect(plain).toBe('ok');
    else expect(['unauthorized', 'forbidden']).not.toContain(plain);

    for (const asked of takesCompany(endpoint.query) ? [world.hidden, `${entry().companyId},${world.hidden}`] : []) {
      expect(await attempt(caller, endpoint, sampleOf(endpoint, id, entry(), asked))).toBe('company_forbidden');
    }
    if (takesCompany(endpoint.body)) {
      const aimed = sampleOf(endpoint, id, entry({ companyId: world.hidden }));
      expect(['not_found', 'company_forbidden']).toContain(await attempt(caller, endpoint, aimed));
    }
  });

  if (access === 'user' || TOKEN_ACCESS.includes(access)) return;
  test("refuses another network's admin who names this network", async () => {
    const caller = new TestClient(server.url, world.outsider.admin.token);
    caller.networkId = world.owner.networkId;
    expect(await attempt(caller, endpoint)).toBe('network_forbidden');
  });
});

describe.each(['controller', 'admin'])('the %s who lacks the hidden company', (role) => {
  const side = () => (role === 'admin' ? world.outsider : world.insiders);

  test('cannot move an entry into it, nor take over an entry of it', async () => {
    const { entry, [role]: caller } = side() as any;
    const { id } = await caller.post('/transactions', entry());
    expect(await caller.refusal('PATCH', `/transactions/${id}`, { companyId: world.hidden })).toBe('not_found');
    const { status } = await caller.send('POST', '/transactions', { body: entry({ id: world.ids.transactions }) });
    expect(status).toBeLessThan(500);
    expect((await world.owner.get(`/transactions/${world.ids.transactions}`)).companyId).toBe(world.hidden);
  });

  test('cannot find its invoice by searching', async () => {
    const [{ number, accessKey }] = (await listInvoices(world.owner)).items;
    for (const search of [number, accessKey]) {
      expect((await listInvoices(world.owner, { search })).items).toHaveLength(1);
      expect((await listInvoices(side()[role], { search })).items).toEqual([]);
    }
  });

  test('cannot import into it', async () => {
    const caller = side()[role];
    const chosen = await caller.upload('sales', salesFile(row({ cnpj: '' })), { companyId: world.hidden });
    expect(['not_found', 'company_forbidden']).toContain(chosen.body.code);
    const files = {
      sales: salesFile(row({ cnpj: CNPJS.c })),
      invoice: invoiceFile(2, { recipient: { cnpj: CNPJS.c } }),
    };
    for (const [kind, file] of Object.entries(files)) {
      const { body, bytes } = await caller.upload(kind, file);
      expect(body.rowsOk ?? 0).toBe(0);
      // The CNPJ came from the caller's own file.
      expectNoSecret(Buffer.from(String(bytes).replaceAll(CNPJS.c, '')), kind);
    }
  });
});

test("another network's admin cannot give the hidden company to a member", async () => {
  const { admin } = world.outsider;
  const { memberId } = await admin.addMember('manager');
  const refusal = await admin.refusal('PATCH', `/members/${memberId}`, { companyIds: [world.hidden] });
  expect(['not_found', 'company_forbidden']).toContain(refusal);
});

test('none of those calls changed the hidden company', async () => {
  expect((await world.owner.get('/dashboard', { ...ALWAYS, companyIds: world.hidden })).total).toBe('7401.53');
  expect(await ownersView()).toEqual(ownersViewAtFirst);
});

test('a product is read by a member with a list of companies once one of them has sold it', async () => {
  const { manager } = world.insiders;
  const path = `/products/${world.ids.products}`;
  const { sku } = await world.owner.get(path);
  const { id } = await world.owner.importFiles('sales', salesFile(row({ date: '2021-05-05', sku, quantity: 1 })));
  expect((await manager.get(path)).sku).toBe(sku);
  await world.owner.post(`/imports/${id}/undo`);
  expect(await manager.refusal('GET', path)).toBe('not_found');
});
