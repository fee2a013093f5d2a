import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { Account, expect, expectAccessible, openFromMenu, PASSWORD, shown, signIn, test } from './fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function typeCredentials(page: Page, email: string, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

test('acceptance check 1: a new account creates a network, and a company needs a valid CNPJ', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create account').click();
  await field(page, 'Your name').fill('Owner');
  await typeCredentials(page, 'first-owner@example.com');

  await button(page, 'Create network').click();
  await field(page, 'Network name').fill('Rede Sabor');
  await button(page, 'Create network').click();

  await expect(shown(page, 'Add your first company')).toBeVisible();
  await button(page, 'Add company').click();
  await field(page, 'Legal name').fill('Sabor Centro Ltda');
  await field(page, 'CNPJ').fill('11222333000180');
  await field(page, 'Segment').fill('Food');
  await button(page, 'Save').click();
  await expect(shown(page, 'Invalid CNPJ. Check its 14 characters')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'CNPJ').fill('11222333000181');
  await button(page, 'Save').click();
  await expect(shown(page, 'Sabor Centro Ltda')).toBeVisible();
  await expect(shown(page, '11.222.333/0001-81 · Food')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('dashboard-total')).toBeVisible();
});

test('an invite link takes a newcomer through registration into their own company', async ({
  page,
  owner,
  browser,
}) => {
  const [a, b] = [await owner.addCompany('Company A'), await owner.addCompany('Company B')];
  await owner.importSales([
    { cnpj: a.cnpj, total: '100.00' },
    { cnpj: b.cnpj, total: '25.00' },
  ]);
  await signIn(page, owner, '/members');
  await button(page, 'Invite member').click();
  await field(page, 'Email').fill('manager@example.com');
  await button(page, 'Create invite').click();
  await expect(shown(page, 'Choose at least one company')).toBeVisible();
  await button(page, /^Companies/).click();
  await page.getByRole('checkbox', { name: /Company B/ }).click();
  await button(page, 'Apply (1)').click();
  await button(page, 'Create invite').click();
  const link = await page.getByTestId('invite-link').innerText();
  await button(page, 'Done').click();
  await expect(shown(page, 'Pending')).toBeVisible();

  const guest = await (await browser.newContext()).newPage();
  await guest.goto(link);
  await expect(shown(guest, 'You are invited to Test Network')).toBeVisible();
  await button(guest, 'Create account').click();
  await expect(field(guest, 'Email')).toHaveValue('manager@example.com');
  await field(guest, 'Your name').fill('Manager');
  await typeCredentials(guest, 'manager@example.com');
  await button(guest, 'Accept the invite').click();
  await expect(guest.getByTestId('dashboard-total')).toHaveText(/25\.00/);

  await page.reload();
  await button(page, /^Manager/).click();
  await button(page, 'Revoke access').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke access' }).click();
  await expect(shown(page, 'manager@example.com')).toBeHidden();
  await guest.reload();
  await expect(shown(guest, 'Start with your network')).toBeVisible();
  await guest.context().close();
});

test('an invite code, typed before signing in, adds a second network to switch to', async ({ page, owner }) => {
  const other = await Account.register(owner.url);
  await other.createNetwork('Other Network');
  await other.importSales([{ cnpj: (await other.addCompany('Other Company')).cnpj, total: '77.00' }]);
  await owner.importSales([{ cnpj: (await owner.addCompany('Own Company')).cnpj, total: '11.00' }]);
  const { inviteToken } = await other.api('POST', '/members', {
    email: owner.email,
    role: 'controller',
    companyIds: [],
  });

  await page.goto('/');
  await button(page, 'I have an invite code').click();
  await field(page, 'Invite code or link').fill(inviteToken.toLowerCase());
  await button(page, 'Continue').click();
  await button(page, 'I already have an account').click();
  await typeCredentials(page, owner.email);
  await button(page, 'Accept the invite').click();
  const total = page.getByTestId('dashboard-total').filter({ visible: true });
  await expect(total).toHaveText(/77\.00/);

  await openFromMenu(page, 'Switch network');
  await button(page, /^Test Network/).click();
  await expect(total).toHaveText(/11\.00/);
});

