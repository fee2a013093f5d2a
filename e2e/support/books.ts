import { invoiceXml } from '../../apps/server/src/demo/invoice-xml';
import { csvOf, day, type Account } from './account';

interface Company {
  id: string;
  cnpj: string;
}

/** Rows take the template's headers. Left out, an entry is a credit of today. */
export function importLedger(owner: Account, rows: Record<string, string>[]) {
  return owner.importFile(
    'ledger',
    'ledger.csv',
    csvOf(rows.map((row) => ({ date: day(), direction: 'credit', ...row }))),
  );
}

/** Gives a company one record of every kind today, each of this amount and carrying this name. */
export async function fillCompany(owner: Account, { id, cnpj }: Company, name: string, amount: string) {
  await owner.api('PUT', '/targets', { companyId: id, span: 'day', amount });
  const item = { sku: name, product: `${name} burger`, quantity: 1, unit_price: amount };
  await owner.importSales([
    { cnpj, time: '00:00', total: amount, pos: `${name} till`, segment: `${name} meals`, ...item },
  ]);
  await importLedger(owner, [{ cnpj, account: '1101', description: `${name} takings`, amount }]);

  const invoice = invoiceXml({
    number: parseInt(amount),
    issuedAt: `${day()}T00:00:00-03:00`,
    issuer: { cnpj: '11222333000181', name: `${name} supplier` },
    recipient: { cnpj, name },
    items: [{ code: '1', description: 'Buns', quantity: '1', unitPrice: amount }],
  });
  await owner.importFile('invoice', `${name}.xml`, invoice);

  const { key } = await owner.api('POST', '/feed-keys', { companyId: id, label: name });
  const order = { platform: `${name} Eats`, placedAt: `${day()}T00:00:00`, value: amount };
  const orders = ['delivered', 'cancelled'].map((status) => ({ ...order, externalId: status, status }));
  await owner.api('POST', '/feed/delivery-orders', { orders }, key);
}
