import { CNPJS, createNetwork, csvFile } from './client';

/** A new network, with its default accounts by code and a way to type entries into it. */
export async function createLedger(url: string) {
  const network = await createNetwork(url);
  const { items } = await network.admin.get('/accounts');
  const account: Record<string, string> = Object.fromEntries(items.map(({ code, id }: any) => [code, id]));
  const entry = (changes: any = {}) => ({
    companyId: network.a,
    accountId: account['4401'],
    date: '2026-03-10',
    description: 'Rent',
    amount: '100.00',
    direction: 'debit',
    ...changes,
  });
  return { ...network, account, entry };
}

/** Each row is `date,account,description,amount,direction`, of company A. */
export function ledgerFile(...rows: string[]) {
  return csvFile('cnpj,date,account,description,amount,direction', ...rows.map((row) => `${CNPJS.a},${row}`));
}