test('an expired session returns to Sign-in and keeps the filters', async ({ page, owner }) => {
  await owner.addCompany('Company A');
  await page.goto('/');
  await typeCredentials(page, owner.email, 'not the password');
  await expect(shown(page, 'Wrong email or password')).toBeVisible();
  await typeCredentials(page, owner.email);
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  expect(await page.evaluate(() => document.cookie + JSON.stringify(localStorage))).not.toMatch(/refresh|accessToken/i);

  // An open app would hear of it through its socket, and might be signed out before it is launched again.
  await page.goto('/api/health');
  await owner.api('POST', '/me/password', { currentPassword: PASSWORD, newPassword: 'another long phrase' });
  await page.goto('/');
  await expect(shown(page, 'Your session has ended. Sign in again.')).toBeVisible();
  await typeCredentials(page, owner.email, 'another long phrase');
  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
});

test('a terminal is added, and a company with sales is deactivated by typing its name', async ({ page, owner }) => {
  const company = await owner.addCompany('Company A');
  await owner.importSales([{ cnpj: company.cnpj, total: '10.00' }]);
  await signIn(page, owner, '/companies');
  await button(page, /^Company A/).click();
  await button(page, 'Add terminal').click();
  await field(page, 'Code').fill('01');
  await field(page, 'Name').fill('Front counter');
  await button(page, 'Save').click();
  await expect(button(page, /^Front counter/)).toBeVisible();

  await button(page, 'Delete company').click();
  await expect(button(page, 'Deactivate')).toBeDisabled();
  await field(page, 'Type "Company A" to confirm').fill('company a');
  await button(page, 'Deactivate').click();
  await expect(button(page, 'Reactivate')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Deactivated')).toBeVisible();
});

test("a sole member's deletion request can be cancelled, and signing out ends the session", async ({ page, owner }) => {
  await signIn(page, owner);
  await openFromMenu(page, 'Settings');
  await expectAccessible(page);
  await button(page, 'Request data deletion').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete my data').click();
  await field(page, 'Type "Test Network" to confirm').fill('Test Network');
  await button(page, 'Delete').click();
  await button(page, 'Cancel the deletion').click();
  await expect(button(page, 'Request data deletion')).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.context().cookies()).toEqual([]);
});

test('the link that `ffm reset-password` prints sets a new password', async ({ page, owner, server }) => {
  const env = { DATA_DIR: server.dataDir, PUBLIC_URL: server.url };
  const cli = join(__dirname, '../dist/server/cli.mjs');
  const printed = execFileSync(process.execPath, [cli, 'reset-password', owner.email], { env, encoding: 'utf8' });
  await page.goto(/http\S+/.exec(printed)![0]);
  await field(page, 'New password').fill('password1');
  await button(page, 'Save the password').click();
  await expect(shown(page, 'This password is too easy to guess. Choose another')).toBeVisible();
  await field(page, 'New password').fill('another long phrase');
  await button(page, 'Save the password').click();
  await typeCredentials(page, owner.email, 'another long phrase');
  await expect(page.getByTestId('dashboard-total')).toBeVisible();
});

// Left to itself, zod compiles a schema on its third use. The `page` fixture fails on what the policy refuses.
test('refusal after refusal breaks no rule of the Content-Security-Policy', async ({ page, owner }) => {
  await page.goto('/');
  for (const attempt of [1, 2, 3, 4]) {
    const answer = page.waitForResponse('**/api/auth/login');
    await typeCredentials(page, owner.email, `wrong password ${attempt}`);
    await answer;
    await expect(shown(page, 'Wrong email or password')).toBeVisible();
  }
});
