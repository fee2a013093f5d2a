import type { Page } from '@playwright/test';
import { invoiceXml } from '../apps/server/src/demo/invoice-xml';
import { day, expect, openFromMenu, shown, signIn, test } from './fixtures';

const cards = (page: Page) => page.getByTestId('invoice-card');
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const invoiceOf = (cnpj: string, number: number, date = day()) =>
  invoiceXml({ number, issuedAt: `${date}T00:00:00-03:00`, recipient: { cnpj } });

test('a list scrolled far keeps its place behind an invoice, and a search starts at the top', async ({
  page,
  owner,
}) => {
  const { cnpj } = await owner.addCompany('Store');
  const invoices = Array.from({ length: 300 }, (_, index) => invoiceOf(cnpj, index + 1).replace(/<\?xml.*?\?>/, ''));
  await owner.importFile('invoice', 'lot.xml', `<lote>${invoices.join('')}</lote>`);
  await signIn(page, owner, '/invoices');
  await cards(page).first().hover();
  let pages = 1;
  page.on('request', (request) => request.url().includes('cursor=') && pages++);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(pages).toBeGreaterThan(2);
  }).toPass({ intervals: [200] });

  const inTheMiddle = () =>
    page.evaluate(
      () =>
        [400, 420].map((y) => document.elementFromPoint(100, y).closest('[data-testid=invoice-card]')).find(Boolean)
          ?.textContent,
    );
  await expect(async () => {
    const before = await inTheMiddle();
    await page.waitForTimeout(300);
    expect([Boolean(before), await inTheMiddle()]).toEqual([true, before]);
  }).toPass();
  const opened = cards(page).filter({ hasText: await inTheMiddle() });
  await opened.click();
  await expect(page.getByTestId('danfe')).toBeVisible();
  await expect(opened).toBeHidden();
  expect(await cards(page).count()).toBeLessThan(30);
  await button(page, 'Back').click();
  await expect(opened).toBeInViewport();

  await page.getByRole('searchbox').fill('fornecedor');
  await expect(shown(page, '300 purchases')).toBeInViewport();
});

test('an imported invoice is shown, whatever company filter and search were hiding it', async ({ page, owner }) => {
  const { cnpj } = await owner.addCompany('Store');
  await owner.addCompany('Kiosk');
  await signIn(page, owner, '/invoices');
  await page
    .getByTestId('filter-bar')
    .getByRole('button', { name: /All companies/ })
    .click();
  await page.getByRole('checkbox', { name: /Kiosk/ }).click();
  await page.getByRole('button', { name: /Apply/ }).click();
  await page.getByRole('searchbox').fill('nothing like it');
  await openFromMenu(page, 'Imports');
  await page.getByRole('radio', { name: 'Invoices' }).click();

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (await chooser).setFiles({ name: 'new.xml', mimeType: 'text/xml', buffer: Buffer.from(invoiceOf(cnpj, 7)) });
  await button(page, 'Confirm import').click();
  await expect(shown(page, /The filter shows only some companies/)).toBeVisible();
  await button(page, 'Show the imported period').click();
  await expect(cards(page).filter({ visible: true })).toHaveText([/No\. 7/]);
});
