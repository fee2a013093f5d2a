import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { eventXml, inventedKey, invoiceXml, type InventedInvoice } from '../apps/server/src/demo/invoice-xml';
import { scanBarcodes } from '../packages/nfe/test/scanner';
import { day, expect, expectAccessible, shown, signIn, test, type Account } from './fixtures';

const SUPPLIER = { cnpj: '00011122000183', name: 'Grão & Cia Distribuidora' };
const SUPPLIER_WITH_LETTERS = { cnpj: '12ABC34501DE35', name: 'Açaí do Norte' };

const AT_THE_LIMITS: Partial<InventedInvoice> = {
  issuer: { ...SUPPLIER, name: 'COOPERATIVA AGROINDUSTRIAL DOS PRODUTORES DO VALE DO SÃO JOÃO' },
  items: Array.from({ length: 990 }, (_, index) => ({
    code: index === 0 ? 'W'.repeat(60) : `P${index + 1}`,
    description: `Produto ${index + 1} ${index === 0 ? 'M'.repeat(110) : 'com nome comprido '.repeat(index % 6)}`,
    quantity: index === 0 ? '12345.6789' : '2.0000',
    unitPrice: index === 0 ? '54321.9876' : '10.50',
  })),
  instalments: 120,
  notes: `${'Observação do emitente. '.repeat(200)}${'X'.repeat(180)} FIM DAS OBSERVAÇÕES`,
  hasReformTaxes: true,
};

/** Imports an invoice of today for a new company. */
async function receive(owner: Account, changes: Partial<InventedInvoice> = {}) {
  const { cnpj } = await owner.addCompany('Loja Centro');
  const invoice = { number: 1, issuedAt: `${day()}T00:00:00-03:00`, issuer: SUPPLIER, recipient: { cnpj }, ...changes };
  const [key, xml] = [inventedKey(invoice), invoiceXml(invoice)];
  const batch = await owner.importFile('invoice', 'invoice.xml', xml);
  const { items } = await owner.api('GET', `/invoices?from=${day(-1)}&to=${day(1)}&search=${key}`);
  return { invoice, key, xml, batch, path: `/invoices/${items[0].id}` };
}

/** What sticks out of the window, or out of the box that holds it, among the parts of the sheet now drawn. */
function overflowing(page: Page) {
  return page
    .getByTestId('danfe')
    .evaluate((sheet) =>
      [sheet, ...sheet.querySelectorAll('div')]
        .filter(
          (part) => part.getBoundingClientRect().right > innerWidth + 1 || part.scrollWidth > part.clientWidth + 1,
        )
        .map((part) => part.textContent.slice(0, 60)),
    );
}

test('acceptance check 6: the DANFE shows the issuer, the items and the key, and a second import is a duplicate', async ({
  page,
  owner,
}) => {
  const { key, xml } = await receive(owner);
  await signIn(page, owner, '/invoices');
  await page.getByTestId('invoice-card').click();

  const sheet = page.getByTestId('danfe');
  await expect(sheet.getByText(SUPPLIER.name)).toBeVisible();
  expect(key).toMatch(/^\d{44}$/);
  await expect(sheet.getByText(key.match(/.{4}/g).join(' '))).toBeVisible();
  await expectAccessible(page);
  await sheet.evaluate((list) => list.scrollTo(0, list.scrollHeight));
  await expect(sheet.getByTestId('danfe-item')).toContainText(['Pão de açaí']);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Import XML' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose files' }).click();
  await (await chooser).setFiles({ name: 'again.xml', mimeType: 'text/xml', buffer: Buffer.from(xml) });
  await expect(shown(page, 'Invoice already imported')).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 }, deviceScaleFactor: 2, colorScheme: 'dark' });

  for (const issuer of [SUPPLIER, SUPPLIER_WITH_LETTERS]) {
    test(`the enlarged barcode of ${issuer.cnpj} scans from a screenshot`, async ({ page, owner }) => {
      const { key, path } = await receive(owner, { issuer });
      await signIn(page, owner, path);
      await page.getByRole('button', { name: 'Enlarge the barcode' }).click();
      const large = page.getByTestId('large-barcode');
      await expect(large.locator('svg')).toBeVisible();
      expect((await large.locator('svg').boundingBox()).height).toBeGreaterThan(360);
      await expect.poll(async () => scanBarcodes(await large.screenshot())).toEqual([key]);
    });
  }

  test('990 items, 120 instalments and 5,000 characters of notes all show, and nothing overflows', async ({
    page,
    owner,
  }) => {
    test.slow();
    await page.setViewportSize({ width: 360, height: 4000 });
    await signIn(page, owner, (await receive(owner, AT_THE_LIMITS)).path);
    const sheet = page.getByTestId('danfe');
    await expect(sheet.getByText('CHAVE DE ACESSO')).toBeVisible();

    const seen = new Set<string>();
    let reached = 0;
    // Stray rows come and go below those drawn, so the scroll never passes an item that has not been seen.
    async function readOn() {
      expect(await overflowing(page)).toEqual([]);
      expect(await sheet.getByTestId('danfe-item').count()).toBeLessThan(100);
      for (const name of (await sheet.innerText()).match(/Produto \d+|Nº \d+ · VENC/g) ?? []) seen.add(name);
      while (seen.has(`Produto ${reached + 1}`)) reached++;
      await sheet.getByText(/^Produto \d+/).evaluateAll((names, last) => {
        const byNumber = new Map(names.map((name) => [Number(name.textContent.split(' ')[1]), name]));
        byNumber.get(Math.max(...[...byNumber.keys()].filter((number) => number <= last)))?.scrollIntoView();
      }, reached);
      return reached;
    }
    await expect.poll(readOn, { intervals: [30], timeout: 200_000 }).toBe(990);
    expect(seen.size).toBe(990 + 120);
    await expect(async () => {
      await sheet.evaluate((list) => list.scrollTo(0, list.scrollHeight));
      expect(await sheet.innerText()).toContain(AT_THE_LIMITS.notes);
    }).toPass();
    expect(await overflowing(page)).toEqual([]);
  });
});

