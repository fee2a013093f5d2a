import type { Page } from '@playwright/test';
import { day, expect, expectAccessible, openFromMenu, shown, signIn, test, type Account } from './fixtures';

const total = (page: Page) => page.getByTestId('dashboard-total');
const filterBar = (page: Page) => page.getByTestId('filter-bar').filter({ visible: true });

async function seedSales(owner: Account) {
  const store = await owner.addCompany('Company A');
  const driveThru = await owner.addCompany('Company B', { establishmentType: 'drive_thru' });
  await owner.importSales([
    { cnpj: store.cnpj, total: '1000.10' },
    { cnpj: store.cnpj, total: '40.00', date: day(-3) },
    { cnpj: driveThru.cnpj, total: '200.20', payment_method: 'cash' },
    { cnpj: driveThru.cnpj, total: '50.00' },
  ]);
  return { store, driveThru };
}

test('acceptance check 2: with no data the dashboard shows zeros, no average and a prompt to import', async ({
  page,
  owner,
}) => {
  await owner.addCompany('Company A');
  await owner.addCompany('Company B');
  await signIn(page, owner);
  await expect(total(page)).toHaveText('R$ 0.00');
  await expect(page.getByTestId('dashboard-tickets')).toHaveText('0');
  await expect(page.getByTestId('dashboard-average')).toHaveText('—');
  await page.getByRole('button', { name: 'Import sales' }).click();
  await expect(page).toHaveURL(/\/imports/);
});

test('acceptance check 4: the drive-thru card opens a breakdown of drive-thru companies only', async ({
  page,
  owner,
}) => {
  await seedSales(owner);
  await signIn(page, owner);
  await page.getByTestId('type-drive_thru').click();
  await expect(page.getByRole('heading', { name: 'Company breakdown' })).toBeVisible();
  await expect(shown(page, 'Company B')).toBeVisible();
  await expect(shown(page, 'Company A')).toHaveCount(0);

  await page.getByRole('button', { name: 'Remove Drive-thru' }).click();
  await expect(shown(page, 'Company A')).toBeVisible();
  await shown(page, 'Company B').click();
  await expect(page.getByTestId('by-payment')).toContainText(/Cash\s*R\$\s200\.20\s*80\.0%\s*Pix\s*R\$\s50\.00/);
});

test('acceptance check 5: the filter persists after a relaunch', async ({ page, owner }) => {
  await seedSales(owner);
  await signIn(page, owner);
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('button', { name: 'Companies: All companies' }).click();
  await page.getByRole('checkbox', { name: /Company A/ }).click();
  await page.getByRole('button', { name: 'Apply (1)' }).click();
  await expect(total(page)).toHaveText('R$ 1,040.10');

  await page.reload();
  await expect(total(page)).toHaveText('R$ 1,040.10');
  await openFromMenu(page, 'Company breakdown');
  await expect(filterBar(page).getByRole('radio', { name: '7 days' })).toBeChecked();
  await expect(filterBar(page)).toContainText('Company A');
});

test("acceptance check 10: an undone batch's sales leave the dashboard", async ({ page, owner }) => {
  const { store } = await seedSales(owner);
  const batch = await owner.importSales([{ cnpj: store.cnpj, total: '7.00' }]);
  await signIn(page, owner);
  await expect(total(page)).toHaveText('R$ 1,257.30');
  await owner.api('POST', `/imports/${batch.id}/undo`);
  await expect(total(page)).toHaveText('R$ 1,250.30', { timeout: 40_000 });
});

test('acceptance check 11: offline, the dashboard shows cached figures under the banner, and Imports is disabled', async ({
  page,
  context,
  owner,
}) => {
  const { store } = await seedSales(owner);
  await signIn(page, owner);
  await expect(total(page)).toHaveText('R$ 1,250.30');

  await page.getByRole('tab', { name: 'More' }).click();
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(shown(page, /^Offline — data as of \d\d:\d\d$/)).toBeVisible();
  await expect(total(page)).toHaveText('R$ 1,250.30');
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: 'Imports' })).toBeDisabled();

  await owner.importSales([{ cnpj: store.cnpj, total: '9.70' }]);
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await context.setOffline(false);
  await expect(total(page)).toHaveText('R$ 1,260.00');
  await expect(shown(page, /^Offline/)).toHaveCount(0);
});

test('a custom range is checked before it applies', async ({ page, owner }) => {
  await seedSales(owner);
  await signIn(page, owner);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('To', { exact: true }).fill(day(-1));
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(shown(page, /^The end cannot come before the start/)).toBeVisible();
  await page.getByLabel('From', { exact: true }).fill(day(-5));
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(total(page)).toHaveText('R$ 40.00');
});

test('among 200 companies, a search ignores accents and picks all that it finds', async ({ page, owner }) => {
  for (let index = 0; index < 200; index++)
    await owner.addCompany(`${index < 197 ? 'Campinas' : 'São Paulo'} ${index}`);
  await signIn(page, owner);
  await page.getByRole('button', { name: 'Companies: All companies' }).click();
  await page.getByRole('searchbox').fill('sao paulo');
  await page.getByRole('button', { name: 'Select these 3' }).click();
  await page.getByRole('button', { name: 'Apply (3)' }).click();
  await expect(filterBar(page)).toContainText('3 companies');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious in the ${colorScheme} dashboard, its filter and the breakdown`, async ({
    page,
    owner,
  }) => {
    const { store } = await seedSales(owner);
    await page.emulateMedia({ colorScheme });
    await signIn(page, owner);
    await page.getByRole('radio', { name: '7 days' }).click();
    await expect(total(page)).toHaveText('R$ 1,290.30');
    await expectAccessible(page);
    await page.getByRole('button', { name: /^Companies:/ }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectAccessible(page);
    for (const path of ['/breakdown', `/breakdown/${store.id}`]) {
      await page.goto(path);
      await expect(shown(page, 'R$ 1,040.10').first()).toBeVisible();
      await expectAccessible(page);
    }
  });
}

test.describe('on a desktop, in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  for (const width of [768, 1280]) {
    test(`${width} wide, the filter's company stays on one line beside dates with years`, async ({ page, owner }) => {
      const long = 'Sabor Brasileiro Comércio de Alimentos Morumbi Ltda';
      await owner.addCompany(long);
      await owner.addCompany('Company B');
      await page.setViewportSize({ width, height: 800 });
      await signIn(page, owner, '/invoices');
      await filterBar(page).getByRole('radio', { name: 'Outro' }).click();
      await page.getByRole('radio', { name: '12 meses' }).click();
      const heightOf = async (text: RegExp) => (await filterBar(page).getByText(text).boundingBox())!.height;
      await expect(filterBar(page).getByText(/\d{4} – /)).toBeVisible();
      expect(await heightOf(/Todas as empresas/)).toBeLessThan(36);

      await filterBar(page)
        .getByRole('button', { name: /^Empresas:/ })
        .click();
      await page.getByRole('checkbox', { name: long }).click();
      await page.getByRole('button', { name: 'Aplicar (1)' }).click();
      expect(await heightOf(/Morumbi/)).toBeLessThan(36);
    });
  }

  test('the add button stands clear of the list', async ({ page, owner }) => {
    await owner.addCompany('Company A');
    await page.setViewportSize({ width: 1280, height: 800 });
    await signIn(page, owner, '/companies');
    const card = (await page.getByRole('button', { name: /Company A/ }).boundingBox())!;
    const add = (await page.getByRole('button', { name: 'Adicionar empresa' }).boundingBox())!;
    expect(add.x).toBeGreaterThanOrEqual(card.x + card.width);
  });
});
