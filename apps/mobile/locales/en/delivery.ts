export const delivery = {
  value: 'Value, less cancelled',
  orders: 'Orders',
  averagePrep: 'Average preparation',
  minutes: '{{minutes}} min',
  statuses: {
    received: 'Received',
    preparing: 'Preparing',
    dispatched: 'Dispatched',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
  },
  empty: 'No delivery orders in this period',
  emptyText:
    'Orders arrive live from your till or order integrator. An administrator creates a feed key for each company and gives it to that system.',
};
