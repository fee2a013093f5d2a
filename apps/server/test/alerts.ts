import { once } from 'node:events';
import { vi } from 'vitest';
import WebSocket from 'ws';
import { invoiceXml, type InventedInvoice } from '../src/demo/invoice-xml';
import { PASSWORD, TestClient } from './client';

export const eventually = <Result>(probe: () => Result) => vi.waitFor(probe, { timeout: 30_000, interval: 10 });

/** A live socket that keeps what it hears. */
export class Listener {
  readonly messages: any[] = [];
  readonly socket: WebSocket;
  /** The close code. */
  readonly closed: Promise<number>;

  constructor(url: string) {
    this.socket = new WebSocket(`${url.replace('http', 'ws')}/api/live`);
    this.socket.on('message', (text) => this.messages.push(JSON.parse(String(text))));
    this.socket.on('error', () => {});
    this.closed = new Promise((resolve) => this.socket.once('close', resolve));
  }

  /** Answers once the server has accepted or closed the socket. */
  static async of({ url, token, networkId }: TestClient, after?: string) {
    const listener = await Listener.opened(url);
    listener.socket.send(JSON.stringify({ type: 'auth', accessToken: token, networkId, after }));
    await Promise.race([once(listener.socket, 'message'), listener.closed]);
    return listener;
  }

  static async opened(url: string) {
    const listener = new Listener(url);
    await once(listener.socket, 'open');
    return listener;
  }

  get alerts() {
    return this.messages.flatMap((message) => message.notification ?? []);
  }

  get changes() {
    return this.messages.filter((message) => message.type === 'changed');
  }
}

/** The same user, on another device. */
export async function signInAgain({ url, email, networkId }: TestClient) {
  const { accessToken, refreshToken } = await new TestClient(url).post('/auth/login', { email, password: PASSWORD });
  return Object.assign(new TestClient(url, accessToken), { email, networkId, refreshToken });
}

export async function joinNetwork(user: TestClient, admin: TestClient, companyIds: string[] = []) {
  const { id, inviteToken } = await admin.post('/members', { email: user.email, role: 'manager', companyIds });
  await user.post('/invites/accept', { token: inviteToken });
  return id;
}

export function cancelOrders(till: TestClient, ...externalIds: (string | number)[]) {
  const order = { platform: 'iFood', placedAt: '2026-12-05T15:00:00Z', value: '55.90', status: 'cancelled' };
  return till.post('/feed/delivery-orders', {
    orders: externalIds.map((id) => ({ ...order, externalId: String(id) })),
  });
}

export function feedSale(till: TestClient, externalId: string, amount: string, occurredAt = new Date().toISOString()) {
  return till.post('/feed/sales', {
    sales: [{ externalId, occurredAt, payments: [{ paymentMethod: 'pix', amount }] }],
  });
}

export function invoiceFile(invoice: InventedInvoice) {
  return { name: `${invoice.number}.xml`, bytes: invoiceXml(invoice) };
}

/** Newest first. */
export async function inboxOf(user: TestClient, type?: string): Promise<any[]> {
  const items = [];
  for (let query: any = { limit: 200 }; query;) {
    const page = await user.get('/notifications', query);
    items.push(...page.items);
    query = page.nextCursor && { ...query, cursor: page.nextCursor };
  }
  return items.filter((item) => !type || item.type === type);
}

/** An alert's body with plain spaces, where Intl writes no-break ones. */
export const bodyOf = (alert: any) => alert.body.replaceAll('\u00a0', ' ');

export const numbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
