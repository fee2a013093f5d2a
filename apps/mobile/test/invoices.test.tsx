import {
  dayCount,
  INVOICE_TAXES,
  invoiceEndpoints,
  nfeDocumentSchema,
  type InvoiceDetail,
  type InvoiceSummary,
} from '@ffm/models';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { printAsync } from 'expo-print';
import { Dimensions } from 'react-native';
import { keyOf, queryClient, refreshTopics } from '@/services/core/queryClient';
import * as files from '@/services/core/saveFile';
import { press } from './actions';
import { openApp, passTime } from './app';
import { backend, refuse } from './backend';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const KEY = '35270100011122000183550010000000011731000013';
const document = nfeDocumentSchema.parse(require('../../../packages/nfe/fixtures/base.json'));

const taxesOf = (amount: string) => Object.fromEntries(INVOICE_TAXES.map((tax) => [tax, amount])) as any;
const totalOf = (count: number, value: string) => ({ count, value, taxes: taxesOf('0.00'), taxTotal: '0.00' });
const summary: InvoiceSummary = {
  count: 1204,
  purchases: {
    count: 1200,
    value: '9876.50',
    taxes: { ...taxesOf('0.00'), icms: '30.00', cbs: '6.00' },
    taxTotal: '36.00',
  },
  returns: totalOf(1, '15.00'),
  entryNotes: totalOf(0, '0.00'),
  uncounted: 3,
};

function invoiceOf(changes: Partial<InvoiceDetail> = {}): InvoiceDetail {
  const { status = 'authorized', isTest = false } = changes;
  return {
    ...{ id: 'one', companyId: 'a', accessKey: KEY, number: '1', series: '1', issueDate: '2027-01-05' },
    ...{ issuerName: 'Grão & Cia', issuerCnpj: '00011122000183', totalValue: '200.00', kind: 'purchase' },
    ...{ status, isTest, taxes: taxesOf('0.00'), items: [], xmlStored: true, warnings: [], timeline: [] },
    document: { ...document, status, isTest },
    ...changes,
  };
}

async function openInvoice(changes: Partial<InvoiceDetail> = {}) {
  backend.on(invoiceEndpoints.get, ({ params }) => invoiceOf({ id: params.id, ...changes }));
  const app = await openApp('/invoices/one');
  await screen.findByText('NF-e 1');
  await passTime();
  return app;
}

function setWindowWidth(width: number, fontScale = 1) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });
}

beforeEach(() => {
  jest.clearAllMocks();
  setWindowWidth(390);
});

