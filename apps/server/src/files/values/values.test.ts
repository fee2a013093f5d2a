import { describe, expect, test } from 'vitest';
import { READER_CNPJS, readSales } from '../../../test/files';
import { paymentMethodOf, statusOf } from './words';

const readColumn = (name, values, options?) => {
  const usual = { date: '25/12/2026', cnpj: READER_CNPJS.a, total: '10', payment: 'pix' };
  const rows = values.map((value) => Object.values({ ...usual, [name]: value }).join(';'));
  return readSales([Object.keys({ ...usual, [name]: '' }).join(';'), ...rows], options);
};

describe('amounts', () => {
  test.each([
    ['R$ 1.234,56', 123456],
    ['1,234.56', 123456],
    ['1 234,56', 123456],
    ['R$\u00a01\u202f234,5', 123450],
    ['1.234.567', 123456700],
    ['-R$ 12,50', -1250],
    ['R$ -12,50', -1250],
    ['(12.50)', -1250],
    ['12,50-', -1250],
    ['−12,50', -1250],
    ['+7', 700],
    [',5', 50],
    ['="12.50"', 1250],
    ["'12.50", 1250],
    ['42.899999999999999', 4290],
    ['0,125', 13],
  ])('%s is %i centavos', async (written, centavos) => {
    expect((await readColumn('total', [written])).totals).toEqual([centavos]);
  });

  test.each(['12,5,0', '1 2', '#VALUE!', '10%', '€ 10,00', '10,00 D', '1.23.456', '99999999999', '--5'])(
    '%s is refused',
    async (written) => {
      expect((await readColumn('total', [written])).faults).toEqual([[2, 'row_amount_invalid']]);
    },
  );

  test.each(['1,2E+3', '1.25e3', '-5E-2', 'R$ 1,23E+04'])(
    '%s is refused as rounded by a spreadsheet',
    async (written) => {
      expect((await readColumn('total', [written])).faults).toEqual([[2, 'row_number_exponent']]);
    },
  );

  test('a value that could be thousands or decimals is asked about, and the answer settles it', async () => {
    const asked = await readColumn('total', ['1.234', '20']);
    expect([asked.faults, asked.table.questions]).toEqual([[[2, 'row_number_ambiguous']], ['numberFormat']]);
    const choice = (numberFormat) => ({ signature: asked.table.signature, numberFormat });
    expect((await readColumn('total', ['1.234'], { chosen: choice('decimal_comma') })).totals).toEqual([123400]);
    expect((await readColumn('total', ['1.234'], { remembered: choice('decimal_point') })).totals).toEqual([123]);
  });

  test('a remembered format gives way to a file that shows another', async () => {
    const { signature } = (await readColumn('total', ['1'])).table;
    const remembered = { signature, numberFormat: 'decimal_comma' };
    expect((await readColumn('total', ['12.50', '1,000'], { remembered })).totals).toEqual([1250, 100000]);
  });

  test('a thousand among decimal points is not read as one real', async () => {
    expect((await readColumn('total', ['12.50', '3.000'])).faults).toEqual([[3, 'row_number_ambiguous']]);
  });

  test('a file has one number format', async () => {
    const { totals, faults } = await readColumn('total', ['12,50', '1.000,00', '7.25']);
    expect([totals, faults]).toEqual([[1250, 100000], [[4, 'row_amount_invalid']]]);
  });
});

describe('dates and times', () => {
  test.each([
    '02/12/2026',
    '2/12/26',
    '02-12-2026',
    '02.12.2026',
    '2026-12-02',
    '2026/12/2',
    '20261202',
    '02122026',
    '02/dez/2026',
    '2-Dec-26',
    '2 de dezembro de 2026',
    'quarta-feira, 2 de dezembro de 2026',
    'December 2, 2026',
    '46358',
    '2026-12-02 00:00:00',
    '2026-12-02T00:00:00.000Z',
  ])('%s is the second of December, with no time', async (written) => {
    expect((await readColumn('date', [written])).sales).toMatchObject([{ date: '2026-12-02', secondOfDay: null }]);
  });

  test.each([
    '02/12/2026 23:30',
    '02/12/2026 às 23h30',
    '02/12/2026 - 23:30:00',
    '2/12/2026, 11:30 PM',
    '2026-12-02T23:30:00',
    '2026-12-03T02:30:00Z',
    '2026-12-02T22:30:00.250-04:00',
    '2026-12-03 02:30:00+00',
    '46358,9791666667',
  ])('%s is half past eleven at night in São Paulo', async (written) => {
    expect((await readColumn('date', [written])).sales).toMatchObject([{ date: '2026-12-02', secondOfDay: 84_600 }]);
  });

  test.each([
    ['9:05', 32_700],
    ['09h05', 32_700],
    ['0905', 32_700],
    ['090507', 32_707],
    ['9h', 32_400],
    ['12:05 a.m.', 300],
    ['00:00', 0],
    ['0,5', 43_200],
    ['0,378472222', 32_700],
    ['30/12/1899 09:05:00', 32_700],
    ['', null],
  ])('the time "%s" is second %s', async (written, secondOfDay) => {
    expect((await readColumn('time', [written])).sales).toMatchObject([{ secondOfDay }]);
  });

  test('impossible dates and times are refused', async () => {
    const dates = await readColumn('date', ['31/02/2026', '01/12', '01/12/1926', '########', '2026-13-01']);
    expect(dates.errors.map(({ code }) => code)).toEqual(Array(5).fill('row_date_invalid'));
    const times = await readColumn('time', ['24:10', '12:60', 'noon']);
    expect(times.errors.map(({ code }) => code)).toEqual(Array(3).fill('row_time_invalid'));
  });

  test("the month comes first only where the file's dates rule out the day, and the preview says so", async () => {
    const { sales, table, warned } = await readColumn('date', ['12/01/2026', '12/25/2026']);
    expect(sales.map(({ date }) => date)).toEqual(['2026-12-01', '2026-12-25']);
    expect([table.dateOrder, warned]).toEqual(['month_first', ['dates_read_month_first']]);
  });

  test('the first days of a month, written month first, raise a warning, and the order can be chosen', async () => {
    const days = ['12/01/2026', '12/02/2026', '12/03/2026'];
    const guessed = await readColumn('date', days);
    expect([guessed.sales[1].date, guessed.warned]).toEqual(['2026-02-12', ['dates_may_be_month_first']]);
    const chosen = await readColumn('date', days, {
      chosen: { signature: guessed.table.signature, dateOrder: 'month_first' },
    });
    expect([chosen.sales[1].date, chosen.warned]).toEqual(['2026-12-02', []]);
  });

  test('a date in the future raises a warning', async () => {
    expect((await readColumn('date', ['25/12/2096', '26/12/2096'])).warned).toEqual(['dates_in_future']);
  });
});

