export const alerts = {
  today: 'Today',
  yesterday: 'Yesterday',
  unread_one: '{{count}} unread',
  unread_other: '{{count}} unread',
  markRead: 'Mark as read: {{title}}',
  markAllRead: 'Mark all as read',
  dismiss: 'Dismiss the alert',
  undone: 'Import undone',
  wasUndone: 'The import behind this alert was undone',
  gone: 'This alert is no longer available',
  switchedNetwork: 'Switched to {{name}}',
  preferencesNote:
    'These choices hold on all your devices and networks. A type that is off also stays out of the inbox.',
  empty: {
    title: 'No alerts yet',
    text: 'Targets reached, new invoices, cancellations and finished imports will show up here.',
  },
  permission: {
    why: 'Hear about targets, invoices and cancellations while you are not looking at the app.',
    ask: 'Turn on notifications',
    denied: 'Notifications are off on this device. Alerts still arrive in the inbox.',
    deniedInBrowser:
      "This browser blocks notifications. Alerts still arrive in the inbox. To allow them, open this site's settings beside the address bar.",
    openSettings: 'Open settings',
  },
  types: {
    sales_target_reached: { label: 'Sales target reached', detail: "A company reaches its day's or month's target" },
    invoice_received: { label: 'New invoice received', detail: 'Someone else imports an NF-e' },
    invoice_cancelled: { label: 'Invoice cancelled', detail: 'A cancellation of an NF-e is imported' },
    delivery_cancelled: { label: 'Delivery cancellation', detail: 'A delivery order is cancelled' },
    import_finished: { label: 'Import finished', detail: 'Your imports, and sales files of your companies' },
  },
  bursts: {
    mixed: '{{total}} new alerts',
    sales_target_reached: '{{total}} sales targets reached',
    invoice_received: '{{total}} alerts of new invoices',
    invoice_cancelled: '{{total}} alerts of cancelled invoices',
    delivery_cancelled: '{{total}} delivery orders cancelled',
    import_finished: '{{total}} imports finished',
  },
  errors: {
    invalid_cursor: 'Reload the list and try again',
  },
};
