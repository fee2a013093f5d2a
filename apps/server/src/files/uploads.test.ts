import { expect, test } from 'vitest';
import { CNPJS, createNetwork, csvFile } from '../../test/client';
import { useTestServer } from '../../test/server';

const server = useTestServer();
const tillFile = (day, amount = '1.250') => csvFile('Quando;Loja;Quanto;Como', `${day};${CNPJS.a};${amount};Pix`);
const columns = { date: 0, cnpj: 1, total: 2, payment_method: 3 };

test('a file with unknown headers answers 422 with them', async () => {
  const { admin } = await createNetwork(server.url);
  expect(await admin.upload('sales', tillFile('01/12/2026'))).toMatchObject({
    status: 422,
    body: { code: 'columns_missing', headers: ['Quando', 'Loja', 'Quanto', 'Como'] },
  });
});

test('choices are remembered once they are committed, in that network and for that kind only', async () => {
  const [{ admin }, other] = [await createNetwork(server.url), await createNetwork(server.url)];
  const { signature } = (await admin.upload('sales', tillFile('01/12/2026'))).body;
  const choosing = (choice) => ({ choices: JSON.stringify([{ signature, ...choice }]) });

  await admin.preview('sales', tillFile('01/12/2026'), choosing({ columns }));
  expect((await admin.upload('sales', tillFile('02/12/2026'))).status).toBe(422);
  await admin.importFiles('sales', tillFile('01/12/2026', '5'), choosing({ columns }));
  await admin.importFiles('sales', tillFile('02/12/2026'), choosing({ numberFormat: 'decimal_comma' }));

  const later = await admin.preview('sales', tillFile('03/12/2026'));
  expect(later).toMatchObject({ total: '1250.00', tables: [{ remembered: true, columns }] });
  expect((await admin.upload('ledger', tillFile('03/12/2026'))).body.columns).toEqual({});
  expect((await other.admin.upload('sales', tillFile('03/12/2026'))).status).toBe(422);
});

test.each(['{', '{}', '[{"signature":"x","columns":{"total":-1}}]'])('the choices %s answer 400', async (choices) => {
  const { admin } = await createNetwork(server.url);
  expect((await admin.upload('sales', tillFile('01/12/2026'), { choices })).status).toBe(400);
});

test("a company outside the uploader's scope reads like one that does not exist", async () => {
  const { admin, b } = await createNetwork(server.url);
  const controller = await admin.addMember('controller', [b]);
  const rows = [CNPJS.a, CNPJS.c].map((cnpj) => `2026-12-01,${cnpj},10.00,pix`);
  const { errors } = await controller.preview('sales', csvFile('date,cnpj,total,payment_method', ...rows));
  expect(errors.map(({ code }) => code)).toEqual(['row_company_unknown', 'row_company_unknown']);
});

test.each([
  ['sales', 'en', '58.50'],
  ['sales', 'pt-BR', '58.50'],
  ['ledger', 'en', '15000.00'],
  ['ledger', 'pt-BR', '15000.00'],
])('the %s template in %s imports nothing as it is, and its example once given a CNPJ', async (kind, locale, total) => {
  const { admin } = await createNetwork(server.url);
  const template = String((await admin.send('GET', `/import-templates/${kind}`, { query: { locale } })).bytes);
  expect((await admin.preview(kind, csvFile(template))).rowsOk).toBe(0);
  const filled = csvFile(template.replaceAll('00.000.000/0000-00', CNPJS.a));
  expect(await admin.preview(kind, filled)).toMatchObject({ total, errors: [] });
});
