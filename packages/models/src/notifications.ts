import { z } from 'zod';
import { endpoint } from './endpoint';
import { dateSchema, idParamsSchema, idSchema, instantSchema, listOf, pageQueryFields } from './fields';

export const alertTypeSchema = z.enum([
  'sales_target_reached',
  'invoice_received',
  'invoice_cancelled',
  'delivery_cancelled',
  'import_finished',
]);
export type AlertType = z.infer<typeof alertTypeSchema>;

/** A place in one user's inbox. Their alerts are numbered from 1 in the order that they were committed. */
export const inboxCursorSchema = z.string().regex(/^\d{1,15}$/, 'invalid_cursor');

/** What opens when an alert is tapped. */
export const alertSubjectSchema = z.object({
  screen: z.enum(['dashboard', 'invoice', 'invoices', 'delivery', 'transactions']),
  /** The invoice, when `screen` is one invoice. */
  recordId: idSchema.nullable(),
  companyIds: z.array(idSchema),
  period: z.object({ from: dateSchema, to: dateSchema }).nullable(),
});
export type AlertSubject = z.infer<typeof alertSubjectSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  type: alertTypeSchema,
  title: z.string(),
  body: z.string(),
  /** Null when the alert is about several companies. */
  companyId: idSchema.nullable(),
  networkId: idSchema,
  networkName: z.string(),
  subject: alertSubjectSchema,
  /** The import that raised it was undone. */
  undone: z.boolean(),
  cursor: inboxCursorSchema,
  readAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type InboxAlert = z.infer<typeof notificationSchema>;

const unreadSchema = z.object({ unread: z.number() });

export const inboxPageSchema = listOf(notificationSchema)
  .extend(unreadSchema.shape)
  .extend({ nextCursor: inboxCursorSchema.nullable() });
export type InboxPage = z.infer<typeof inboxPageSchema>;

export const alertPreferencesSchema = z.record(alertTypeSchema, z.boolean());
export type AlertPreferences = z.infer<typeof alertPreferencesSchema>;

const catchUpSchema = listOf(notificationSchema).extend(unreadSchema.shape).extend({ cursor: inboxCursorSchema });

/** How many alerts the demo's script holds. */
export const SCRIPTED_STEPS = 3;

export const notificationEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/notifications',
    summary: "List the caller's alerts from all of their networks, newest first",
    access: 'user',
    query: z.object({ ...pageQueryFields, cursor: inboxCursorSchema.optional() }),
    response: inboxPageSchema,
  }),
  get: endpoint({
    method: 'GET',
    path: '/notifications/:id',
    summary: 'Read one alert',
    access: 'user',
    params: idParamsSchema,
    response: notificationSchema,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one alert as read',
    access: 'user',
    params: idParamsSchema,
    response: unreadSchema,
  }),
  markAllRead: endpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark as read every alert up to a cursor, or all of them',
    access: 'user',
    body: z.object({ upTo: inboxCursorSchema.optional() }).nullish(),
    response: unreadSchema,
  }),
  preferences: endpoint({
    method: 'GET',
    path: '/notifications/preferences',
    summary: 'Read which types of alert the caller gets',
    access: 'user',
    response: alertPreferencesSchema,
  }),
  setPreferences: endpoint({
    method: 'PUT',
    path: '/notifications/preferences',
    summary: 'Turn types of alert on or off',
    access: 'user',
    body: z.partialRecord(alertTypeSchema, z.boolean()),
    response: alertPreferencesSchema,
  }),
  playScript: endpoint({
    method: 'POST',
    path: '/notifications/scripted',
    summary: "In the demo only: write one alert of its script to the caller's inbox",
    access: 'read',
    body: z.object({ step: z.int().min(0).lt(SCRIPTED_STEPS) }),
    response: listOf(notificationSchema),
  }),
  catchUp: endpoint({
    method: 'POST',
    path: '/inbox/catch-up',
    summary:
      'Fetch the newest unread alerts after a cursor that the relay has not sent to this device, and now will not',
    access: 'inboxToken',
    body: z.object({ after: inboxCursorSchema }),
    response: catchUpSchema,
  }),
};
