import { strToU8, zipSync } from 'fflate';
import { CNPJS, type TestFile } from '../client';
import { invoiceFile } from '../invoices';

export const MB = 1024 * 1024;

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

export function zipOf(files: TestFile[], name = 'files.zip'): TestFile {
  const entries = files.map(({ name, bytes }) => [name, typeof bytes === 'string' ? strToU8(bytes) : bytes]);
  return { name, bytes: zipSync(Object.fromEntries(entries), { level: 1 }) };
}

/** Sales of 1.00 under a header, widened to `columns` with `filler`. */
export function salesRows(count: number, { columns = 5, filler = '', firstId = 1 } = {}) {
  const header = [
    'date',
    'cnpj',
    'total',
    'payment_method',
    'sale_id',
    ...times(columns - 5, (index) => `extra${index}`),
  ];
  const rest = times(columns - 5, () => filler);
  return [header, ...times(count, (index) => ['2026-03-10', CNPJS.a, '1.00', 'pix', String(firstId + index), ...rest])];
}

export const csvOf = (rows: string[][]): TestFile => ({
  name: 'rows.csv',
  bytes: rows.map((cells) => cells.join()).join('\n'),
});

/** A workbook of one sheet, from the XML of its rows and of its shared strings. */
export function workbookOf(sheetData: string, sharedStrings = ''): TestFile {
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    '[Content_Types].xml': '<Types/>',
    'xl/workbook.xml': `<workbook xmlns:r="${relations}"><sheets><sheet name="Sales" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${relations}/worksheet" Target="sheet.xml"/><Relationship Id="rId2" Type="${relations}/sharedStrings" Target="sharedStrings.xml"/></Relationships>`,
    'xl/sheet.xml': `<worksheet><sheetData>${sheetData}</sheetData></worksheet>`,
    'xl/sharedStrings.xml': `<sst>${sharedStrings}</sst>`,
  };
  return zipOf(
    Object.entries(parts).map(([name, bytes]) => ({ name, bytes })),
    'rows.xlsx',
  );
}

const lettersOf = (column: number) =>
  (column >= 26 ? lettersOf(Math.floor(column / 26) - 1) : '') + String.fromCharCode(65 + (column % 26));

export function sheetOf(rows: string[][]): TestFile {
  const cellOf = (text: string, place: string) =>
    /^\d$/.test(text)
      ? `<c r="${place}"><v>${text}</v></c>`
      : `<c r="${place}" t="inlineStr"><is><t>${text}</t></is></c>`;
  const rowOf = (cells: string[], line: number) =>
    `<row r="${line}">${cells.map((text, column) => cellOf(text, lettersOf(column) + line)).join('')}</row>`;
  return workbookOf(rows.map((cells, index) => rowOf(cells, index + 1)).join(''));
}

/** An invoice with `filling` in its XML. */
export function invoiceWith(number: number, filling: string): TestFile {
  const { name, bytes } = invoiceFile(number);
  return { name, bytes: String(bytes).replace('</infNFe>', `${filling}</infNFe>`) };
}

export function invoiceOfSize(number: number, size: number): TestFile {
  return invoiceWith(number, ' '.repeat(size - Buffer.byteLength(invoiceFile(number).bytes)));
}