describe('the list', () => {
  const lastQuery = () => backend.requests(invoiceEndpoints.list).at(-1)?.query;

  beforeEach(() => {
    backend.on(invoiceEndpoints.list, ({ query }) => {
      if (query.search || query.status) return { items: [], nextCursor: null, summary: null };
      return query.cursor
        ? { items: [invoiceOf({ id: 'two', issuerName: 'Older', isTest: true })], nextCursor: null, summary: null }
        : { items: [invoiceOf({ status: 'cancelled' })], nextCursor: 'next', summary };
    });
  });

  test('shows each invoice and the totals of the whole filter, and reads on by cursor', async () => {
    await openApp('/invoices');
    await screen.findByText('Older');
    const [first, second] = screen.getAllByTestId('invoice-card');
    expect(first).toHaveTextContent(/Grão & Cia.*Cancelled.*No\. 1 · series 1.*Company A.*5 Jan 2027.*R\$ 200\.00/);
    expect(second).toHaveTextContent(/Test/);
    expect(second).not.toHaveTextContent(/Authorized/);
    for (const text of ['1,200 purchases', 'R$ 9,876.50', '1 return', /leave out 3 cancelled/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    await press(/Taxes on purchases/);
    expect(screen.getByText('CBS')).toBeOnTheScreen();
    expect(screen.queryByText('IPI')).toBeNull();
  });

  test('searches once typing pauses, filters by status, and offers to clear both', async () => {
    await openApp('/invoices');
    for (const typed of ['a', 'aç', 'açaí ']) {
      fireEvent.changeText(screen.getByLabelText('Issuer, CNPJ, no., key'), typed);
      await passTime(100);
    }
    await passTime(300);
    expect(backend.requests(invoiceEndpoints.list).flatMap(({ query }) => query.search ?? [])).toEqual(['açaí']);

    await press('Status');
    await press(/Denied/, 'radio');
    expect(lastQuery()).toMatchObject({ search: 'açaí', status: 'denied' });

    await press('Show the last 12 months');
    expect(dayCount(lastQuery()!)).toBe(366);

    await press('Clear search and status');
    await passTime(400);
    expect(await screen.findByText('Grão & Cia')).toBeOnTheScreen();
  });

  async function scrollFivePages(totals = () => summary) {
    backend.on(invoiceEndpoints.list, ({ query: { cursor = '0', search } }) => ({
      items: [invoiceOf({ id: cursor, issuerName: `Page ${cursor}` })],
      nextCursor: search || cursor === '4' ? null : String(Number(cursor) + 1),
      summary: cursor === '0' ? totals() : null,
    }));
    await openApp('/invoices');
    for (const page of [1, 2, 3, 4]) await screen.findByText(`Page ${page}`);
    await passTime();
  }

  test('a list scrolled far has new totals within 30 seconds, and says when it could not get them', async () => {
    let value = '9876.50';
    await scrollFivePages(() => ({ ...summary, purchases: { ...summary.purchases, value } }));
    value = '9999.00';
    await passTime(31_000);
    expect(screen.getByText('R$ 9,999.00')).toBeOnTheScreen();
    expect(screen.getByText('Page 4')).toBeOnTheScreen();

    backend.on(invoiceEndpoints.list, () => refuse('internal'));
    await passTime(33_000);
    expect(screen.getByText('Could not load — retry')).toBeOnTheScreen();
  });

  test('a list scrolled far is not read whole while its top is unchanged, and opens again from its first page', async () => {
    const cursors = () => backend.requests(invoiceEndpoints.list).map(({ query }) => query.cursor);
    await scrollFivePages();
    const loaded = cursors().length;
    await passTime(40_000);
    expect(cursors().slice(loaded)).toEqual([undefined]);
    await passTime(30_000);
    expect(cursors().slice(loaded).filter(Boolean)).toEqual(['1', '2', '3', '4']);

    fireEvent.changeText(screen.getByLabelText('Issuer, CNPJ, no., key'), 'page');
    await passTime(400);
    await passTime();
    const kept = queryClient.getQueryCache().findAll({ predicate: (query) => keyOf(query)[3] === 'invoices' });
    expect(kept.map(({ state }) => (state.data as any).pages.length)).toEqual([1, 1]);
  });

  test('a page that fails to load can be asked for again at the foot of the list', async () => {
    const first = { items: [invoiceOf()], nextCursor: 'next', summary };
    backend.on(invoiceEndpoints.list, ({ query }) => (query.cursor ? refuse('internal') : first));
    await openApp('/invoices');
    await screen.findByText('Grão & Cia');
    await passTime(3000);
    backend.on(invoiceEndpoints.list, () => ({
      items: [invoiceOf({ id: 'two', issuerName: 'Older' })],
      nextCursor: null,
      summary: null,
    }));
    await press('Load more');
    expect(await screen.findByText('Older')).toBeOnTheScreen();
  });

  test('offers the import to a controller', async () => {
    const app = await openApp('/invoices', { role: 'controller' });
    await press('Import XML');
    expect(app.getPathnameWithParams()).toBe('/imports?kind=invoice');
  });

  test('offers no import to a manager', async () => {
    await openApp('/invoices', { role: 'manager' });
    await screen.findByText('Grão & Cia');
    expect(screen.queryByRole('button', { name: 'Import XML' })).toBeNull();
  });
});

describe('the DANFE', () => {
  const keyButton = /3527 0100 0111 2200 0183 5500 1000 0000 0117 3100 0013/;

  test('shows the issuer and the items, and copies the key without its spaces', async () => {
    await openInvoice();
    expect(screen.getByText('Fornecedor Fictício Grão & Cia')).toBeOnTheScreen();
    expect(screen.getAllByTestId('danfe-item')[1]).toHaveTextContent(/coração nº 2.*6 KG × 16,6666666667.*100,00/);
    expect(screen.queryByText(/not counted/)).toBeNull();
    await press(keyButton);
    expect(setStringAsync).toHaveBeenCalledWith(KEY);
    expect(screen.getByText('Access key copied')).toBeOnTheScreen();
  });

  test.each([
    [1, 2],
    [1.6, 11],
  ])('at a text size of %s the key wraps between its groups, in up to %s parts', async (fontScale, parts) => {
    setWindowWidth(360, fontScale);
    await openInvoice();
    expect(screen.getByText(keyButton).props.children.split(' ')).toHaveLength(parts);
  });

  test('leaves out empty boxes on a phone', async () => {
    await openInvoice();
    expect(screen.queryByText('FONE / FAX')).toBeNull();
    expect(screen.queryByText('Issued')).toBeNull();
  });

  test('is the whole form beside its events on a wide screen', async () => {
    setWindowWidth(1280);
    await openInvoice();
    for (const text of ['FONE / FAX', 'V. UNIT.', 'Issued']) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    [{ status: 'cancelled' }, 'CANCELADA', 'Cancelled: not counted in totals'],
    [{ status: 'denied' }, 'USO DENEGADO', 'Denied by SEFAZ: not counted in totals'],
    [{ status: 'unconfirmed' }, 'SEM PROTOCOLO', 'No authorization: not counted in totals'],
    [{ isTest: true }, 'SEM VALOR FISCAL', 'Test invoice: no fiscal value'],
  ] as const)('marks %j on the sheet and above it', async (changes, stamp, strip) => {
    await openInvoice(changes);
    expect(within(screen.getByTestId('danfe')).getByText(stamp)).toBeOnTheScreen();
    expect(screen.getByText(strip)).toBeOnTheScreen();
  });

  test('draws only the items in view', async () => {
    await openInvoice({ document: { ...document, items: Array(990).fill(document.items[0]) } });
    expect(screen.getAllByTestId('danfe-item').length).toBeLessThan(40);
  });

  test('prints on A4, saying nothing when the dialog is closed and showing any other failure', async () => {
    await openInvoice({ status: 'cancelled' });
    jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await press('Print or save PDF');
    expect(printAsync).toHaveBeenCalledWith({ width: 595, height: 842, html: expect.stringContaining('CANCELADA') });
    expect(screen.queryByText(/Something went wrong/)).toBeNull();

    jest.mocked(printAsync).mockRejectedValueOnce(new Error('No print service'));
    await press('Print or save PDF');
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });

  test('shares the XML under its key', async () => {
    const saveFile = jest.spyOn(files, 'saveFile').mockResolvedValue();
    const bytes = [0x3c, 0xe7, 0x3e];
    backend.on(invoiceEndpoints.xml, () => bytes as never);
    await openInvoice();
    await press('Save or share XML');
    const content = new Uint8Array(bytes);
    expect(saveFile).toHaveBeenCalledWith({ name: `${KEY}-nfe.xml`, mimeType: 'application/xml', content });
  });

  test('stays on show offline, and then prints but cannot fetch the XML', async () => {
    await openInvoice();
    backend.offline = true;
    await act(() => refreshTopics(['invoices']));
    expect(await screen.findByText(/^Offline — data as of/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Print or save PDF' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Save or share XML' })).toBeDisabled();
  });

  test('gives way to a message when its import is undone', async () => {
    await openInvoice();
    backend.on(invoiceEndpoints.get, () => refuse('not_found'));
    await act(() => refreshTopics(['invoices']));
    expect(await screen.findByText('This invoice is no longer here')).toBeOnTheScreen();
    expect(screen.queryByText('DANFE')).toBeNull();
  });
});

describe('beside the sheet', () => {
  test('the standing correction and the warnings come first, and the timeline has every letter', async () => {
    const letter = { kind: 'correction', type: '110110', description: null, protocolNumber: '9' } as const;
    await openInvoice({
      warnings: [{ code: 'items_total_mismatch', message: '', values: { stated: '200.00', computed: '1990.00' } }],
      timeline: [
        { ...letter, sequence: 1, text: 'Doca 1', occurredAt: '2027-01-05T23:30:00-05:00', standing: false },
        { ...letter, sequence: 2, text: 'Doca <2> & fundos', occurredAt: null, standing: true },
      ],
    });
    expect(screen.getByText('Correction letter in force: Doca <2> & fundos')).toBeOnTheScreen();
    expect(
      screen.getByText(/^The items add up to R\$ 1,990\.00, but the invoice states R\$ 200\.00/),
    ).toBeOnTheScreen();

    await press('Events', 'radio');
    for (const text of ['Doca 1', 'Replaced', 'In force', '5 Jan 2027 23:30:00 · Protocol 9', /not from SEFAZ/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('the price check puts the steepest rise first, and opens the earlier invoice', async () => {
    const paid = (unitValue: string, change: number) => ({
      ...{ description: '', ncm: null, qty: null, unitValue: null },
      lastPrice: { invoiceId: 'earlier', companyId: 'b', number: '7', issueDate: '2026-12-01', unitValue, change },
    });
    const app = await openInvoice({ items: [paid('20.0000', -0.166667), paid('12.5000', 0.333333)] });
    await press(/1 item costs more than last time/);
    const [rise, fall] = screen.getAllByTestId('price-card');
    expect(rise).toHaveTextContent(/nº 2.*\+33\.3%.*R\$ 16\.6666666667 \/ KG.*1 Dec 2026.*R\$ 12\.50 \/ KG.*Company B/);
    expect(fall).toHaveTextContent(/nº 1.*-16\.7%/);

    fireEvent.press(rise!);
    await passTime();
    expect(app.getPathname()).toBe('/invoices/earlier');
  });
});
