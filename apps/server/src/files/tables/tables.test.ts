import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { READER_CNPJS, readSales } from '../../../test/files';
import { ApiError } from '../../http/api-error';

const read = (content, options?) => readSales(content, { company: 'a', ...options });
const HEADER = 'Data;Produto;Total;Pagamento';
const ROWS = ['01/12/2026;Açaí;10,50;Pix', '02/12/2026;Pão;20,00;Dinheiro'];
const CLEAN = [HEADER, ...ROWS].join('\n');

describe('ways of saving one table', () => {
  test.each(
    Object.entries({
      tabs: CLEAN.replaceAll(';', '\t'),
      bars: CLEAN.replaceAll(';', ' | '),
      'commas and quotes': CLEAN.replace(/[^;\n]+/g, '"$&"').replaceAll(';', ', '),
      'a separator line': `sep=;\n${CLEAN}`,
      'Windows line ends': CLEAN.replaceAll('\n', '\r\n'),
      'doubled line ends': CLEAN.replaceAll('\n', '\r\r\n'),
      'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
      'Windows-1252': Buffer.from(CLEAN, 'latin1'),
      'UTF-16': Buffer.from(`\ufeff${CLEAN}`, 'utf16le'),
      'decomposed accents': CLEAN.normalize('NFD'),
      'a stray NUL': CLEAN.replace('Pão', 'Pão\0'),
      'a rule under the header': [HEADER, '---;---;R$;---', '=====;=====;=====;=====', ...ROWS],
      'an empty first column': CLEAN.replace(/^/gm, ';'),
      'a separator after each row': [HEADER, ...ROWS.map((row) => `${row};`)],
      'titles and notes': [
        'Vendas, dezembro',
        'Loja;Centro',
        '',
        HEADER,
        ROWS[0],
        'Turno 2',
        ROWS[1],
        'Gerado em 03/12/2026',
      ],
      'a header on each page': [HEADER, ROWS[0], ';;;', `\ufeff${HEADER}`, ROWS[1]],
      subtotals: [HEADER, ROWS[0], '01/12/2026;;10,50;Total do dia', ROWS[1], 'Subtotal;;20,00;'],
      'a bare sum': [CLEAN, ';;30,50;'],
      'a summary under the total': [CLEAN, 'TOTAL GERAL;;30,50;', 'Pix;;10,50;', 'Dinheiro;;20,00;'],
      abbreviations: ['DT. VENDA;Descr. Produto;Vlr. Total (R$);Forma Pgto', ...ROWS],
      'English names': ['saleDate;Product Name;GROSS_AMOUNT;Payment-Type', ...ROWS],
    }),
  )('%s', async (_name, content) => {
    const { sales, totals, errors, warnings } = await read(content);
    expect([totals, errors, warnings]).toEqual([[1050, 2000], [], []]);
    expect(sales.map(({ date, items }) => `${date} ${items[0].name}`)).toEqual(['2026-12-01 Açaí', '2026-12-02 Pão']);
  });

  test('the signature follows the header, not the way it was saved', async () => {
    const contents = [CLEAN, CLEAN.toUpperCase().replaceAll(';', '\t'), CLEAN.replace('Total', 'Valor')];
    const [clean, resaved, other] = await Promise.all(contents.map(async (text) => (await read(text)).files[0].source));
    expect([resaved === clean, other === clean]).toEqual([true, false]);
  });
});

describe('damaged rows', () => {
  test('lines are counted past blank lines and line breaks inside cells', async () => {
    const { faults } = await read([HEADER, '', '01/12/2026;"Two\r\n\r\nlines";10,50;Pix', '02/12/2026;Pão;;Pix']);
    expect(faults).toEqual([[6, 'row_amount_missing']]);
  });

  test.each([1, 2])('%i stray quotation marks lose no row', async (count) => {
    const stray = Array(count).fill('01/12/2026;"Big;1,00;Pix');
    expect((await read([HEADER, ...stray, ...ROWS])).totals).toHaveLength(count + 2);
  });

  test.each(['2026-12-01,10,50,pix,', '2026-12-01,1,234.50,pix,', '2026-12-01,10.50,pix,a,b'])(
    'the unquoted separator in %s is refused',
    async (row) => {
      expect((await read(['date,total,payment_method,pos', row])).faults).toEqual([[2, 'row_extra_cells']]);
    },
  );

  test.each(['03/12/2026;Pã', '03/12', ';Pão;5,00;Pix', 'ontem;Pão;5,00;Pix', '03/12/2026,Pão,5.00,Pix'])(
    'the last row %s is listed, not taken for a note',
    async (row) => {
      expect((await read([CLEAN, row])).errors).toMatchObject([{ line: 4 }]);
    },
  );

  test.each(['01/12/2026', 'Dec 1, 2026'])('a product named "Total…" on %s is a sale', async (date) => {
    expect((await read(['Produto;Data;Total;Pagamento', `Total Whey;${date};9,00;Total Pass`])).totals).toEqual([900]);
  });

  test("a total line that differs from the rows' sum is reported", async () => {
    const { warnings, table } = await read([CLEAN, 'Total;;99,00;']);
    expect(warnings).toMatchObject([{ code: 'stated_total_differs', values: { stated: '99.00', sum: '30.50' } }]);
    expect(table.statedTotal).toBe('99.00');
  });

  test('a damaged file gives a reading or a named refusal', async () => {
    const damage = fc.tuple(fc.nat(CLEAN.length), fc.nat(4), fc.constantFrom(...'";,\n\t\0-.9eé', ''));
    const property = fc.asyncProperty(fc.array(damage, { maxLength: 6 }), async (edits) => {
      const text = edits.reduce((all, [at, cut, added]) => all.slice(0, at) + added + all.slice(at + cut), CLEAN);
      const outcome = await read(text).catch((error) => error);
      expect(outcome instanceof ApiError || outcome.totals.every(Number.isSafeInteger)).toBe(true);
    });
    await fc.assert(property, { seed: 5, numRuns: 1000 });
  });
});

