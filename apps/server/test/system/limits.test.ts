import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { addDays } from '@ffm/models';
import { describe, expect, onTestFinished, test } from 'vitest';
import { cancelOrders, eventually, Listener } from '../alerts';
import { ALWAYS, CNPJS, createNetwork, type TestClient, type TestFile } from '../client';
import { invoiceFile } from '../invoices';
import { builtCommand, runFfm } from '../process';
import { fedSale } from '../sales';
import { install, totalOf } from './installation';
import { csvOf, invoiceOfSize, invoiceWith, MB, salesRows, sheetOf, times, workbookOf, zipOf } from './oversized';

// The kernel counts all that a process maps for writing: the heaps and stacks of its threads, and its buffers.
const MEMORY_CAP = 3072 * MB;
const CPU_SECONDS_CAP = 120;
const capped = ['prlimit', `--data=${MEMORY_CAP}`, `--cpu=${CPU_SECONDS_CAP}`, '--core=0'];

async function cappedServer(env = {}) {
  const server = await (await install('sqlite')).serve(env, { command: [...capped, ...builtCommand] });
  return { ...(await createNetwork(server.url)), server };
}

async function expectStillWorking(admin: TestClient) {
  await admin.importFiles('sales', csvOf(salesRows(1, { firstId: 999_999_999 })));
  expect(Number(await totalOf(admin))).toBeGreaterThan(0);
}

/** The count of what an upload would import, or the cause for which it would not. */
function outcomeOf({ status, body }) {
  if (status !== 200) return body.problem?.code ?? body.code;
  return body.rowsOk || body.errors[0].code;
}

