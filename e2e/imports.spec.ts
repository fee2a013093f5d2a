import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { csvOf, day, expect, expectAccessible, openFromMenu, shown, signIn, test } from './fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const importTotal = (page: Page) => page.getByTestId('import-total').filter({ visible: true });

async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function select(page: Page, field: string, option: string) {
  await button(page, new RegExp(`^${field}`)).click();
  await page.getByRole('radio', { name: option }).click();
}

test('acceptance check 3: ten good rows are saved, two bad ones are listed, and the Dashboard has their sum', async ({
  page,
  owner,
}) => {
  await owner.addCompany('Store', { cnpj: '11222333000181' });
  await owner.addCompany('Drive', { cnpj: '12ABC34501DE35' });
  await signIn(page, owner);
  await openFromMenu(page, 'Imports');
  await expect(shown(page, 'Nothing imported yet')).toBeVisible();
  await expectAccessible(page);
  const sample = readFileSync(join(__dirname, '../apps/server/src/files/fixtures/ten-good-two-bad.csv'), 'utf8');
  await chooseFile(page, 'sales.csv', sample.replaceAll('2026-', '2024-'));

  await expect(importTotal(page)).toHaveText('R$ 400.00');
  await expect(page.getByTestId('import-errors')).toHaveText([
    /Line 6"2024-12-32" is not a valid date/,
    /Line 9The amount is missing/,
  ]);
  await expectAccessible(page);
  await button(page, 'Confirm import').click();
  await button(page, 'Show the imported period').click();

  await expect(page.getByTestId('dashboard-total')).toHaveText('R$ 400.00');
  expect((await owner.api('GET', '/dashboard?from=2024-12-01&to=2024-12-31')).tickets).toBe(10);
});

test('undo says what goes and what stays, and the batch shows as undone', async ({ page, owner }) => {
  const { cnpj } = await owner.addCompany('Store');
  const sale = (id: number) => ({ cnpj, sale_id: id, total: `${id}0.00` });
  const { id } = await owner.importSales([sale(1), sale(2), sale(3)]);
  await owner.importSales([sale(3), sale(4)]);
  await signIn(page, owner);
  await expect(page.getByTestId('dashboard-total')).toHaveText('R$ 100.00');

  await openFromMenu(page, 'Imports');
  await page.getByTestId('batch-card').filter({ hasText: '3 rows' }).click();
  await expect(page).toHaveURL(new RegExp(id));
  await button(page, 'Undo import').click();
  await expect(shown(page, /^2 sales will be removed\. 1 stays/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Undone')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(page.getByTestId('batch-card').filter({ hasText: 'Undone' })).toHaveCount(1);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(page.getByTestId('dashboard-total')).toHaveText('R$ 70.00');
});

test('the picker takes unknown columns and an open format, and the next such file needs neither', async ({
  page,
  owner,
}) => {
  await owner.addCompany('Store');
  await signIn(page, owner, '/imports');
  await chooseFile(page, 'till.csv', `Quando;Quanto;Pagamento\n${day()};1.250;Pix`);
  await expect(button(page, 'See the preview')).toBeDisabled();
  await expectAccessible(page);
  await select(page, 'Company of the file', 'Store');
  await select(page, 'Date', 'Quando');
  await select(page, 'Total', 'Quanto');
  await button(page, 'See the preview').click();

  await expect(button(page, 'Confirm import')).toBeDisabled();
  await button(page, 'Decimal comma (1.234,56)').click();
  await expect(importTotal(page)).toHaveText('R$ 1,250.00');
  await button(page, 'Confirm import').click();
  await expect(button(page, 'Open the Dashboard')).toBeVisible();

  await button(page, 'Back').click();
  await select(page, 'Company of the file', 'Store');
  await chooseFile(page, 'till.csv', `Quando;Quanto;Pagamento\n${day(-1)};2.000;Pix`);
  await expect(importTotal(page)).toHaveText('R$ 2,000.00');
  await expect(shown(page, /choices made for an earlier file/)).toBeVisible();
});

test('a file that was already imported adds nothing unless the user keeps its duplicates', async ({ page, owner }) => {
  const { cnpj } = await owner.addCompany('Store');
  const content = csvOf([{ date: day(), cnpj, total: '10.00', payment_method: 'pix' }]);
  await owner.importFile('sales', 'sales.csv', content);
  await signIn(page, owner, '/imports');
  await chooseFile(page, 'sales.csv', content);
  await expect(shown(page, /^There is nothing new/)).toBeVisible();
  await page.getByRole('switch', { name: 'Import 1 duplicate anyway' }).click();
  await button(page, 'Confirm import').click();
  await button(page, 'Open the Dashboard').click();
  await expect(page.getByTestId('dashboard-total')).toHaveText('R$ 20.00');
});

test('the ledger template, once given a CNPJ, imports and opens in Transactions', async ({ page, owner }) => {
  const { cnpj } = await owner.addCompany('Store');
  await signIn(page, owner, '/imports?kind=ledger');
  const download = page.waitForEvent('download');
  await button(page, 'Download the template').click();
  const template = readFileSync(await (await download).path(), 'utf8');
  await chooseFile(page, 'ledger.csv', template.replace('00.000.000/0000-00', cnpj).replace('2027-01-31', day(-400)));
  await expect(importTotal(page)).toHaveText('R$ 15,000.00');
  await button(page, 'Confirm import').click();
  await button(page, 'Show the imported period').click();
  await expect(shown(page, 'Vendas de janeiro')).toBeVisible();
});
