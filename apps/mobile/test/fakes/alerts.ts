import { deviceEndpoints, notificationEndpoints, type InboxAlert, type LiveMessage } from '@ffm/models';
import { backend, refuse } from '../backend';
import { freshPhone, phone } from './phone';

/** Connects only when a test accepts it. */
export class FakeSocket {
  static all: FakeSocket[] = [];
  auth: any;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    FakeSocket.all.push(this);
  }

  send(text: string) {
    this.auth = JSON.parse(text);
  }

  close() {}

  accept() {
    this.onopen?.();
    this.emit({ type: 'ready', cursor: String(inbox.length) });
  }

  emit(message: LiveMessage) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  deliver(notification: InboxAlert) {
    this.emit({ type: 'notification', cursor: notification.cursor, notification });
  }
}

/** Oldest first. */
export const inbox: InboxAlert[] = [];

export function raiseAlert(fields: Partial<InboxAlert> = {}): InboxAlert {
  const cursor = String(inbox.length + 1);
  const alert: InboxAlert = {
    id: `alert-${cursor}`,
    type: 'delivery_cancelled',
    title: 'Delivery order cancelled',
    body: `Company A · iFood, order ${cursor}`,
    companyId: 'a',
    networkId: 'network',
    networkName: 'Test Network',
    subject: {
      screen: 'delivery',
      recordId: null,
      companyIds: ['a'],
      period: { from: '2026-12-05', to: '2026-12-05' },
    },
    undone: false,
    cursor,
    readAt: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  inbox.push(alert);
  return alert;
}

export function fakeAlerts() {
  Object.assign(phone, freshPhone());
  inbox.length = FakeSocket.all.length = 0;
  globalThis.WebSocket = FakeSocket as any;

  const unread = () => inbox.filter(({ readAt }) => readAt === null);
  const find = (id: string) => inbox.find((alert) => alert.id === id) ?? refuse('not_found');
  const markRead = (alerts: InboxAlert[]) => {
    for (const alert of alerts) alert.readAt = new Date().toISOString();
    return { unread: unread().length };
  };
  backend.on(deviceEndpoints.register, () => ({
    inboxToken: 'inbox-token',
    cursor: String(inbox.length),
    relayed: phone.pushToken !== null,
  }));
  backend.on(notificationEndpoints.list, () => ({
    items: [...inbox].reverse(),
    unread: unread().length,
    nextCursor: null,
  }));
  backend.on(notificationEndpoints.get, ({ params }) => find(params.id));
  backend.on(notificationEndpoints.markRead, ({ params }) => markRead([find(params.id)]));
  backend.on(notificationEndpoints.markAllRead, () => markRead(inbox));
  backend.on(notificationEndpoints.catchUp, ({ body }) => ({
    items: unread().filter(({ cursor }) => Number(cursor) > Number(body.after)),
    cursor: String(inbox.length),
    unread: unread().length,
  }));
}
