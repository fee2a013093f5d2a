import { errorCatalog, nfeDocumentSchema, nfeEventSchema } from '@ffm/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fixture } from '../test/fixtures';
import { readNfeFile, warningsOf } from './index';

const runs = { seed: 55, numRuns: 1500 };
const names = ['base.xml', 'every-block.xml', 'base-prefixed.xml', 'lot-of-3.xml', 'cancel-event-135-for-base.xml'];
const validFile = fc.constantFrom(...names.map(fixture));
const place = fc.nat({ max: 1_000_000 });

function expectDocumentOrRefusal(bytes) {
  const { documents, events, refusals } = readNfeFile(bytes);
  expect(documents.length + events.length + refusals.length).toBeGreaterThan(0);
  for (const { document, ownXml } of documents) {
    nfeDocumentSchema.parse(document);
    warningsOf(document);
    if (ownXml) expect(readNfeFile(Buffer.from(ownXml)).documents[0].document).toEqual(document);
  }
  for (const { event } of events) nfeEventSchema.parse(event);
  for (const { code, message } of refusals) expect([code in errorCatalog, message !== '']).toEqual([true, true]);
}

test('a file cut off anywhere is refused as cut off', () => {
  fc.assert(
    fc.property(validFile, place, (file, at) => {
      const cut = file.subarray(0, 1 + (at % (file.lastIndexOf('>') - 1)));
      expect(readNfeFile(cut)).toMatchObject({ documents: [], events: [], refusals: [{ code: 'nfe_cut_off' }] });
    }),
    runs,
  );
});

test('overwritten bytes give a document or a named refusal', () => {
  const overwrites = fc.array(fc.tuple(place, fc.nat({ max: 255 })), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.oneof(validFile, fc.constant(fixture('base-utf16.xml'))), overwrites, (file, changes) => {
      const damaged = Buffer.from(file);
      for (const [at, byte] of changes) damaged[at % damaged.length] = byte;
      expectDocumentOrRefusal(damaged);
    }),
    runs,
  );
});

test('dropped, repeated, emptied or rewritten elements give a document or a named refusal', () => {
  const value = fc.oneof(
    fc.constantFrom('-0', '1e9', '9999999999999.99', '9'.repeat(400), '0000-00-00', '__proto__', '<a>1</a>', '😀'),
    fc.stringMatching(/^[\w .,:-]{0,12}$/),
  );
  const change = fc.tuple(place, fc.constantFrom('drop', 'repeat', 'rewrite'), value);

  function apply(xml, [at, how, content]) {
    const openings = [...xml.matchAll(/<([\w:]+)[^>]*(?<!\/)>/g)];
    if (openings.length === 0) return xml;
    const { 0: opening, 1: name, index: start } = openings[at % openings.length];
    const closing = `</${name}>`;
    const end = xml.indexOf(closing, start) + closing.length;
    const replacement = { drop: '', repeat: xml.slice(start, end).repeat(2), rewrite: opening + content + closing };
    return xml.slice(0, start) + replacement[how] + xml.slice(end);
  }

  fc.assert(
    fc.property(validFile, fc.array(change, { minLength: 1, maxLength: 5 }), (file, changes) => {
      expectDocumentOrRefusal(Buffer.from(changes.reduce(apply, file.toString())));
    }),
    runs,
  );
});
