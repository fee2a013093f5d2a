import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { expandUpload } from './zip';

const MB = 1024 * 1024;
const xml = Buffer.from(`<a>${'x'.repeat(200)}</a>`);
const DIRECTORY_ENTRY = Buffer.from('PK\x01\x02');

async function expand(bytes) {
  const { files, errors } = await expandUpload([{ name: 'a.zip', bytes }]);
  return [files.map(({ name }) => name), errors.map(({ file, code }) => `${file} ${code}`)];
}

/** Changes the directory's record of the first entry. */
function withFirstEntry(entries, change) {
  const bytes = Buffer.from(zipSync(entries));
  change(bytes.subarray(bytes.indexOf(DIRECTORY_ENTRY)));
  return bytes;
}

test('XML files come out of folders and inner ZIPs, and other files are passed over', async () => {
  const entries = { 'dez/ç.XML': xml, 'dez/a.pdf': xml, '__MACOSX/._b.xml': xml, '../b.xml': xml };
  const bytes = zipSync({ ...entries, 'in.zip': zipSync({ 'c.xml': [xml, { level: 0 }] }) });
  expect(await expand(bytes)).toEqual([['a.zip/dez/ç.XML', 'a.zip/../b.xml', 'a.zip/in.zip/c.xml'], []]);
});

test.each([
  ['a.xml', xml, 'a.xml'],
  ['a.zip', zipSync({ 'a.xml': xml }), 'a.zip/a.xml'],
])('the XML of %s comes through as it is', async (name, bytes, path) => {
  const { files, errors } = await expandUpload([{ name, bytes }]);
  expect([files.map((file) => file.name), errors]).toEqual([[path], []]);
  expect(await files[0].open()).toEqual(xml);
});

test.each([
  ['zip_entry_damaged', (record) => record.writeUInt32LE(1, 16)],
  ['zip_entry_damaged', (record) => record.writeUInt32LE(3, 20)],
  ['zip_entry_locked', (record) => record.writeUInt16LE(1, 8)],
])('a %s entry does not block the next', async (code, change) => {
  const bytes = withFirstEntry({ 'bad.xml': xml, 'good.xml': xml }, change);
  expect(await expand(bytes)).toEqual([['a.zip/good.xml'], [`a.zip/bad.xml ${code}`]]);
});

test('an XML over 5 MB is refused, whatever size it declares', async () => {
  const entries = { 'big.xml': Buffer.alloc(5 * MB + 1), 'full.xml': Buffer.alloc(5 * MB) };
  const bytes = withFirstEntry(entries, (record) => record.writeUInt32LE(10, 24));
  expect(await expand(bytes)).toEqual([['a.zip/full.xml'], ['a.zip/big.xml xml_too_large']]);
});

test('ZIPs nest three deep', async () => {
  const nested = (depth) => zipSync(depth === 1 ? { 'a.xml': xml } : { 'z.zip': nested(depth - 1) });
  expect(await expand(nested(3))).toEqual([['a.zip/z.zip/z.zip/a.xml'], []]);
  expect(await expand(nested(4))).toEqual([[], ['a.zip/z.zip/z.zip/z.zip zip_too_deep']]);
});

test('a cut-off ZIP and one with no XML say so', async () => {
  expect(await expand(zipSync({ 'a.xml': xml }).subarray(0, 50))).toEqual([[], ['a.zip zip_damaged']]);
  expect(await expand(zipSync({ 'a.csv': xml }))).toEqual([[], ['a.zip zip_without_xml']]);
});

test('an upload takes 5,000 documents', async () => {
  const holding = (count) =>
    zipSync(Object.fromEntries(Array.from({ length: count }, (_, index) => [`${index}.xml`, xml])), { level: 0 });
  expect((await expand(holding(5000)))[0]).toHaveLength(5000);
  await expect(expand(holding(5001))).rejects.toMatchObject({ code: 'too_many_documents' });
});

test('an upload takes 200 MB unpacked, over all of its files', async () => {
  const file = { name: 'a.zip', bytes: zipSync({ 'a.xml': Buffer.alloc(5 * MB) }) };
  await expect(expandUpload(Array(41).fill(file))).rejects.toMatchObject({ code: 'unpacked_too_large' });
});
