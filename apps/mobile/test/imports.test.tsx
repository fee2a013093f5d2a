import { importEndpoints, salesEndpoints, type ImportBatch, type ImportPreview, type TableReading } from '@ffm/models';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { openSettings } from 'expo-linking';
import { usePreferences } from '@/stores/preferences';
import { press } from './actions';
import { openApp, passTime } from './app';
import { backend, refuse } from './backend';

const mockDisk = { denied: false, deleted: [] as string[] };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function (uri: string) {
    return {
      delete: () => mockDisk.deleted.push(uri),
      open: () => {
        if (mockDisk.denied) throw new Error('Permission denied');
        return { close: () => {} };
      },
    };
  },
}));

const batch: ImportBatch = {
  id: 'batch',
  kind: 'sales',
  fileName: 'sales.csv',
  fileCount: 1,
  status: 'committed',
  rowsOk: 10,
  rowsFailed: 0,
  rowsDuplicate: 0,
  rowsIgnored: 0,
  total: '400.00',
  period: { from: '2020-12-01', to: '2020-12-03' },
  createdBy: 'Owner',
  createdAt: '2020-12-04T12:00:00.000Z',
};
const table: TableReading = {
  file: 'sales.csv',
  signature: 'header',
  headerLine: 1,
  headers: ['Data', 'Quanto', 'Pagamento', 'Cliente'],
  examples: ['01/12/2020', '1.234', 'Pix', ''],
  columns: { date: 0, total: 1, payment_method: 2 },
  numberFormat: null,
  dateOrder: 'day_first',
  totalsMode: null,
  cancellationMode: null,
  questions: [],
  remembered: false,
  statedTotal: null,
};
const previewOf = (fields: Partial<ImportPreview> = {}): ImportPreview => ({
  ...batch,
  status: 'previewed',
  errors: [],
  warnings: [],
  tables: [table],
  ...fields,
});

function sentField(name: string) {
  const { body } = backend.requests(importEndpoints.preview).at(-1) as any;
  return body.get(name);
}

async function openPreview(answer: () => ImportPreview, path = '/imports') {
  backend.on(importEndpoints.preview, answer);
  await openApp(path);
  await press('Choose files');
  await passTime();
}

