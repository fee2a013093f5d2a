import { describe, expect, test } from 'vitest';
import { documentOf } from '../../test/documents';
import { fixture } from '../../test/fixtures';
import { describeDanfe, itemColumns } from './index';
import { writeDecimal } from './notation';

const danfeOf = (name, edit?) => describeDanfe(documentOf(name, edit));
const itemsOf = (danfe) => danfe.blocks.find((block) => block.kind === 'items').items;
const boxes = (rows) => Object.fromEntries(rows.flat().map(({ label, value }) => [label, value]));
const boxesOf = (danfe, title) => boxes(danfe.blocks.find((block) => block.title.startsWith(title)).rows);
const withReply = (code) => (xml) => xml.replace('<cStat>100<', `<cStat>${code}<`);

test('the document that the app’s tests draw is the one that the reader gives', () => {
  expect(JSON.parse(fixture('base.json').toString())).toEqual(documentOf('base.xml'));
});

describe('blocks', () => {
  const full = danfeOf('every-block.xml');

  test('come in the official order', () => {
    expect(full.blocks.map((block) => block.title)).toEqual([
      'DESTINATÁRIO / REMETENTE',
      'INFORMAÇÕES DO LOCAL DE RETIRADA',
      'INFORMAÇÕES DO LOCAL DE ENTREGA',
      'FATURA / DUPLICATAS',
      'TOTAL DOS PRODUTOS E TOTAL DA NOTA',
      'TOTAL DO ICMS / IPI',
      'TOTAL DO IBS / CBS / IS',
      'CÁLCULO DO ISSQN',
      'TRIBUTOS RETIDOS',
      'TRANSPORTADOR / VOLUMES TRANSPORTADOS',
      'DADOS DOS PRODUTOS / SERVIÇOS',
      'DADOS ADICIONAIS',
    ]);
  });

  test('show nothing that the XML lacks', () => {
    const plain = danfeOf('base.xml');
    expect(JSON.stringify(plain)).not.toMatch(/IBS|ISSQN|FATURA|LOCAL DE|FCP|null|undefined/);
    expect(boxesOf(full, 'FATURA')['VALOR DO DESCONTO']).toBe('');
  });

  test('never make a row wider than the sheet', () => {
    const rows = [...full.header.rows, ...full.blocks.flatMap((block) => block.rows ?? [])];
    const widths = rows.map((row) => Math.round(row.reduce((sum, field) => sum + field.share, 0)));
    expect(Math.max(...widths)).toBe(100);
  });

  test('give the total with IBS, CBS and IS only where it differs', () => {
    expect(boxesOf(full, 'TOTAL DOS PRODUTOS')).toMatchObject({
      'VALOR TOTAL DA NOTA': '154,52',
      'VALOR TOTAL COM IBS / CBS / IS': '156,47',
    });
    const equal = danfeOf('every-block.xml', (xml) => xml.replace('156.47', '154.52'));
    expect(boxesOf(equal, 'TOTAL DOS PRODUTOS')).not.toHaveProperty('VALOR TOTAL COM IBS / CBS / IS');
  });

  test('keep dates and times as the issuer wrote them, on New Year’s Eve in Acre too', () => {
    const danfe = danfeOf('rtc-2026-new-years-eve-acre.xml');
    expect(boxesOf(danfe, 'DESTINATÁRIO')['DATA DA EMISSÃO']).toBe('31/12/2026');
    expect(boxes(danfe.header.rows)['PROTOCOLO DE AUTORIZAÇÃO DE USO']).toBe('135270000000009 - 31/12/2026 23:30:00');
  });

  test('show a code that is new as itself', () => {
    const danfe = danfeOf('base.xml', (xml) => xml.replace('<modFrete>9', '<modFrete>7'));
    expect(boxesOf(danfe, 'TRANSPORTADOR')['FRETE POR CONTA']).toBe('7');
  });
});

describe('the header', () => {
  test('groups a key with letters in fours, and masks its CNPJ', () => {
    const { header } = danfeOf('alnum-cnpj-and-key.xml');
    expect(header.keyGroups.join(' ')).toBe('3527 0112 ABC3 4501 DE35 5500 1000 0000 0517 3100 0050');
    expect(boxes(header.rows)['CNPJ / CPF']).toBe('12.ABC.345/01DE-35');
    expect(header).toMatchObject({ direction: '1', number: 'Nº 000.000.005', series: 'SÉRIE 001' });
  });

  test('masks a person’s CPF', () => {
    expect(boxes(danfeOf('cpf-issuer.xml').header.rows)['CNPJ / CPF']).toMatch(/^\d{3}\.\d{3}\.\d{3}-\d\d$/);
  });
});

describe('marks', () => {
  test.each([
    ['100', [], 'PROTOCOLO DE AUTORIZAÇÃO DE USO'],
    ['150', [], 'PROTOCOLO DE AUTORIZAÇÃO DE USO'],
    ['101', ['CANCELADA'], 'PROTOCOLO DE CANCELAMENTO'],
    ['302', ['USO DENEGADO'], 'PROTOCOLO DE DENEGAÇÃO DE USO'],
    ['539', ['SEM PROTOCOLO'], 'PROTOCOLO DE AUTORIZAÇÃO DE USO'],
  ])('a reply of %s is marked %j', (code, stamps, label) => {
    const { marks, header } = danfeOf('base.xml', withReply(code));
    expect(marks.map((mark) => mark.stamp)).toEqual(stamps);
    expect(boxes(header.rows)).toHaveProperty(label);
  });

  test('a test invoice cancelled by another file has both marks, and keeps its authorization', () => {
    const { marks, header } = describeDanfe({ ...documentOf('base.xml'), status: 'cancelled', isTest: true });
    expect(marks.map((mark) => mark.stamp)).toEqual(['CANCELADA', 'SEM VALOR FISCAL']);
    expect(boxes(header.rows)['PROTOCOLO DE AUTORIZAÇÃO DE USO']).toContain('135270000000001');
  });
});

describe('items', () => {
  const [simples, service] = itemsOf(danfeOf('every-block.xml'));
  const [normal] = itemsOf(danfeOf('base.xml'));

  test('put the origin before the CST or CSOSN, under the right heading', () => {
    const headingOf = (items) => itemColumns(items)[3].heading;
    expect([normal.situation.value, headingOf([normal])]).toEqual(['000', 'O/CST']);
    expect([simples.situation.value, headingOf([simples, service])]).toEqual(['2900', 'O/CSOSN']);
    expect(headingOf([normal, simples])).toBe('O/CST/CSOSN');
  });

  test('have their notes, their tax class and each tax', () => {
    expect(simples.details.join(' ')).toMatch(/^Lote 12 cClassTrib 200034 .* Tributável: 24 UN × 4,1666666667$/);
    expect(simples.taxes.map((tax) => tax.name).join()).toBe('ICMS,ICMS ST,FCP ST,IPI,PIS,CBS,IBS UF,IBS MUN,IS');
    expect(service.taxes).toEqual([{ name: 'ISSQN', base: '30,00', rate: '5,00', value: '1,50' }]);
  });
});

test.each([
  ['16.6666666667', 2, '16,6666666667'],
  ['99999999999.9999999999', 2, '99.999.999.999,9999999999'],
  ['1200.5000', 2, '1.200,50'],
  ['1000.0000', 0, '1.000'],
  ['0.0010', 0, '0,001'],
  ['-100000', 2, '-100.000,00'],
  [null, 2, ''],
])('%s with at least %i decimals is written %s', (decimal, leastDecimals, written) => {
  expect(writeDecimal(decimal, leastDecimals)).toBe(written);
});
