import { toCentavos } from '@ffm/models';
import { expect, expectAccessible, openFromMenu, shown, signIn, test } from './fixtures';
import { importLedger } from './support/books';

test("acceptance check 7: the P&L opens down to an account's transactions, which add up to its line", async ({
  page,
  owner,
}) => {
  const { cnpj } = await owner.addCompany('Company A');
  await importLedger(owner, [
    { cnpj, account: '1101', description: 'Lunch', amount: '1000.10' },
    { cnpj, account: '1101', description: 'Dinner', amount: '200.20' },
    { cnpj, account: '1101', description: 'Correction', amount: '50.00', direction: 'debit' },
    { cnpj, account: '1104', description: 'Apps', amount: '300.00' },
    { cnpj, account: '4401', description: 'Rent', amount: '400.00', direction: 'debit' },
  ]);
  await signIn(page, owner);
  await openFromMenu(page, 'P&L');
  await expect(shown(page, 'R$ 1,050.30')).toBeVisible();
  await page.getByRole('button', { name: /^Revenue/ }).click();
  await page.getByRole('button', { name: /^Sales R/ }).click();
  const line = page.getByRole('link', { name: /Counter sales/ });
  await expect(line).toContainText('R$ 1,150.30');
  await expectAccessible(page);
  await line.click();

  const entries = page.getByTestId('transaction');
  await expect(entries).toHaveCount(3);
  const amounts = await entries.getByText(/R\$/).allTextContents();
  expect(amounts.reduce((sum, text) => sum + toCentavos(text.replace(/[^-\d.]/g, '')), 0)).toBe(115_030);
  await expect(shown(page, 'R$ 1,150.30')).toBeVisible();
  await expectAccessible(page);
});

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR' });

  test('an entry is typed the Brazilian way, saved once by a double tap, edited and deleted', async ({
    page,
    owner,
  }) => {
    await owner.addCompany('Company A');
    await signIn(page, owner, '/transactions');
    await page.getByRole('button', { name: 'Adicionar lançamento' }).click();
    await page.getByRole('button', { name: 'Conta: Escolher' }).click();
    await page
      .getByRole('dialog')
      .getByRole('searchbox')
      .or(page.getByRole('dialog').getByRole('textbox'))
      .fill('4401');
    await page.getByRole('radio', { name: /4401/ }).click();
    await page.getByLabel('Descrição').fill('Aluguel de março');
    await page.getByLabel('Valor').fill('1.234,5');
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Salvar' }).dblclick();

    const entries = page.getByTestId('transaction');
    await expect(entries).toHaveText([/Aluguel de março.*-R\$\s1\.234,50/]);
    await entries.click();
    await page.getByLabel('Valor').fill('99');
    await page.getByRole('button', { name: 'Salvar' }).click();
    await expect(entries).toHaveText([/-R\$\s99,00/]);

    await entries.click();
    await expect(page.getByLabel('Valor')).toHaveValue('99,00');
    await page.getByLabel('Valor').fill('1');
    await page.getByRole('button', { name: 'Excluir lançamento' }).click();
    await page.getByRole('button', { name: 'Excluir', exact: true }).click();
    await expect(shown(page, 'Nenhum lançamento neste período')).toBeVisible();
  });
});

test('an account is added to the chart, and archived when it has entries', async ({ page, owner }) => {
  const { cnpj } = await owner.addCompany('Company A');
  await signIn(page, owner, '/accounts');
  await page.getByRole('button', { name: 'Add an account' }).click();
  await page.getByLabel('Name').fill('Catering');
  await page.getByLabel('Code').fill('1101');
  await page.getByRole('button', { name: /^Group/ }).click();
  await page.getByRole('radio', { name: 'Revenue' }).click();
  await page.getByRole('radio', { name: 'Sales', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(shown(page, 'Another account has this code')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Code').fill('1105');
  await page.getByRole('button', { name: 'Save' }).click();

  const row = page.getByRole('button', { name: /1105 \(\+\)\sCatering/ });
  await row.click();
  await importLedger(owner, [{ cnpj, account: '1105', description: 'Party', amount: '1.00' }]);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(row).toContainText('Archived');
  await expectAccessible(page);
});