/** An upload whose body the test writes by itself. */
function openUpload({ url, token }: TestClient, headers = {}) {
  const sending = request(`${url}/api/imports/preview`, {
    method: 'POST',
    agent: false,
    headers: {
      ...headers,
      connection: 'keep-alive',
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  });
  sending.on('error', () => {});
  onTestFinished(() => void sending.destroy());
  sending.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="rows.csv"\r\n\r\n');
  const refusal = new Promise<any>((resolve) => sending.once('response', (answer) => resolve(json(answer))));
  const megabyte = Buffer.alloc(MB, 'x');
  return {
    refusal: refusal.then(({ code }) => code),
    abandon: () => sending.destroy(),
    async write(megabytes: number) {
      for (let sent = 0; sent < megabytes; sent++) await new Promise((written) => sending.write(megabyte, written));
    },
  };
}

test('the cap on memory holds for buffers in worker threads', async () => {
  const greedy = `new (require('worker_threads').Worker)('Buffer.alloc(${MEMORY_CAP})', { eval: true })`;
  expect((await runFfm(['-e', greedy], {}, [...capped, process.execPath])).output).toContain('allocation failed');
});

const nested = (depth: number) => '<a>'.repeat(depth) + '</a>'.repeat(depth);
const zipsDeep = (depth: number): TestFile => zipOf([depth > 1 ? zipsDeep(depth - 1) : invoiceFile(1)]);
const invoices = (count: number) => times(count, (index) => invoiceFile(index + 1));
const largestInvoices = (count: number) => times(count, (index) => invoiceOfSize(index + 1, 5 * MB));
const fullFiles = (count: number) => times(count, (index) => csvOf(salesRows(20_000, { firstId: index * 20_000 + 1 })));
const text = (bytes: string) => ({ name: 'rows.csv', bytes });
const wide = (filler: string) => salesRows(20_000, { columns: 256, filler });

// prettier-ignore
const uploads: [limit: string, kind: string, tries: [make: () => TestFile | TestFile[], outcome: number | string][]][] = [
  ['100 MB', 'sales', [
    [() => csvOf(wide('x'.repeat(19))), 20_000],
    [() => text('x'.repeat(100 * MB + 1)), 'upload_too_large'],
  ]],
  ['100 MB of quoted cells', 'sales', [[() => csvOf(wide(`"${'x'.repeat(17)}"`)), 20_000]]],
  ['5,000 files', 'invoice', [
    [() => invoices(5000), 5000],
    [() => times(5001, () => text('x')), 'upload_too_large'],
    [() => times(50_000, () => text('x')), 'upload_too_large'],
  ]],
  ['5,000 documents in ZIPs', 'invoice', [
    [() => zipOf(invoices(5001)), 'too_many_documents'],
    [() => zipOf(times(60_000, (index) => ({ name: `${index}.xml`, bytes: '' }))), 'too_many_documents'],
  ]],
  ['200 MB unpacked', 'invoice', [
    [() => zipOf(largestInvoices(40)), 40],
    [() => zipOf([...largestInvoices(40), invoiceFile(41)]), 'unpacked_too_large'],
    [() => Array(100).fill(zipOf([{ name: 'inner.zip', bytes: new Uint8Array(199 * MB) }])), 'unpacked_too_large'],
  ]],
  ['three levels of ZIP', 'invoice', [
    [() => zipsDeep(3), 1],
    [() => zipsDeep(4), 'zip_too_deep'],
    [() => zipsDeep(500), 'zip_too_deep'],
  ]],
  ['5 MB of XML', 'invoice', [
    [() => invoiceWith(1, '<a/>'.repeat(1.24 * MB)), 1],
    [() => invoiceOfSize(1, 5 * MB + 1), 'xml_too_large'],
    [() => invoiceOfSize(1, 99 * MB), 'xml_too_large'],
  ]],
  ['32 levels of XML', 'invoice', [
    [() => invoiceWith(1, nested(29)), 1],
    [() => invoiceWith(1, nested(30)), 'nfe_too_deep'],
    [() => invoiceWith(1, nested(700_000)), 'nfe_too_deep'],
  ]],
  ['20,000 rows', 'sales', [
    [() => csvOf(salesRows(20_001)), 'too_many_rows'],
    [() => sheetOf(salesRows(20_001)), 'too_many_rows'],
    [() => text('1\r'.repeat(49 * MB)), 'too_many_rows'],
    [() => text('1\r\n'.repeat(33 * MB)), 'too_many_rows'],
    [() => text('\n'.repeat(99 * MB)), 'file_empty'],
    [() => text('\r'.repeat(99 * MB) + 'x'.repeat(65_537)), 'file_not_a_table'],
    [() => workbookOf('<row r="1048576"><c r="IV1048576"><v>1</v></c></row>'), 'too_many_rows'],
  ]],
  ['200,000 rows in an upload', 'sales', [
    [() => fullFiles(10), 200_000],
    [() => [...fullFiles(10), csvOf(salesRows(1))], 'too_many_upload_rows'],
    [() => Array(100).fill(fullFiles(1)[0]), 'too_many_upload_rows'],
  ]],
  ['256 columns', 'sales', [
    [() => csvOf(salesRows(1, { columns: 257, filler: 'x' })), 'file_too_wide'],
    [() => csvOf(salesRows(8000, { columns: 5000, filler: 'x' })), 'file_too_wide'],
    [() => sheetOf(salesRows(1, { columns: 257, filler: 'x' })), 'file_too_wide'],
    [() => workbookOf('<row r="50000"><c r="XFD50000"><v>1</v></c></row>'), 'file_too_wide'],
  ]],
  ['a quotation mark that swallows the file', 'sales', [
    [() => text(`date;cnpj;total;payment_method\n2026-03-10;${CNPJS.a};1.00;pix\n"${`x${';'.repeat(65_000)}\n`.repeat(1500)}"`), 1],
  ]],
  ['the length of a line and a cell', 'sales', [
    [() => csvOf(salesRows(1, { columns: 6, filler: 'x'.repeat(65_000) })), 1],
    [() => csvOf(salesRows(1, { columns: 6, filler: 'x'.repeat(65_536) })), 'file_not_a_table'],
    [() => text('x'.repeat(99 * MB)), 'file_not_a_table'],
  ]],
  ['the size of a workbook', 'sales', [
    [() => sheetOf(wide('1')), 20_000],
    [() => sheetOf(salesRows(20_000, { columns: 6, filler: `<![CDATA[${'<b>text</b> and more '.repeat(20)}]]>` })), 20_000],
    [() => workbookOf(' '.repeat(200 * MB)), 'unpacked_too_large'],
  ]],
  ['the places of cells in a workbook', 'sales', [
    [() => workbookOf(`<row>${'<c><v>1</v></c>'.repeat(13 * MB)}</row>`), 'file_damaged_spreadsheet'],
    [() => workbookOf(`<row note="${'>'.repeat(500)}" r="4e9"/>`), 'file_damaged_spreadsheet'],
    [() => workbookOf('<row r="1"><c r="zzzzzz1"><v>1</v></c></row>'), 'file_damaged_spreadsheet'],
    [() => workbookOf('<row/>'.repeat(33 * MB)), 'too_many_rows'],
  ]],
  ['the strings and nesting of a workbook', 'sales', [
    [() => workbookOf('', '<si/>'.repeat(39 * MB)), 'too_many_rows'],
    [() => workbookOf(nested(28 * MB)), 'file_damaged_spreadsheet'],
    [() => workbookOf(' t="e"'.repeat(33 * MB)), 'file_damaged_spreadsheet'],
    [() => workbookOf(`<![CDATA[${'&'.repeat(1000)}]]>`.repeat(190_000)), 'file_damaged_spreadsheet'],
  ]],
];

describe('under a cap on memory and time', () => {
  test.each(uploads)('the limit of %s', async (_, kind, tries) => {
    const { admin } = await cappedServer();
    for (const [make, outcome] of tries) {
      const answer = await admin.upload(kind, make());
      expect(outcomeOf(answer), String(make)).toBe(outcome);
      if (typeof outcome === 'string') continue;
      await admin.post(`/imports/${answer.body.id}/commit`);
      await admin.post(`/imports/${answer.body.id}/undo`);
    }
    await expectStillWorking(admin);
  });

  test('an upload is refused by its declared size, or as soon as it passes the limit', async () => {
    const { admin } = await cappedServer();
    expect(await openUpload(admin, { 'content-length': 100_000 * MB }).refusal).toBe('upload_too_large');
    const endless = openUpload(admin);
    await endless.write(101);
    expect(await endless.refusal).toBe('upload_too_large');
    await expectStillWorking(admin);
  });

  test('uploads under way are limited, and one that is abandoned frees its room', async () => {
    const { admin, server } = await cappedServer();
    const [{ admin: second }, { admin: third }] = [await createNetwork(server.url), await createNetwork(server.url)];
    const declaring = (user: TestClient, megabytes: number) => openUpload(user, { 'content-length': megabytes * MB });
    for (const uploads of [
      () => times(11, () => declaring(admin, 1)),
      () => [declaring(admin, 60), declaring(admin, 41)],
      () => [declaring(admin, 100), declaring(second, 100), declaring(third, 51)],
      () => times(300, (index) => declaring([admin, second, third][index % 3], 100)),
    ]) {
      const opened = uploads();
      expect(await Promise.race(opened.map(({ refusal }) => refusal))).toBe('uploads_busy');
      opened.forEach(({ abandon }) => abandon());
      for (const user of [admin, second, third]) {
        await eventually(async () =>
          expect(outcomeOf(await user.upload('sales', text('x'.repeat(2 * MB))))).toBe('file_not_a_table'),
        );
      }
    }
    await eventually(() => expectStillWorking(admin));
  });

  test('the size, nesting and batch of a JSON body', async () => {
    const { admin, a } = await cappedServer();
    const till = await admin.addTill(a);
    const post = async (body: string, path = '/feed/sales', { token } = till) => {
      const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
      const answer: any = await (await fetch(`${admin.url}/api${path}`, { method: 'POST', headers, body })).json();
      return answer.code ?? answer.accepted;
    };
    const batch = (count: number, items: unknown[] = []) =>
      JSON.stringify({ sales: times(count, (index) => fedSale(`${count}-${index}`, '1.00', { items })) });
    const items = (count: number) =>
      times(count, (index) => ({ sku: `${index}`, name: 'A', quantity: 1, unitPrice: 1 }));
    const deep = (depth: number) => batch(1).replace('{', `{"more":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)},`);

    expect(await post(batch(1000, items(96)).padEnd(5 * MB))).toBe(1000);
    expect(await post(batch(1).padEnd(5 * MB + 1))).toBe('too_large');
    expect(await post(batch(1001))).toBe('bad_request');
    expect(await post(batch(1, items(991)))).toBe('bad_request');
    expect(await post(batch(100, Array(990).fill({})))).toBe('bad_request');
    expect(await post(batch(1000, Array(990).fill({})))).toBe('too_large');
    expect(await post(deep(16))).toBe(1);
    for (const depth of [17, 2 * MB]) expect(await post(deep(depth))).toBe('too_large');
    expect(await post(JSON.stringify({ orders: Array(99_000).fill({}) }), '/feed/delivery-orders')).toBe('bad_request');
    expect(await post('{}'.padEnd(256 * 1024 + 1), '/networks', admin)).toBe('too_large');
    await expectStillWorking(admin);
  });

  test('the date range, page size and request rate', async () => {
    const { admin, server } = await cappedServer({ REQUESTS_PER_MINUTE: '200' });
    const statusOf = async (path: string, query = {}) => (await admin.send('GET', path, { query })).status;
    const range = (days: number) => statusOf('/bi/daily', { from: '2020-01-01', to: addDays('2020-01-01', days - 1) });
    const page = (limit: number) => statusOf('/invoices', { ...ALWAYS, limit });
    expect([await range(3660), await range(3661), await range(2_000_000)]).toEqual([200, 400, 400]);
    expect([await page(200), await page(201), await page(1e12)]).toEqual([200, 400, 400]);
    const flood = await Promise.all(
      times(20, async () => {
        const statuses = [];
        while (statuses.length < 100) statuses.push(await statusOf('/companies'));
        return statuses;
      }),
    );
    expect(new Set(flood.flat())).toEqual(new Set([200, 429]));
    await expectStillWorking((await createNetwork(server.url)).admin);
  });

  test('sockets: their count, their messages, the silent and the slow', async () => {
    const { admin, a } = await cappedServer();
    const silent = await Promise.all(times(200, () => Listener.opened(admin.url)));
    for (const size of [2049, 50 * MB]) {
      const talker = await Listener.opened(admin.url);
      talker.socket.send('x'.repeat(size));
      expect(await talker.closed).toBe(1009);
    }
    const listeners = [];
    while (listeners.length < 20) listeners.push(await Listener.of(admin));
    for (let extra = 0; extra < 100; extra++) expect(await (await Listener.of(admin)).closed).toBe(4429);
    expect(new Set(await Promise.all(silent.map(({ closed }) => closed)))).toEqual(new Set([4408]));

    // It asks for 30 MB of pongs and reads none.
    const [slow, attentive] = listeners;
    let pongs = 0;
    slow.socket.on('pong', () => pongs++).pause();
    for (let count = 0; count < 250_000; count++) slow.socket.ping(Buffer.alloc(125));
    await new Promise((sent) => slow.socket.ping('', undefined, sent));
    await cancelOrders(await admin.addTill(a), 1);
    await eventually(() => expect(attentive.alerts).toHaveLength(1));
    slow.socket.resume();
    await Promise.race([slow.closed, eventually(() => expect(slow.alerts).toHaveLength(1))]);
    expect(pongs).toBeLessThan(250_000);
    await expectStillWorking(admin);
  });
});
