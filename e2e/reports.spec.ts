import type { Page } from '@playwright/test';
import { day, expect, expectAccessible, openFromMenu, shown, signIn, test } from './fixtures';

const filterBar = (page: Page) => page.getByTestId('filter-bar').filter({ visible: true });
const goBack = (page: Page) => page.getByRole('button', { name: 'Back' }).click();
const burger = { sku: 'B1', product: 'Burger', quantity: 2, unit_price: '25.00', total: '50.00' };

test('acceptance check 5: the filter follows from screen to screen, and outlasts a relaunch', async ({
  page,
  owner,
}) => {
  const [a, b] = [await owner.addCompany('Company A'), await owner.addCompany('Company B')];
  await owner.importSales([
    { ...burger, cnpj: a.cnpj, date: day(-6), time: '12:30' },
    { ...burger, cnpj: a.cnpj, date: day(-7), time: '12:30' },
    { ...burger, cnpj: b.cnpj, date: day(-1), time: '12:30' },
  ]);
  async function expectFiltered() {
    await expect(filterBar(page).getByRole('button', { name: 'Companies: Company A' })).toBeVisible();
    await expect(filterBar(page).getByRole('radio', { name: '7 days' })).toBeChecked();
    await expect(shown(page, 'R$ 50.00').first()).toBeVisible();
    await expect(shown(page, /R\$\s1[05]0\.00/)).toHaveCount(0);
  }

  await signIn(page, owner);
  await filterBar(page).getByRole('radio', { name: '7 days' }).click();
  await filterBar(page)
    .getByRole('button', { name: /^Companies/ })
    .click();
  await page.getByRole('checkbox', { name: /Company A/ }).click();
  await page.getByRole('button', { name: /^Apply/ }).click();
  await expectFiltered();

  await openFromMenu(page, 'Products');
  await expect(shown(page, '1. Burger')).toBeVisible();
  await expectFiltered();
  await expectAccessible(page);
  await goBack(page);
  await openFromMenu(page, 'Hourly analysis');
  await expect(page.getByLabel(/^Company A, No terminal, 12h: R\$\s50\.00$/)).toBeVisible();
  await expectFiltered();
  await expectAccessible(page);

  await page.goto('/');
  await expectFiltered();
});

test('acceptance check 10: an undone batch leaves the Dashboard and BI, and shows as undone', async ({
  page,
  owner,
}) => {
  const { cnpj } = await owner.addCompany('Company A');
  await owner.importSales([{ cnpj, total: '10.00' }]);
  await owner.importFile('sales', 'mistake.csv', `date,payment_method,cnpj,total\n${day()},pix,${cnpj},90.00`);
  async function expectEverywhere(total: string, other: string) {
    await page.getByRole('tab', { name: 'Dashboard' }).click();
    await expect(page.getByTestId('dashboard-total')).toHaveText(total);
    await openFromMenu(page, 'BI');
    for (const tab of ['Annual comparison', 'Between periods', 'By period', 'Sales by period']) {
      await page.getByRole('tab', { name: tab, exact: true }).click();
      await expect(page.getByRole('heading', { name: tab, exact: true })).toBeVisible();
      await expect(shown(page, total).first()).toBeVisible();
      await expect(shown(page, other)).toHaveCount(0);
    }
    await expectAccessible(page);
    await goBack(page);
  }

  await signIn(page, owner);
  await expectEverywhere('R$ 100.00', 'R$ 10.00');
  await openFromMenu(page, 'Imports');
  await page.getByRole('button', { name: /mistake\.csv/ }).click();
  await page.getByRole('button', { name: /^Undo/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Undo/ }).click();
  await expect(shown(page, 'Undone').first()).toBeVisible();
  while (!(await page.getByRole('tab', { name: 'Dashboard' }).isVisible())) await goBack(page);
  await expectEverywhere('R$ 10.00', 'R$ 100.00');
});

test("a product's costs give its marketing COGS and margin", async ({ page, owner }) => {
  await owner.importSales([{ ...burger, cnpj: (await owner.addCompany('Company A')).cnpj }]);
  await signIn(page, owner, '/products');
  const card = page.getByRole('button', { name: /Burger/ });
  await expect(card).toContainText('no cost');
  await card.click();
  await page.getByLabel('Unit cost').fill('9');
  await page.getByLabel('Marketing cost').fill('1,00');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(card).toContainText(/Marketing COGS\s*R\$\s20\.00\s*Margin\s*60\.0%/);
  await card.click();
  await expect(page.getByLabel('Unit cost')).toHaveValue('9.00');
});