describe('columns', () => {
  test('gross is taken over net, and net alone is pointed out', async () => {
    const both = await read(['Data;Valor líquido;Valor bruto;Pagamento', '01/12/2026;9,00;10,00;Pix']);
    const net = await read(['Data;Valor líquido;Pagamento', '01/12/2026;9,00;Pix']);
    expect([both.totals, both.warned, net.warned]).toEqual([[1000], [], ['net_amount_used']]);
  });

  test('two columns that could be the total are pointed out', async () => {
    expect((await read(['Data;Total;Total;Pagamento', '01/12/2026;9;10;Pix'])).warned).toEqual(['column_rivalled']);
  });

  test("a customer's CNPJ is not the company's", async () => {
    const lines = ['Data;CNPJ do cliente;Total;Pagamento', `01/12/2026;${READER_CNPJS.b};9;Pix`];
    await expect(readSales(lines)).rejects.toMatchObject({ details: { missing: ['cnpj'] } });
  });

  test('unknown headers are refused with what a picker needs, and its answer reads the file', async () => {
    const lines = ['Fechamento', 'Quando;Quanto;Como', '01/12/2026;9,00;Pix'];
    const { code, details } = await read(lines).catch((error) => error);
    expect([code, details]).toMatchObject([
      'columns_missing',
      { headerLine: 2, headers: ['Quando', 'Quanto', 'Como'], examples: ['01/12/2026', '9,00', 'Pix'] },
    ]);
    const chosen = { signature: details.signature, columns: { date: 0, total: 1, payment_method: 2 } };
    expect((await read(lines, { chosen })).totals).toEqual([900]);
  });

  test('a file with no header is refused, since picking columns would lose its first sale', async () => {
    await expect(read(ROWS)).rejects.toMatchObject({ details: { problem: { code: 'file_no_header' } } });
  });
});

describe('whole files', () => {
  test.each([
    ['', 'file_empty'],
    ['%PDF-1.7', 'file_not_a_table'],
    [Uint8Array.from({ length: 256 }, (_, byte) => byte), 'file_not_a_table'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'file_old_spreadsheet'],
    [`${HEADER}${';x'.repeat(300)}`, 'file_too_wide'],
  ])('an unusable file is refused by name (%#)', async (content, code) => {
    await expect(read(content)).rejects.toMatchObject({ statusCode: 422, details: { problem: { code } } });
  });

  test('one unusable file does not block the others', async () => {
    const { total, errors } = await read([
      { name: 'a.pdf', bytes: '%PDF' },
      { name: 'b.csv', bytes: CLEAN },
    ]);
    expect([total, errors]).toMatchObject(['30.50', [{ file: 'a.pdf', line: null }]]);
  });

  test('the row limit counts only data rows', async () => {
    const rows = (count) => ['Title', HEADER, ...Array(count).fill(`${ROWS[0]}\n;;;`), 'Total;;;'];
    expect((await read(rows(20_000))).sales).toHaveLength(20_000);
    await expect(read(rows(20_001))).rejects.toMatchObject({ code: 'too_many_rows' });
  });
});

