import { test as base, expect, type Page } from '@playwright/test';
import { Account, PASSWORD } from './support/account';
import { startServer } from './support/server';

export { expect };
export { Account, csvOf, day, newCnpj, PASSWORD } from './support/account';

/** Each worker has a real server, and each test that asks for `owner` has a new user and network on it. */
export const test = base.extend<{ owner: Account }, { server: Awaited<ReturnType<typeof startServer>> }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  owner: async ({ server }, use) => {
    const owner = await Account.register(server.url);
    await owner.createNetwork();
    await use(owner);
  },
  page: async ({ page }, use) => {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    // A refused script or `eval` may be caught by its library, so the refusal itself is made an error.
    await page.addInitScript(() =>
      addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
        throw new Error(`The Content-Security-Policy's ${violatedDirective} refused ${blockedURI}`);
      }),
    );
    await use(page);
    expect(crashes).toEqual([]);
  },
});

/** Opens the app at `path` with the session that signing in leaves: its cookie and the saved profile. */
export async function signIn(page: Page, account: Account, path = '/') {
  const data = { email: account.email, password: PASSWORD, useCookie: true };
  await expect(await page.request.post(`${account.url}/api/auth/login`, { data })).toBeOK();
  const state = { me: await account.api('GET', '/me'), networkId: account.networkId || null, biometricLock: false };
  await page.goto(`${account.url}/api/health`);
  await page.evaluate((saved) => localStorage.setItem('ffm.session', saved), JSON.stringify({ state, version: 0 }));
  await page.goto(account.url + path);
}

/** Screens under the current one stay in the page, so text is looked for among what is visible. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function openFromMenu(page: Page, label: string) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: label, exact: true }).click();
}

/** Runs every rule of axe, or only those named. */
export async function expectAccessible(page: Page, runOnly?: string[]) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(require('axe-core').source);
  const { violations } = await page.evaluate((options) => (window as any).axe.run(options), { runOnly });
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n')}`)).toEqual(
    [],
  );
}
