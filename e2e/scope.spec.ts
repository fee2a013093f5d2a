import type { Page } from '@playwright/test';
import { day, expect, shown, signIn, test } from './fixtures';
import { fillCompany } from './support/books';

/** Each screen that a manager can open, and what it shows of company B once it has loaded. */
const screens: Record<string, RegExp> = {
  '/': /R\$\s111\.11/,
  '/breakdown': /Bravo Ltda/,
  '/hourly': /Bravo till/,
  '/products': /Bravo burger/,
  '/delivery': /Bravo Eats/,
  '/bi': /R\$\s111\.11/,
  '/bi/between': /R\$\s111\.11/,
  '/bi/period': /R\$\s111\.11/,
  '/bi/daily': /R\$\s111\.11/,
  '/targets': /Bravo Ltda/,
  '/pnl': /R\$\s111\.11/,
  '/transactions': /Bravo takings/,
  '/transactions/create': /Bravo Ltda/,
  '/accounts': /Counter sales/,
  '/invoices': /Bravo supplier/,
  '/alerts': /Bravo Eats/,
  '/more': /Hourly analysis/,
  '/settings': /Language/,
};
const closedScreens = ['/imports', '/companies', '/members', '/feed-keys', '/accounts/create'];

/** Company A's name, its amount, and the sum of both companies. */
const LEAK = /Alpha|777\.77|888\.88/i;

async function expectNoLeak(page: Page) {
  expect(await page.locator('#root').innerHTML(), page.url()).not.toMatch(LEAK);
}

test('acceptance check 8: a manager of company B meets company A on no screen', async ({ page, owner }) => {
  test.slow();
  const [a, b] = [
    await owner.addCompany('Alpha Ltda', { establishmentType: 'kiosk' }),
    await owner.addCompany('Bravo Ltda'),
  ];
  const manager = await owner.addMember('manager', [b.id]);
  await fillCompany(owner, a, 'Alpha', '777.77');
  await fillCompany(owner, b, 'Bravo', '111.11');
  const answers: string[] = [];
  await page.route('**/api/**', async (route) => {
    const response = await route.fetch();
    answers.push(await response.text());
    await route.fulfill({ response });
  });
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => answers.push(String(payload))));

  await signIn(page, manager);
  for (const [path, own] of Object.entries({ ...screens, [`/breakdown/${b.id}`]: /Bravo meals/ })) {
    await page.goto(path);
    await expect(shown(page, own).first(), path).toBeVisible();
    await expectNoLeak(page);
    const companies = page.getByTestId('filter-bar').getByRole('button', { name: /^Companies/ });
    if (!(await companies.isVisible())) continue;
    await companies.click();
    await expect(page.getByRole('checkbox'), path).toHaveText([/All companies/, /Bravo Ltda/]);
  }

  for (const path of closedScreens) {
    await page.goto(path);
    await expect(shown(page, 'Your role does not open this screen'), path).toBeVisible();
    await expectNoLeak(page);
  }

  const firstOf = async (list: string) =>
    `${list}/${(await owner.api('GET', `${list}?from=${day()}&to=${day()}&companyIds=${a.id}`)).items[0].id}`;
  for (const path of [`/breakdown/${a.id}`, await firstOf('/invoices'), await firstOf('/transactions')]) {
    await page.goto(path);
    await expect(shown(page, /Not found|outside your access|undone/).first(), path).toBeVisible();
    await expectNoLeak(page);
  }

  await page.unrouteAll({ behavior: 'wait' });
  expect(answers.filter((answer) => LEAK.test(answer) || answer.includes(a.id) || answer.includes(a.cnpj))).toEqual([]);
});