describe('workbooks', () => {
  const dated = (iso, format) => ({ value: new Date(iso), format });
  const data = [
    ['Vendas'],
    [],
    ['Data', 'Hora', 'CNPJ', 'Total', 'Pagamento'],
    [dated('2026-12-01Z', 'dd/mm/yyyy'), dated('1899-12-30T11:05Z', 'hh:mm'), 11122000183, 1.1 * 3, 'Pix'],
    ['02/12/2026', '12:00', READER_CNPJS.b, '1.234,50', 17],
    ['02/12/2026', '12:00', READER_CNPJS.b, null, 'Pix'],
  ];
  const workbook = (sheets) => writeWorkbook(sheets).toBuffer();
  const edited = async (edit) => {
    const parts = unzipSync(await workbook(data));
    const sheet = 'xl/worksheets/sheet1.xml';
    return zipSync({ ...parts, [sheet]: Buffer.from(edit(Buffer.from(parts[sheet]).toString())) });
  };

  test('typed cells and text cells read alike, with the lines of the sheet', async () => {
    const { sales, totals, faults } = await readSales(await workbook(data));
    expect([totals, faults]).toEqual([[330, 123450], [[6, 'row_amount_missing']]]);
    expect(sales[0]).toMatchObject({ companyId: 'z', date: '2026-12-01', secondOfDay: 39_900 });
  });

  test('sheets with the main header are read, and a summary sheet is not', async () => {
    const summary = [
      ['Data', 'CNPJ', 'Total', 'Pagamento'],
      ['01/12/2026', READER_CNPJS.a, 99, 'Pix'],
    ];
    const sheets = Object.entries({ Resumo: summary, Um: data, Dois: data }).map(([sheet, data]) => ({ sheet, data }));
    const { files, warnings } = await readSales([{ name: 'v.xlsx', bytes: await workbook(sheets) }]);
    expect(files.map(({ name }) => name)).toEqual(['v.xlsx/Um', 'v.xlsx/Dois']);
    expect(warnings).toMatchObject([{ code: 'sheet_skipped', file: 'v.xlsx/Resumo' }]);
  });

  test('a cell far from the table is refused before the grid is filled in', async () => {
    const withCell = (column, row) =>
      edited((xml) => xml.replace('</sheetData>', `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>$&`));
    await expect(readSales(await withCell('A', 1_000_000))).rejects.toMatchObject({ code: 'too_many_rows' });
    await expect(readSales(await withCell('XFD', 9))).rejects.toMatchObject({ code: 'file_unusable' });
  });

  test('a table that LibreOffice saved reads as its CSV does', async () => {
    const [sheet, text] = await Promise.all(
      ['saved-by-libreoffice.xlsx', 'excel-portuguese.csv'].map((name) =>
        readSales(readFileSync(new URL(`../fixtures/${name}`, import.meta.url))),
      ),
    );
    expect(sheet.sales).toEqual(text.sales);
    expect(sheet.total).toBe('1300.00');
  });

  const withCell = (address, attributes, content) =>
    edited((xml) =>
      xml.replace(new RegExp(`<c r="${address}".*?</c>`), `<c r="${address}" ${attributes}>${content}</c>`),
    );

  test.each([
    ['an ISO date', 'A4', 't="d"', '<v>2026-12-03T00:00:00</v>', { date: '2026-12-03' }],
    ['an ISO time', 'B4', 't="d"', '<v>10:10:10</v>', { secondOfDay: 36_610 }],
    ['a time with no format', 'B4', '', '<v>4.1666666666666664E-2</v>', { secondOfDay: 3600 }],
    ['CDATA', 'E4', 't="inlineStr"', '<is><t><![CDATA[<Dinheiro>]]></t></is>', { parts: [{ paymentMethod: 'cash' }] }],
  ])('%s is read', async (_, address, attributes, content, expected) => {
    expect((await readSales(await withCell(address, attributes, content))).sales[0]).toMatchObject(expected);
  });

  test.each([
    ['a formula error', 'B4', 't="e"', '<v>#N/A</v>', 'row_time_invalid'],
    ['a rounded CNPJ', 'C4', '', '<v>11222300000000</v>', 'row_cnpj_ruined'],
  ])('%s is a row error', async (_, address, attributes, content, code) => {
    expect((await readSales(await withCell(address, attributes, content))).faults[0]).toEqual([4, code]);
  });

  test('an id that lost its last digits is a row error', async () => {
    const rows = [
      ['Data', 'NSU', 'Total', 'Pagamento'],
      ['25/12/2026', 1234567890123450, 10, 'Pix'],
    ];
    expect((await read(await workbook(rows))).faults).toEqual([[2, 'row_id_ruined']]);
  });

  const withBook = async (edit) => {
    const parts = unzipSync(await workbook(data));
    return zipSync({
      ...parts,
      'xl/workbook.xml': Buffer.from(edit(Buffer.from(parts['xl/workbook.xml']).toString())),
    });
  };

  test.each(['1', 'true'])('days are counted from 1904 where date1904 is %s', async (flag) => {
    const bytes = await withBook((xml) =>
      xml.replace(/(<workbookPr[^>]*>)?<(bookViews|sheets)>/, `<workbookPr date1904="${flag}"/><$2>`),
    );
    expect((await readSales(bytes)).sales[0]).toMatchObject({ date: '2030-12-02', secondOfDay: 39_900 });
  });

  test('a sheet that is only a chart is passed over', async () => {
    const bytes = await withBook((xml) => xml.replace('</sheets>', '<sheet name="Chart" sheetId="9" r:id="chart"/>$&'));
    expect((await readSales(bytes)).totals).toEqual([330, 123450]);
  });

  test('a cut-off workbook is refused by name', async () => {
    const bytes = (await workbook(data)).subarray(0, 900);
    const problem = { code: 'file_damaged_spreadsheet' };
    await expect(readSales([{ name: 'v.xlsx', bytes }])).rejects.toMatchObject({ details: { problem } });
  });
});