test('on a desktop, one click reaches the items, whose headings stay in view', async ({ page, owner }) => {
  await page.setViewportSize({ width: 1366, height: 768 });
  const items = Array.from({ length: 990 }, (_, index) => ({
    code: `P${index}`,
    description: `Produto ${index + 1}`,
    quantity: '2',
    unitPrice: '10.50',
  }));
  await signIn(page, owner, (await receive(owner, { items, instalments: 120 })).path);
  await page.getByRole('button', { name: 'See 990 items' }).click();
  await expect(shown(page, 'Produto 1')).toBeInViewport();
  await page.getByTestId('danfe').evaluate((list) => list.scrollBy(0, 10_000));
  await expect(shown(page, 'Produto 1')).toHaveCount(0);
  await expect(shown(page, 'CFOP').last()).toBeInViewport();
  await expectAccessible(page);
});

test('the print is A4 sheets on which no text is cut off or overlaps, with a barcode that scans', async ({
  page,
  owner,
  browser,
}) => {
  const { key, path } = await receive(owner, AT_THE_LIMITS);
  const refusals: string[] = [];
  page.on(
    'console',
    (message) => /Content Security Policy|sandbox/.test(message.text()) && refusals.push(message.text()),
  );
  await signIn(page, owner, path);
  // A browser without a screen has no print dialog, so the frame's call to it hands over the page instead.
  await page.evaluate(() => {
    (window as any).printed = new Promise((resolve) => {
      const intercept = ({ target }) => {
        if (target.contentWindow) target.contentWindow.print = () => resolve(target.srcdoc);
      };
      document.addEventListener('load', intercept, true);
    });
  });
  await page.getByRole('button', { name: 'Print or save PDF' }).click();
  const html = await page.evaluate(() => (window as any).printed);
  expect(refusals).toEqual([]);

  const paper = await browser.newPage({ viewport: { width: 1600, height: 600 } });
  await paper.setContent(html);
  const sheets = await paper.locator('svg').count();
  await expect(paper.getByText(`FOLHA ${sheets}/${sheets}`)).toBeAttached();
  const pdf = (await paper.pdf({ format: 'A4' })).toString('latin1');
  expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(sheets);
  expect(await scanBarcodes(await paper.screenshot())).toEqual([key]);

  const collisions = await paper.locator('svg').evaluateAll((all) =>
    all.flatMap((sheet) => {
      const lines = [...sheet.querySelectorAll('text')].map((line) => {
        const { x, width } = line.getBBox();
        const [baseline, size] = [Number(line.getAttribute('y')), Number(line.getAttribute('font-size'))];
        return {
          text: line.textContent,
          left: x,
          right: x + width,
          top: baseline - 0.75 * size,
          foot: baseline + 0.2 * size,
        };
      });
      const meet = (a, b) => a !== b && a.left < b.right && b.left < a.right && a.top < b.foot && b.top < a.foot;
      return lines.filter((a) => a.left < 18 || a.right > 577 || a.foot > 825 || lines.some((b) => meet(a, b)));
    }),
  );
  expect(collisions).toEqual([]);
  await paper.close();
});

test('the key is copied and the XML is saved as it came', async ({ page, owner, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { key, xml, path } = await receive(owner);
  await signIn(page, owner, path);
  await page.getByRole('button', { name: 'Copy the access key' }).click();
  await expect(shown(page, 'Access key copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(key);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save or share XML' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe(xml);
});

test('a cancellation marks the invoice and takes it out of the totals, and an undone invoice is gone', async ({
  page,
  owner,
}) => {
  const { invoice, key, batch } = await receive(owner);
  await owner.importFile('invoice', 'other.xml', invoiceXml({ ...invoice, number: 2, issuer: SUPPLIER_WITH_LETTERS }));
  await owner.importFile('invoice', 'cancellation.xml', eventXml({ accessKey: key }));
  await signIn(page, owner, '/invoices');
  await expect(shown(page, '1 purchase')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('grao');
  await expect(page.getByTestId('invoice-card').filter({ visible: true })).toHaveText([/Grão & Cia.*Cancelled/]);
  await page.getByTestId('invoice-card').filter({ visible: true }).click();
  await expect(shown(page, 'CANCELADA')).toBeVisible();
  await page.getByRole('radio', { name: 'Events' }).click();
  await expect(shown(page, 'Pedido desfeito pelo comprador')).toBeVisible();

  await owner.api('POST', `/imports/${batch.id}/undo`, {});
  await page.reload();
  await expect(shown(page, 'This invoice is no longer here')).toBeVisible();
  await page.getByRole('button', { name: 'See the invoices' }).click();
  await expect(page.getByTestId('invoice-card').filter({ visible: true })).toHaveText([/Açaí do Norte/]);
});
