import { randomUUID } from 'node:crypto';
import { completeCnpj } from '@ffm/models';

export const PASSWORD = 'jabuticaba-window-47-reef';
export const ALWAYS = { from: '2020-01-01', to: '2029-12-31' };

/** The CNPJs of the companies `a` and `b` of `createNetwork`, and a spare one. */
export const CNPJS = { a: '11222333000181', b: '12ABC34501DE35', c: completeCnpj('445556660001') };

export interface TestFile {
  name: string;
  bytes: Uint8Array | string;
}

export function csvFile(...lines: string[]): TestFile {
  return { name: 'rows.csv', bytes: lines.join('\n') };
}

/** One caller of a running server. `get`, `post` and the like answer the body, and throw unless the call succeeds. */
export class TestClient {
  email?: string;
  userId?: string;
  refreshToken?: string;
  networkId?: string;
  memberId?: string;

  constructor(
    public url: string,
    public token?: string,
  ) {}

  async send(method: string, path: string, { query, body, headers }: any = {}) {
    const asJson = body !== undefined && !(body instanceof FormData);
    const sent = new Headers(headers);
    if (asJson) sent.set('content-type', 'application/json');
    if (this.token) sent.set('authorization', `Bearer ${this.token}`);
    if (this.networkId) sent.set('x-network-id', this.networkId);
    const address = new URL(`/api${path}`, this.url);
    if (query) address.search = new URLSearchParams(query).toString();
    const response = await fetch(address, { method, headers: sent, body: asJson ? JSON.stringify(body) : body });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(String(bytes)) : undefined,
    };
  }

  async succeed(method: string, path: string, request?: any) {
    const { status, body, bytes } = await this.send(method, path, request);
    if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${bytes}`);
    return body;
  }

  /** The code with which a call is refused, or nothing if it succeeds. */
  async refusal(method: string, path: string, body?: any) {
    const answer = await this.send(method, path, { body });
    return answer.status >= 300 ? answer.body.code : undefined;
  }

  get = (path: string, query?: any) => this.succeed('GET', path, { query });
  post = (path: string, body: any = {}) => this.succeed('POST', path, { body });
  put = (path: string, body: any) => this.succeed('PUT', path, { body });
  patch = (path: string, body: any) => this.succeed('PATCH', path, { body });
  delete = (path: string, query?: any) => this.succeed('DELETE', path, { query });

  /** Answers the whole response, whatever its status. */
  upload(kind: string, files: TestFile | TestFile[], fields?: Record<string, string>) {
    return this.send('POST', '/imports/preview', { body: formOf(kind, files, fields) });
  }

  preview(kind: string, files: TestFile | TestFile[], fields?: Record<string, string>) {
    return this.post('/imports/preview', formOf(kind, files, fields));
  }

  /** Previews and commits, and answers the preview with the batch's final tally. */
  async importFiles(kind: string, files: TestFile | TestFile[], fields?: Record<string, string>) {
    const preview = await this.preview(kind, files, fields);
    return { ...preview, ...(await this.post(`/imports/${preview.id}/commit`)) };
  }

  /** A new user who has joined this admin's network. No companies means all of them. */
  async addMember(role: string, companyIds: string[] = []) {
    const member = await registerUser(this.url);
    const { id, inviteToken } = await this.post('/members', { email: member.email, role, companyIds });
    const { networkId } = await member.post('/invites/accept', { token: inviteToken });
    return Object.assign(member, { networkId, memberId: id });
  }

  /** A caller that holds a new feed key of the company. */
  async addTill(companyId: string) {
    return new TestClient(this.url, (await this.post('/feed-keys', { companyId, label: 'Till' })).key);
  }
}

function formOf(kind: string, files: TestFile | TestFile[], fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ kind, ...fields })) form.set(name, value);
  for (const { name, bytes } of [files].flat()) form.append('file', new Blob([bytes]), name);
  return form;
}

export async function registerUser(url: string) {
  const email = `${randomUUID()}@example.com`;
  const signedIn = await new TestClient(url).post('/auth/register', {
    email,
    password: PASSWORD,
    displayName: 'Tester',
  });
  const client = new TestClient(url, signedIn.accessToken);
  return Object.assign(client, { email, userId: signedIn.user.id, refreshToken: signedIn.refreshToken });
}

/** A new admin with a network in São Paulo time, and the ids of its store `a` and its drive-thru `b`. */
export async function createNetwork(url: string) {
  const admin = await registerUser(url);
  admin.networkId = (await admin.post('/networks', { name: 'Test network' })).id;
  const addCompany = async (legalName: string, cnpj: string, establishmentType: string): Promise<string> =>
    (await admin.post('/companies', { legalName, cnpj, segment: 'Food', establishmentType })).id;
  const a = await addCompany('Company A', CNPJS.a, 'store');
  const b = await addCompany('Company B', CNPJS.b, 'drive_thru');
  return { admin, a, b, addCompany };
}