describe('CNPJs', () => {
  test.each([
    ['11.222.333/0001-81', 'a'],
    ['11222333000181.0', 'a'],
    ['11,222,333,000,181', 'a'],
    ['1.1222333000181E+13', 'a'],
    ['11122000183', 'z'],
    ['12.abc.345/01de-35', 'b'],
  ])('%s is company %s', async (written, companyId) => {
    expect((await readColumn('cnpj', [written])).sales).toMatchObject([{ companyId }]);
  });

  test.each([
    ['', 'row_cnpj_missing'],
    ['11222333000180', 'row_cnpj_invalid'],
    ['1,12223E+13', 'row_cnpj_ruined'],
    ['00.000.000/E08G-12', 'row_company_unknown'],
    [READER_CNPJS.c, 'row_company_inactive'],
  ])('"%s" is refused as %s', async (written, code) => {
    expect((await readColumn('cnpj', [written])).faults).toEqual([[2, code]]);
  });

  test("a company named for the file fills in blank and ruined CNPJs, but never takes another's rows", async () => {
    const written = ['', '1,12223E+13', READER_CNPJS.b, '4,45557E+13'];
    const { sales, faults } = await readColumn('cnpj', written, { company: 'a' });
    expect(sales.map(({ companyId }) => companyId)).toEqual(['a', 'a']);
    expect(faults).toEqual([
      [4, 'row_company_other'],
      [5, 'row_cnpj_ruined'],
    ]);
  });
});

describe('words', () => {
  test.each(
    Object.entries({
      cash: ['Dinheiro', 'ESPÉCIE', '01', '1', '01 - Dinheiro'],
      credit: ['Cartão de Crédito', 'CRED. VISA', 'credit_card', 'Parcelado loja', 'Crédito parcelado loja', '03'],
      debit: ['Débito à vista', 'TEF DEB', 'Visa Electron', '04'],
      pix: ['PIX QR Code', 'Pgto via APP - PIX', '17', '20', '23'],
      voucher: ['Vale-refeição', 'VR', 'Alelo Alimentação', 'Ticket Restaurante', 'Sodexo crédito', '10', '13'],
      other: ['Crédito Loja', 'Crediário', 'Boleto', 'Cashback', '05', '21', '15', '90', '99'],
    }).flatMap(([method, names]) => names.map((name) => [name, method])),
  )('"%s" is %s', (name, method) => {
    expect(paymentMethodOf(name)).toBe(method);
  });

  test('an unknown payment becomes "other", with one warning that names it', async () => {
    const { sales, warnings } = await readColumn('payment', ['Bitcoin', 'Bitcoin', 'Pix + Dinheiro', 'Cartão']);
    expect(sales.map(({ parts }) => parts[0].paymentMethod)).toEqual(Array(4).fill('other'));
    expect(warnings.map(({ values }) => values.value)).toEqual(['Bitcoin', 'Pix + Dinheiro', 'Cartão']);
  });

  test.each([
    ['Aprovada', 'live'],
    ['CONCLUÍDO', 'live'],
    ['Venda cancelada', 'cancelled'],
    ['Não autorizada', 'unpaid'],
    ['Pagamento pendente', 'unpaid'],
    ['unpaid', 'unpaid'],
    ['Estornada', 'reversed'],
    ['Cancelada parcialmente', undefined],
    ['Não entregue', undefined],
    ['inválida', undefined],
  ])('the status "%s" is %s', (written, status) => {
    expect(statusOf(written)).toBe(status);
  });
});
