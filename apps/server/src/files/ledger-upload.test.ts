import { expect, test } from 'vitest';
import { READER_CNPJS, readLedger } from '../../test/files';

const read = (header, ...rows) =>
  readLedger([`Data;Conta;${header}`, ...rows.map((row) => `05/12/2026;1101;${row}`)], { company: 'a' });

test("the template's columns give an entry", async () => {
  const lines = [
    'date,cnpj,account,description,amount,direction',
    `2026-12-05,${READER_CNPJS.b},3101,Rent,12.50,debit`,
  ];
  expect((await readLedger(lines)).entries).toEqual([
    {
      line: 2,
      companyId: 'b',
      date: '2026-12-05',
      account: '3101',
      description: 'Rent',
      amount: 1250,
      direction: 'debit',
    },
  ]);
});

test.each([
  ['Valor;D/C', '1.000,00;C', '300,00;D'],
  ['Valor;Tipo', '1.000,00;Receita', '-300,00;Despesa'],
  ['Valor;Natureza', '1.000,00;+', '300,00;-'],
  ['Valor', '1.000,00', '(300,00)'],
  ['Valor', '1.000,00 C', '300,00D'],
  ['Débito;Crédito', ';1.000,00', '300,00;0,00'],
  ['Saídas;Entradas', '-;1.000,00', '-300,00;'],
])('%s: %s is a credit and %s a debit', async (header, ...rows) => {
  expect(await read(header, ...rows)).toMatchObject({ amounts: [100000, -30000], errors: [] });
});

test.each([
  ['Valor', '300,00', 'row_direction_missing'],
  ['Valor;D/C', '300,00;', 'row_direction_missing'],
  ['Valor;D/C', '300,00;X', 'row_direction_unknown'],
  ['Valor;D/C', '-300,00;C', 'row_direction_conflict'],
  ['Débito;Crédito', '1,00;2,00', 'row_direction_conflict'],
  ['Débito;Crédito', ';', 'row_amount_missing'],
])('%s: %s is refused as %s', async (header, row, code) => {
  expect((await read(header, row)).faults).toEqual([[2, code]]);
});

test('a minus among plain debits is a reversal in a debit column, and a conflict beside a direction', async () => {
  expect((await read('Débito;Crédito', '5;', '6;', '-2;')).amounts).toEqual([-500, -600, 200]);
  expect((await read('Valor;D/C', '5;D', '6;D', '-2;D')).faults).toEqual([[4, 'row_direction_conflict']]);
});

test('balances and totals count nowhere, and an entry of zero is ignored', async () => {
  const lines = [
    'Data;Conta;Histórico;Valor',
    '01/12/2026;;Saldo anterior;900,00',
    '05/12/2026;1101;Vendas;100,00',
    '05/12/2026;3101;Pão;-30,00',
    '05/12/2026;3101;Nada;0,00',
    'Total;;;70,00',
  ];
  const reading = await readLedger(lines, { company: 'a' });
  expect(reading).toMatchObject({ amounts: [10000, -3000], rowsIgnored: 1, errors: [], warnings: [] });
});
