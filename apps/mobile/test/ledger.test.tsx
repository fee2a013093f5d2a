import {
  ledgerAccountEndpoints,
  pnlEndpoints,
  transactionEndpoints,
  type LedgerAccount,
  type Transaction,
} from '@ffm/models';
import { fireEvent, screen } from '@testing-library/react-native';
import { press } from './actions';
import { openApp } from './app';
import { backend, refuse } from './backend';

const sales: LedgerAccount = {
  id: 'sales',
  level1: 'revenue',
  level2: 'Takings',
  code: '1101',
  name: 'Counter',
  sign: '+',
  archived: false,
};
const oldRent: LedgerAccount = {
  id: 'rent',
  level1: 'expenses',
  level2: 'Occupancy',
  code: '4401',
  name: 'Old rent',
  sign: '-',
  archived: true,
};
const lunch: Transaction = {
  id: 'lunch',
  companyId: 'a',
  companyName: 'Company A',
  accountId: 'sales',
  accountCode: '1101',
  accountName: 'Counter',
  date: '2026-03-10',
  description: 'Lunch',
  amount: '100.00',
  direction: 'credit',
  source: 'import',
  importBatchId: 'batch',
};

beforeEach(() => {
  backend.on(ledgerAccountEndpoints.list, () => ({ items: [sales, oldRent] }));
  backend.on(transactionEndpoints.get, () => lunch);
  backend.on(transactionEndpoints.list, () => ({
    items: [lunch],
    nextCursor: null,
    count: 1,
    credits: '100.00',
    debits: '0.00',
    total: '100.00',
  }));
});

test("the P&L opens level by level, down to an account's transactions", async () => {
  const accounts = [{ accountId: 'sales', code: '1101', name: 'Counter', sign: '+' as const, total: '100.00' }];
  backend.on(pnlEndpoints.get, () => ({
    result: '100.00',
    recordedSales: '98.00',
    groups: [
      { level1: 'revenue' as const, total: '100.00', categories: [{ name: 'Takings', total: '100.00', accounts }] },
    ],
  }));
  await openApp('/pnl');
  expect(await screen.findByText('R$ 98.00')).toBeOnTheScreen();
  expect(screen.queryByText('Takings')).toBeNull();
  await press(/Revenue/);
  await press(/Takings/);
  await press(/Counter/, 'link');
  expect(await screen.findByText('Lunch')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '1101 Counter' })).toBeOnTheScreen();

  await press('Debits', 'radio');
  await press('Counter');
  await press('All accounts', 'radio');
  expect(backend.requests(transactionEndpoints.list).map(({ query }) => [query.accountId, query.direction])).toEqual([
    ['sales', undefined],
    ['sales', 'debit'],
    [undefined, 'debit'],
  ]);
});

test("a new entry takes its account's direction, and a retry after a failure carries the same id", async () => {
  backend.on(transactionEndpoints.create, () => refuse('internal'));
  await openApp('/transactions');
  await press('Add an entry');
  await press(/^Company: /);
  await press(/Company B/, 'radio');
  await press(/^Account: /);
  expect(screen.queryByText('Old rent')).toBeNull();
  await press(/Counter/, 'radio');
  fireEvent.changeText(screen.getByLabelText('Description'), 'Party');
  fireEvent.changeText(screen.getByLabelText('Amount'), '0');
  await press('Save');
  expect(screen.getByText('Enter an amount above zero')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Amount'), '1.234,50');
  await press('Save');
  expect(screen.getByText(/Something went wrong on the server/)).toBeOnTheScreen();
  backend.on(transactionEndpoints.create, () => lunch);
  await press('Save');

  const [first, second] = backend.requests(transactionEndpoints.create).map(({ body }) => body);
  expect(first).toMatchObject({ id: expect.any(String), companyId: 'b', amount: '1234.50', direction: 'credit' });
  expect(second).toEqual(first);
  expect(screen).toHavePathname('/transactions');
});

test('an imported entry can be read but not changed', async () => {
  await openApp('/transactions');
  await press(/Lunch/);
  expect(await screen.findByText(/Undo its import instead/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await press('See the import');
  expect(screen).toHavePathname('/imports/batch');
});

test('an archived account can be restored', async () => {
  backend.on(ledgerAccountEndpoints.update, () => ({ ...oldRent, archived: false }));
  await openApp('/accounts');
  await press(/Old rent/);
  await press('Restore');
  expect(backend.requests(ledgerAccountEndpoints.update)).toMatchObject([
    { params: { id: 'rent' }, body: { archived: false } },
  ]);
});

test('a controller of some companies reads the chart but cannot change it', async () => {
  await openApp('/accounts', { role: 'controller', allCompanies: false });
  expect(await screen.findByText(/Counter/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Counter|Add an account/ })).toBeNull();
});
