import { eventXml, inventedKey, invoiceXml, type InventedEvent, type InventedInvoice } from '../src/demo/invoice-xml';
import { ALWAYS, CNPJS, type TestClient, type TestFile } from './client';

/** An authorized purchase of 100.00 by company `a`, unless `details` says otherwise. */
export function invoiceFile(number: number, details: Partial<InventedInvoice> = {}): TestFile {
  return { name: `invoice-${number}.xml`, bytes: invoiceXml({ number, recipient: { cnpj: CNPJS.a }, ...details }) };
}

/** A registered cancellation of `invoiceFile(number)`, unless `details` says otherwise. */
export function eventFile(number: number, details: Partial<InventedEvent> = {}): TestFile {
  return { name: `event-${number}.xml`, bytes: eventXml({ accessKey: inventedKey({ number }), ...details }) };
}

export function listInvoices(user: TestClient, query: Record<string, string | number> = {}) {
  return user.get('/invoices', { ...ALWAYS, ...query });
}

export async function openInvoice(user: TestClient, number: number) {
  const { items } = await listInvoices(user);
  return user.get(`/invoices/${items.find((item) => item.number === String(number)).id}`);
}