beforeEach(() => {
  Object.assign(mockDisk, { denied: false, deleted: [] });
  const assets = [{ uri: 'file:///cache/sales.csv', name: 'sales.csv', size: 900, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  backend.on(importEndpoints.list, () => ({ items: [], nextCursor: null }));
  backend.on(importEndpoints.get, () => batch);
  backend.on(importEndpoints.commit, () => batch);
  backend.on(salesEndpoints.mixedSourceDays, () => ({ items: [], count: 0 }));
});

test('a preview lists each bad row, saves only on confirmation, and lets go of the file', async () => {
  const error = { file: 'sales.csv', line: 6, code: 'row_date_invalid', message: '', values: { value: '32/12' } };
  await openPreview(() => previewOf({ rowsFailed: 1, errors: [error] }));
  expect(await screen.findByTestId('import-errors')).toHaveTextContent(/Line 6"32\/12" is not a valid date/);
  expect(screen.getByText('Not read or stored: Cliente.')).toBeOnTheScreen();
  expect(backend.requests(importEndpoints.commit)).toEqual([]);

  await press('Confirm import');
  expect(await screen.findByRole('button', { name: 'Show the imported period' })).toBeOnTheScreen();
  expect(backend.requests(importEndpoints.commit)).toMatchObject([{ body: { keepDuplicates: false } }]);
  expect(backend.requests(importEndpoints.preview)).toHaveLength(1);
  expect(mockDisk.deleted).toEqual(['file:///cache/sales.csv']);
});

test("problems are worded in the user's language, with amounts in its format", async () => {
  const values = { stated: '1234.50', sum: '400.00' };
  const warnings = [{ file: 'sales.csv', line: 9, code: 'stated_total_differs', message: 'English', values }];
  await openPreview(() => previewOf({ warnings }));
  await act(() => usePreferences.setState({ language: 'pt-BR' }));
  expect(await screen.findByTestId('import-warnings')).toHaveTextContent(/Linha 9.*diz R\$ 1\.234,50/);
});

test('duplicates are left out until the user chooses to keep them', async () => {
  const keepable = { rows: 2, heldBack: 2, total: '30.00' };
  await openPreview(() => previewOf({ rowsOk: 0, rowsDuplicate: 2, total: '0.00', keepable }));
  expect(await screen.findByText(/There is nothing new/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm import' })).toBeNull();

  fireEvent(screen.getByLabelText('Import 2 duplicates anyway'), 'valueChange', true);
  expect(screen.getByTestId('import-total')).toHaveTextContent('R$ 30.00');
  await press('Confirm import');
  expect(backend.requests(importEndpoints.commit)).toMatchObject([{ body: { keepDuplicates: true } }]);
});

test('a file of cancellations alone can be confirmed', async () => {
  await openPreview(() => previewOf({ rowsOk: 0, total: '0.00', cancels: { sales: 1, total: '47.00', early: 0 } }));
  expect(await screen.findByText('This import cancels 1 stored sale of R$ 47.00.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm import' })).toBeEnabled();
});

test('an open question holds back the confirmation, and its answer reads the file again', async () => {
  await openPreview(() => previewOf({ tables: [{ ...table, questions: ['numberFormat'] }] }));
  expect(await screen.findByRole('button', { name: 'Confirm import' })).toBeDisabled();
  backend.on(importEndpoints.preview, () => previewOf({ id: 'second' }));
  await press('Decimal comma (1.234,56)');
  expect(JSON.parse(sentField('choices'))).toEqual([{ signature: 'header', numberFormat: 'decimal_comma' }]);
  expect(await screen.findByRole('button', { name: 'Confirm import' })).toBeEnabled();
});

test('missing columns open the picker, which sends the columns and the company', async () => {
  await openPreview(() => refuse('columns_missing', { ...table, columns: { date: 0, payment_method: 2 } }));
  expect(await screen.findByRole('button', { name: 'See the preview' })).toBeDisabled();
  await press(/^Total/);
  await press(/Quanto/, 'radio');
  await press(/^Company of the file/);
  await press(/Company B/, 'radio');
  backend.on(importEndpoints.preview, () => previewOf());
  await press('See the preview');
  expect(JSON.parse(sentField('choices'))).toEqual([{ signature: 'header', columns: table.columns }]);
  expect(sentField('companyId')).toBe('b');
  expect(await screen.findByTestId('import-total')).toHaveTextContent('R$ 400.00');
});

test('a link opens the screen for invoices, and a duplicate says so', async () => {
  await openPreview(() => refuse('invoice_duplicate'), '/imports?kind=invoice');
  expect(await screen.findByText('Invoice already imported')).toBeOnTheScreen();
  expect(sentField('kind')).toBe('invoice');
});

test('rows with one cause are told once, with their lines', async () => {
  const errorAt = (line: number, value: string) => ({
    file: 'sales.csv',
    line,
    code: 'row_date_invalid',
    message: '',
    values: { value },
  });
  const errors = [...Array.from({ length: 100 }, (_, index) => errorAt(index + 2, 'x')), errorAt(200, 'y')];
  await openPreview(() => previewOf({ rowsFailed: 101, errors }));
  const [many, one] = await screen.findAllByTestId('import-errors');
  expect(many).toHaveTextContent(/Lines 2, 3, .* 13…"x" is not/);
  expect(one).toHaveTextContent(/Line 200"y" is not/);
  await press('Show all 100 lines');
  expect(many).toHaveTextContent(/, 100, 101"x" is not/);
});

test('a cancellation shows which invoice it cancels', async () => {
  const invoice = {
    companyId: 'a',
    number: '7',
    series: '1',
    issuerName: 'Mill',
    issueDate: '2020-12-01',
    totalValue: '200.00',
  };
  const event = { accessKey: '1'.repeat(44), kind: 'cancellation' as const, text: null };
  const events = [
    { ...event, invoice },
    { ...event, invoice: null },
  ];
  await openPreview(() => previewOf({ kind: 'invoice', tables: [], events }), '/imports?kind=invoice');
  const [known, early] = await screen.findAllByTestId('previewed-event');
  expect(known).toHaveTextContent(/Mill.*Cancellation.*No\. 7.*Company A.*R\$ 200\.00/);
  expect(early).toHaveTextContent(/Invoice not imported yet/);
});

test('an archive sent again says that the rest is already imported, and names its bad file', async () => {
  const problem = { file: 'sales.csv/may/cut.xml', line: null, code: 'nfe_cut_off', message: '' };
  const details = { problem, errors: [problem], rowsDuplicate: 400, rowsFailed: 1 };
  await openPreview(() => refuse('nfe_cut_off', details), '/imports?kind=invoice');
  expect(await screen.findByText(/400 documents are already imported/)).toBeOnTheScreen();
  expect(screen.getByText('may/cut.xml')).toBeOnTheScreen();
});

test('a commit that fails keeps the preview, and an expired one offers to read the files again', async () => {
  await openPreview(() => previewOf());
  backend.on(importEndpoints.commit, () => refuse('disk_full'));
  await press('Confirm import');
  expect(screen.getByText(/disk is full/)).toBeOnTheScreen();
  backend.on(importEndpoints.commit, () => refuse('not_found'));
  await press('Confirm import');
  await press('Read the files again');
  expect(backend.requests(importEndpoints.preview)).toHaveLength(2);
});

test('a file that cannot be read says so, and offers the system settings', async () => {
  mockDisk.denied = true;
  await openPreview(() => previewOf());
  expect(screen.getByText(/The file could not be read/)).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(backend.requests(importEndpoints.preview)).toEqual([]);
});

test('cancellations that come before their sales can be confirmed', async () => {
  await openPreview(() => previewOf({ rowsOk: 0, total: '0.00', cancels: { sales: 0, total: '0.00', early: 2 } }));
  expect(screen.getByText(/^2 cancellations are of sales that are not imported yet/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm import' })).toBeEnabled();
});

test('undo asks first, with what goes and what stays', async () => {
  backend.on(importEndpoints.undoEffect, () => ({ removed: 8, kept: 2, restored: { sales: 3, total: '45.00' } }));
  backend.on(importEndpoints.undo, () => {
    backend.on(importEndpoints.get, () => ({ ...batch, status: 'undone' }));
    return { ...batch, status: 'undone' as const };
  });
  await openApp('/imports/batch');
  await press('Undo import');
  expect(
    screen.getByText(/^8 sales will be removed\. 2 stay.* 3 sales that it cancelled .* R\$ 45\.00/),
  ).toBeOnTheScreen();
  await press('Cancel');
  expect(backend.requests(importEndpoints.undo)).toEqual([]);

  await press('Undo import');
  await press('Undo');
  expect(await screen.findByText('Undone')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo import' })).toBeNull();
});

test('a batch of cancellations that found no sale is listed as such, and its undo says that nothing moves', async () => {
  const cancelling = { ...batch, rowsOk: 0, rowsIgnored: 1, total: '0.00' };
  backend.on(importEndpoints.list, () => ({ items: [cancelling], nextCursor: null }));
  backend.on(importEndpoints.undoEffect, () => ({ removed: 0, kept: 0, restored: { sales: 0, total: '0.00' } }));
  await openApp('/imports');
  await press(/Sales · cancellations only/);
  await press('Undo import');
  expect(screen.getByText('No record is removed, and none counts again.')).toBeOnTheScreen();
});

test('days with two sources are flagged, and open to what each source holds', async () => {
  const sources = [
    { kind: 'feed' as const, sales: 3, total: '30.00' },
    { kind: 'file' as const, sales: 1, total: '10.00' },
  ];
  const items = [{ companyId: 'a', companyName: 'Company A', date: '2020-12-01', sources }];
  backend.on(salesEndpoints.mixedSourceDays, () => ({ items, count: 1 }));
  await openApp('/imports');
  await press('See the days');
  expect(await screen.findByText('Feed · 3 sales')).toBeOnTheScreen();
});

test('offline, past imports still show and a new one is disabled', async () => {
  backend.on(importEndpoints.list, () => ({ items: [batch], nextCursor: null }));
  await openApp('/imports');
  expect(await screen.findByRole('button', { name: 'Choose files' })).toBeEnabled();
  backend.offline = true;
  await passTime(31_000);
  expect(screen.getByRole('button', { name: 'Choose files' })).toBeDisabled();
  expect(screen.getByText('sales.csv')).toBeOnTheScreen();
});

test('a manager who follows a link is not offered imports', async () => {
  await openApp('/imports', { role: 'manager' });
  expect(await screen.findByText('Your role does not open this screen')).toBeOnTheScreen();
});
