import type { Page } from '@playwright/test';
import { invoiceXml } from '../apps/server/src/demo/invoice-xml';
import { expect, expectAccessible, shown, signIn, test, type Account } from './fixtures';

async function signInLive(page: Page, account: Account, path?: string) {
  const ready = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await signIn(page, account, path);
  await ready;
}

test('acceptance check 12: an invoice that another user imports is pushed, and is unread in the inbox', async ({
  page,
  browser,
  owner,
}) => {
  const company = await owner.addCompany('Company A');
  await signInLive(page, await owner.addMember('manager', [company.id]));
  const ownerPage = await browser.newPage({ locale: 'en-US' });
  await signInLive(ownerPage, owner, '/alerts');
  await owner.importFile('invoice', 'invoice.xml', invoiceXml({ number: 77, recipient: { cnpj: company.cnpj } }));

  await expect(page.getByTestId('alert-banner')).toContainText('New invoice received');
  await expect(ownerPage.getByTestId('alert-row')).toHaveText([/Import finished/]);
  await page.getByRole('tab', { name: /1\s*Alerts/ }).click();
  await expect(page.getByRole('button', { name: 'Mark as read: New invoice received' })).toBeVisible();
  await expectAccessible(page);

  await page.getByTestId('alert-row').getByText('NF-e 77').click();
  await expect(page).toHaveURL(/\/invoices\/\w+$/);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
  await ownerPage.close();
});

test('a fed sale moves an open dashboard with no reload, and reaches a target', async ({ page, owner }) => {
  // As on the demo's plain HTTP address, where browsers leave it out.
  await page.addInitScript(() => Reflect.deleteProperty(Crypto.prototype, 'randomUUID'));
  const company = await owner.addCompany('Company A');
  await signIn(page, owner, '/targets');
  await shown(page, 'Company A').click();
  await page.getByLabel('Daily target').fill('40');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(shown(page, 'R$ 40.00')).toBeVisible();

  const { key } = await owner.api('POST', '/feed-keys', { companyId: company.id, label: 'Till' });
  await signInLive(page, owner);
  await expect(page.getByTestId('dashboard-total')).toHaveText('R$ 0.00');
  const sale = {
    externalId: '1',
    occurredAt: new Date().toISOString(),
    payments: [{ paymentMethod: 'pix', amount: '42.50' }],
  };
  await owner.api('POST', '/feed/sales', { sales: [sale] }, key);
  await expect(page.getByTestId('alert-banner')).toContainText('Daily target reached');
  // Well before the 30 s refresh could have done it.
  await expect(page.getByTestId('dashboard-total')).toHaveText('R$ 42.50');
});

test('an alert of another network opens there', async ({ page, owner }) => {
  const home = owner.networkId;
  await owner.createNetwork('Other Network');
  const { key } = await owner.api('POST', '/feed-keys', {
    companyId: (await owner.addCompany('Far')).id,
    label: 'Till',
  });
  owner.networkId = home;
  await signInLive(page, owner, '/hourly');
  const order = {
    platform: 'Rappi',
    externalId: '9',
    placedAt: new Date().toISOString(),
    value: '55.00',
    status: 'cancelled',
  };
  await owner.api('POST', '/feed/delivery-orders', { orders: [order] }, key);

  await page.getByTestId('alert-banner').getByText('Delivery order cancelled').click();
  await expect(page).toHaveURL(/\/delivery$/);
  await expect(shown(page, 'Rappi').first()).toBeVisible();
});

test('a feed key is shown once, and revoked after a question', async ({ page, owner }) => {
  await owner.addCompany('Company A');
  await signIn(page, owner, '/feed-keys');
  await page.getByRole('button', { name: 'New feed key' }).click();
  await page.getByRole('button', { name: /^Company/ }).click();
  await shown(page, 'Company A').click();
  await page.getByLabel('Name').fill('Front till');
  await page.getByRole('button', { name: 'Create key' }).click();
  await expect(page.getByTestId('feed-key')).toHaveText(/^ffm_/);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Revoke Front till' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(shown(page, 'No feed keys')).toBeVisible();
});
