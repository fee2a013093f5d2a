export const feedKeys = {
  new: 'New feed key',
  create: 'Create key',
  label: 'Name',
  labelHint: 'The till or integrator that will use it',
  lastUsed: 'Last used {{time}}',
  neverUsed: 'Never used',
  empty: {
    title: 'No feed keys',
    text: "With a key, a till or an integrator sends a company's sales and delivery orders as they happen. Tap + to create one.",
  },
  issued: {
    title: 'Key created',
    once: 'Copy the key now: it will not be shown again. Whoever holds it can send sales for this company.',
    key: { title: 'Key', copy: 'Copy the key' },
    address: { title: 'Address for sales', copy: 'Copy the address' },
    copied: 'Copied',
    done: 'Done',
  },
  revoke: {
    label: 'Revoke {{label}}',
    title: 'Revoke “{{label}}”?',
    text: 'It stops working at once. What it has already sent stays.',
    confirm: 'Revoke',
  },
};
