import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { Account, day, expect, expectAccessible, signIn, test } from './fixtures';
import { fillCompany } from './support/books';

const NAME = 'Sabor Brasileiro Comércio de Alimentos Morumbi';

/** Every route's file, so that a new screen is walked without being listed. */
const files = readdirSync(join(__dirname, '../apps/mobile/app'), { recursive: true, encoding: 'utf8' })
  .map((file) => file.replaceAll('\\', '/'))
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .sort();
const pathOf = (file: string) => `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`;
const signedInPaths = files.filter((file) => /^\((account|network)\)/.test(file)).map(pathOf);
const signedOutPaths = files.map(pathOf).filter((path) => !signedInPaths.includes(path));

/** The preview needs a picked file. `imports.spec.ts` checks it with one. */
const redirects: Record<string, string> = { '/imports/create': '/imports' };

test.use({ viewport: { width: 360, height: 740 }, locale: 'pt-BR' });
test.describe.configure({ mode: 'parallel' });

/** Fills the network, and answers the id that each folder's `[id]` route opens. */
async function fillNetwork(owner: Account): Promise<Record<string, string>> {
  const [company, other] = [
    await owner.addCompany(`${NAME} Ltda`),
    await owner.addCompany(`${NAME} II Ltda`, { establishmentType: 'drive_thru' }),
  ];
  await owner.addMember('manager', [company.id]);
  await fillCompany(owner, company, NAME, '987654321.09');
  await owner.importSales([0, -7].map((offset) => ({ cnpj: other.cnpj, date: day(offset), total: '8765432.10' })));
  const first = async (list: string) => (await owner.api('GET', `${list}?from=${day()}&to=${day()}`)).items[0];
  return {
    accounts: (await first('/accounts')).id,
    breakdown: company.id,
    companies: company.id,
    imports: (await first('/imports')).id,
    invoices: (await first('/invoices')).id,
    members: (await first('/members')).id,
    products: (await first('/products')).productId,
    targets: company.id,
    transactions: (await first('/transactions')).id,
  };
}

function addressOf(path: string, ids: Record<string, string>) {
  if (path === '/companies/terminal') return `${path}?companyId=${ids.companies}`;
  if (!path.includes('[')) return path;
  const id = ids[path.split('/')[1]];
  if (!id) throw new Error(`Give ${path} a record in fillNetwork`);
  return path.replace(/\[\w+\]/, id);
}

/** Runs in the page. */
function findLayoutFaults() {
  const isShown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const describe = (element: Element) => element.ariaLabel ?? element.textContent?.slice(0, 60);
  const controls = 'a, button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]';
  const small = [...document.querySelectorAll(controls)].filter(isShown).filter((control) => {
    // A switch has the platform's size, and its label beside it toggles it too.
    const target = control.role === 'switch' ? control.parentElement!.previousElementSibling! : control;
    const { width, height } = target.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < 44;
  });

  const scrollsSideways = (element: Element | null): boolean =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const outside = [...document.querySelectorAll(`[dir=auto], ${controls}`)].filter(isShown).filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
  });
  return [
    ...small.map((control) => `under 44 points: ${describe(control)}`),
    ...outside.map((element) => `past the edge: ${describe(element)}`),
    ...(document.documentElement.scrollWidth > innerWidth ? ['the page scrolls sideways'] : []),
  ];
}

async function walk(page: Page, addresses: string[]) {
  const errors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(`${page.url()}: ${message.text()}`));
  for (const address of addresses) {
    await test.step(address, async () => {
      await page.emulateMedia({ colorScheme: 'light' });
      await page.goto(address, { waitUntil: 'networkidle' });
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect(page.getByRole('progressbar', { name: 'Carregando…' })).toHaveCount(0);
      await expect(page).toHaveURL(redirects[address] ?? address);
      expect.soft(await page.evaluate(findLayoutFaults), address).toEqual([]);
      await expectAccessible(page);

      await page.emulateMedia({ colorScheme: 'dark' });
      await expect(page.getByRole('heading').first()).toHaveCSS('color', 'rgb(236, 237, 238)');
      await expectAccessible(page, ['color-contrast']);
    });
  }
  expect(errors).toEqual([]);
}

test('every signed-out screen is accessible and fits a small phone, light and dark', async ({ page }) => {
  await walk(page, signedOutPaths);
});

const PARTS = 4;
for (let part = 0; part < PARTS; part++) {
  test(`every signed-in screen is accessible and fits a small phone, light and dark (${part + 1} of ${PARTS})`, async ({
    page,
    server,
  }) => {
    test.slow();
    const owner = await Account.register(server.url, 'Owner', 'pt-BR');
    await owner.createNetwork(`Grupo ${NAME}`);
    const ids = await fillNetwork(owner);
    await signIn(page, owner);
    await expect(page.getByTestId('dashboard-total')).toBeVisible();
    const paths = signedInPaths.filter((_, index) => index % PARTS === part);
    await walk(
      page,
      paths.map((path) => addressOf(path, ids)),
    );
  });
}
