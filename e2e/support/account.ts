import { randomInt, randomUUID } from 'node:crypto';
import { addDays, completeCnpj } from '@ffm/models';

export const PASSWORD = 'correct horse battery';

export const newCnpj = () => completeCnpj(`${randomInt(10_000_000, 100_000_000)}0001`);

/** A date in the default network's zone, counted from today. */
export function day(offset = 0) {
  return addDays(new Date().toLocaleDateString('en-CA', { timeZone: 'America/Sao_Paulo' }), offset);
}

export function csvOf(rows: Record<string, string | number>[]) {
  const headers = [...new Set(rows.flatMap(Object.keys))];
  return [headers, ...rows.map((row) => headers.map((header) => row[header] ?? ''))]
    .map((cells) => cells.join(','))
    .join('\n');
}

/** A user who seeds data through the API. */
export class Account {
  readonly email = `user-${randomUUID().slice(0, 8)}@example.com`;
  accessToken = '';
  networkId = '';

  constructor(readonly url: string) {}

  static async register(url: string, displayName = 'Owner', locale = 'en') {
    const account = new Account(url);
    const body = { email: account.email, password: PASSWORD, displayName, locale };
    account.accessToken = (await account.api('POST', '/auth/register', body)).accessToken;
    return account;
  }

  /** Throws unless the server answers with success. */
  async api(method: string, path: string, body?: object, token = this.accessToken): Promise<any> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(this.networkId && { 'X-Network-Id': this.networkId }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  async createNetwork(name = 'Test Network') {
    this.networkId = (await this.api('POST', '/networks', { name })).id;
  }

  addCompany(legalName: string, fields: object = {}) {
    return this.api('POST', '/companies', {
      legalName,
      cnpj: newCnpj(),
      segment: 'Food',
      establishmentType: 'store',
      ...fields,
    });
  }

  async addMember(role: 'admin' | 'controller' | 'manager', companyIds: string[] = []) {
    const member = await Account.register(this.url, role[0].toUpperCase() + role.slice(1));
    const { inviteToken } = await this.api('POST', '/members', { email: member.email, role, companyIds });
    member.networkId = (await member.api('POST', '/invites/accept', { token: inviteToken })).networkId;
    return member;
  }

  /** Previews and commits a file, and answers the batch. */
  async importFile(kind: 'sales' | 'ledger' | 'invoice', name: string, content: string | Uint8Array) {
    const form = new FormData();
    form.set('kind', kind);
    form.set('file', new Blob([content]), name);
    const { id } = await this.api('POST', '/imports/preview', form);
    return this.api('POST', `/imports/${id}/commit`, {});
  }

  /** Rows take the template's headers. Left out, a sale is today's and paid by Pix. */
  importSales(rows: Record<string, string | number>[]) {
    return this.importFile(
      'sales',
      'sales.csv',
      csvOf(rows.map((row) => ({ date: day(), payment_method: 'pix', ...row }))),
    );
  }
}
