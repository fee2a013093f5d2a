import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@ffm/models';
import { z } from 'zod';
import { cancelOrders, inboxOf } from './alerts';
import { ALWAYS, CNPJS, TestClient } from './client';
import { invoiceFile, listInvoices } from './invoices';
import { createLedger } from './ledger';
import { fedSale, row, salesFile } from './sales';

const HIDDEN = { name: 'Hidden Grill', amount: '7391.53', sku: 'HIDDEN-SKU' };

/** A network whose third company holds one of everything, and callers who may not see that company. */
export async function createHiddenCompany(url: string) {
  const { admin: owner, a, addCompany, entry } = await createLedger(url);
  const hidden = await addCompany(HIDDEN.name, CNPJS.c, 'store');
  const controller = await owner.addMember('controller', [a]);
  const manager = await owner.addMember('manager', [a]);
  const member = await owner.addMember('manager', [hidden]);
  const other = await createLedger(url);

  const feedKey = await owner.post('/feed-keys', { companyId: hidden, label: HIDDEN.name });
  const till = new TestClient(url, feedKey.key);
  await cancelOrders(till, 1);
  await till.post('/feed/sales', { sales: [fedSale('1')] });
  const sale = row({
    cnpj: CNPJS.c,
    total: HIDDEN.amount,
    segment: HIDDEN.name,
    sku: HIDDEN.sku,
    product: HIDDEN.name,
    quantity: 1,
    unit_price: HIDDEN.amount,
  });
  const { id: batchId } = await owner.preview('sales', salesFile(sale, row()));
  await owner.post(`/imports/${batchId}/commit`, { keepDuplicates: true });
  await owner.importFiles('invoice', invoiceFile(1, { recipient: { cnpj: CNPJS.c } }));
  await owner.put('/targets', { companyId: hidden, span: 'day', amount: HIDDEN.amount });

  /** By the first part of the path that takes the id. */
  const ids: Record<string, string> = {
    companies: hidden,
    'feed-keys': feedKey.id,
    imports: batchId,
    invoices: (await listInvoices(owner)).items[0].id,
    members: member.memberId,
    notifications: (await inboxOf(owner, 'delivery_cancelled'))[0].id,
    products: (await owner.get('/products', ALWAYS)).items.find(({ sku }) => sku === HIDDEN.sku).productId,
    terminals: (await owner.post(`/companies/${hidden}/terminals`, { code: '9', label: HIDDEN.name })).id,
    transactions: (await owner.post('/transactions', entry({ companyId: hidden, amount: HIDDEN.amount }))).id,
  };
  const sharedIds: Record<string, string> = {
    accounts: entry().accountId,
  };
  const deviceOwner = await owner.addMember('manager', [a]);
  const { inboxToken } = await deviceOwner.put('/devices', { token: 'installation:1', platform: 'web' });
  return {
    owner,
    hidden,
    hiddenTill: till,
    ids,
    sharedIds,
    secrets: [...Object.values(ids), ...Object.values(HIDDEN), CNPJS.c],
    till: await owner.addTill(a),
    inbox: new TestClient(url, inboxToken),
    insiders: { controller, manager, entry },
    outsider: { admin: other.admin, entry: other.entry },
  };
}

export type HiddenCompany = Awaited<ReturnType<typeof createHiddenCompany>>;

/** A valid body for each call that needs more than `{}`. `entry` is a ledger entry of the company aimed at. */
function bodiesFor(entry: any): Record<string, unknown> {
  const { companyId } = entry;
  const access = { role: 'manager', companyIds: [companyId] };
  return {
    'PUT /devices': { token: 'installation:2', platform: 'web' },
    'POST /inbox/catch-up': { after: '0' },
    'POST /feed-keys': { companyId, label: 'Till' },
    'POST /notifications/scripted': { step: 0 },
    'PUT /targets': { companyId, span: 'day', amount: '1.00' },
    'POST /me/password': { currentPassword: 'not the password', newPassword: 'pitanga-harbour-83-kite' },
    'POST /me/deletion-request': { password: 'not the password' },
    'POST /companies': { legalName: 'New', cnpj: CNPJS.a, segment: 'Food', establishmentType: 'store' },
    'PATCH /companies/:id': { legalName: 'Renamed' },
    'POST /companies/:id/terminals': { code: '1', label: 'Till' },
    'PATCH /terminals/:id': { label: 'Renamed' },
    'POST /feed/delivery-orders': { orders: [] },
    'POST /feed/sales': { sales: [fedSale('1')] },
    'POST /accounts': { level1: 'costs', level2: 'Other', code: 'X1', name: 'Other', sign: '-' },
    'POST /transactions': entry,
    'PATCH /transactions/:id': entry,
    'POST /members': { ...access, email: `${randomUUID()}@example.com` },
    'PATCH /members/:id': access,
    'POST /invites/accept': { token: 'x'.repeat(43) },
    'POST /networks': { name: 'Another network' },
  };
}

export const nameOf = ({ method, path }: Endpoint) => `${method} ${path}`;
export const subjectOf = ({ path }: Endpoint) => path.split('/')[1];

function fieldsOf(schema?: z.ZodType) {
  return schema ? JSON.stringify(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })) : '';
}

export const takesCompany = (schema?: z.ZodType) => /"companyIds?":/.test(fieldsOf(schema));

/** A valid request that names the record `id` and the company of `entry`. Throws where a sample is missing. */
export function sampleOf(endpoint: Endpoint, id: string | undefined, entry: any, companyIds?: string) {
  const lacking = (what: string) => new Error(`${nameOf(endpoint)} needs a sample for its ${what}`);
  const path = endpoint.path.replace(':kind', 'sales').replace(':id', id ?? ':id');
  if (path.includes(':')) throw lacking('path');
  if (fieldsOf(endpoint.query).includes('"companyId":')) throw lacking('query');
  const query = endpoint.query && { ...ALWAYS, fromB: ALWAYS.from, toB: ALWAYS.to, ...(companyIds && { companyIds }) };
  const body = endpoint.body && (bodiesFor(entry)[nameOf(endpoint)] ?? {});
  const namesCompany = !takesCompany(endpoint.body) || JSON.stringify(body).includes(entry.companyId);
  if (endpoint.body && !(endpoint.body.safeParse(body).success && namesCompany)) throw lacking('body');
  return { path, query, body };
}
