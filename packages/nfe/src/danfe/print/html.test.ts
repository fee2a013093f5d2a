import { describe, expect, test } from 'vitest';
import { atTheLimits, documentOf } from '../../../test/documents';
import { describeDanfe, printableDanfe } from '../index';

const print = (document) => printableDanfe(describeDanfe(document));
const sheetsOf = (document) => print(document).split('<section>').slice(1);
const wordsOf = (html) => html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
const everyBlock = documentOf('every-block.xml');

function lowestBaseline(sheet) {
  return Math.max(...[...sheet.matchAll(/<text x="[^"]*" y="([^"]*)"/g)].map(([, y]) => Number(y)));
}

test('a simple invoice is one sheet with the receipt stub and no mark', () => {
  const sheets = sheetsOf(documentOf('base.xml')).map(wordsOf);
  expect(sheets).toHaveLength(1);
  expect(sheets[0]).toMatch(/^ RECEBEMOS DE Fornecedor Fictício .* FOLHA 1\/1 .* DADOS ADICIONAIS/);
  expect(sheets[0]).not.toMatch(/CANCELADA|SEM VALOR|SEM PROTOCOLO/);
});

describe('at the layout’s limits', () => {
  const sheets = sheetsOf({ ...atTheLimits(everyBlock), status: 'cancelled' });
  const words = sheets.map(wordsOf);

  test('every sheet has the header, its number and the marks, and only the first has the stub', () => {
    expect(words.length).toBeGreaterThan(10);
    words.forEach((sheet, index) => {
      expect(sheet).toContain(`FOLHA ${index + 1}/${words.length} `);
      expect(sheet).toContain('3527 0100 0111 2200 0183 5500 1000 0000 0117 3100 0013');
      expect(sheet).toMatch(/CANCELADA.*SEM VALOR FISCAL/);
      expect(sheet.includes('RECEBEMOS')).toBe(index === 0);
    });
  });

  test.each([
    ['item', /Produto-(\d{3})/g, 990],
    ['instalment', /Nº (\d{3}) · VENC/g, 120],
    ['word of the notes', /aviso-(\d{3})/g, 500],
  ])('each %s is printed once, in order', (_, pattern, count) => {
    const found = [...words.join(' ').matchAll(pattern)].map(([, number]) => Number(number));
    expect(found).toEqual(Array.from({ length: count }, (_, index) => index + 1));
  });

  test('a sheet has the items’ headings exactly when it has items', () => {
    expect(words.map((sheet) => sheet.includes('NCM/SH'))).toEqual(words.map((sheet) => sheet.includes('Produto-')));
  });

  test('nothing runs past the foot of a sheet', () => {
    expect(Math.max(...sheets.map(lowestBaseline))).toBeLessThan(825);
  });
});

test('texts far longer than the layout allows still end, whole and on the paper', () => {
  const endless = 'Ж'.repeat(20_000);
  const sheets = sheetsOf({
    ...everyBlock,
    operation: 'venda '.repeat(2000),
    issuer: { ...everyBlock.issuer, name: 'nome\n'.repeat(2000) },
    items: [{ ...everyBlock.items[0], notes: endless, unit: 'U'.repeat(500) }],
  });
  expect(sheets.join('').match(/Ж/g)).toHaveLength(endless.length);
  expect(Math.max(...sheets.map(lowestBaseline))).toBeLessThan(825);
});

test('no text of the XML becomes markup', () => {
  const hostile = `</text></svg><img src=x onerror="a">&amp;'`;
  const kept = ['accessKey', 'status'];
  const document = JSON.parse(JSON.stringify(everyBlock), (key, value) =>
    typeof value === 'string' && !kept.includes(key) ? hostile : value,
  );
  const html = print(document);
  const tags = new Set([...html.matchAll(/<(\w+)/g)].map(([, name]) => name));
  expect([...tags].sort().join(' ')).toBe('body g head html meta path rect section style svg text title');
  expect(html).not.toMatch(/&amp;|onerror="/);
  expect(html).toContain('&#60;/text&#62;');
});
