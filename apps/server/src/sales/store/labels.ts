import { codeKeyOf, foldText } from '@ffm/models';
import { newId } from '../../ids';
import type { Writing } from '../../workers/tasks';
import { totalOf, type IncomingSale } from '../incoming';
import { entryOf, knownEntry } from '../maps';
import { NO_TERMINAL, PAYMENT_METHODS } from '../rollups/layout';
import type { SaleFacts } from './claims';
import { nextKey } from './keys';

/** Maps each spelling to its key. `create` gets the first spelling of each name that is not stored. */
async function keysOfSpellings(
  spellings: Iterable<string>,
  fold: (spelling: string) => string,
  find: (names: string[]) => Promise<{ name: string; key: number }[]>,
  create: (spellings: string[]) => Promise<number>,
): Promise<Map<string, number>> {
  const folded = [...spellings].map((spelling) => [spelling, fold(spelling)] as const);
  if (folded.length === 0) return new Map();
  const keys = new Map((await find(folded.map(([, name]) => name))).map(({ name, key }) => [name, key]));
  const missing = new Map<string, string>();
  for (const [spelling, name] of folded) if (!keys.has(name) && !missing.has(name)) missing.set(name, spelling);
  if (missing.size > 0) {
    const firstKey = await create([...missing.values()]);
    [...missing.keys()].forEach((name, index) => keys.set(name, firstKey + index));
  }
  return new Map(folded.map(([spelling, name]) => [spelling, knownEntry(keys, name)]));
}

function segmentKeys({ tx, insertMany }: Writing, networkId: string, names: Set<string>): Promise<Map<string, number>> {
  const stored = tx
    .selectFrom('sales_segments')
    .select(['name_key as name', 'key'])
    .where('network_id', '=', networkId);
  return keysOfSpellings(
    names,
    foldText,
    (keys) => stored.where('name_key', 'in', keys).execute(),
    async (missing) => {
      const first = await nextKey(tx, 'sales_segments', networkId);
      const rows = missing.map((name, index) => ({
        network_id: networkId,
        key: first + index,
        name,
        name_key: foldText(name),
      }));
      await insertMany('sales_segments', rows);
      return first;
    },
  );
}

function productKeys(
  { tx, insertMany }: Writing,
  networkId: string,
  namesBySku: Map<string, string>,
): Promise<Map<string, number>> {
  const stored = tx.selectFrom('products').select(['sku_key as name', 'key']).where('network_id', '=', networkId);
  return keysOfSpellings(
    namesBySku.keys(),
    codeKeyOf,
    (keys) => stored.where('sku_key', 'in', keys).execute(),
    async (missing) => {
      const first = await nextKey(tx, 'products', networkId);
      const rows = missing.map((sku, index) => ({
        id: newId(),
        network_id: networkId,
        key: first + index,
        sku,
        sku_key: codeKeyOf(sku),
        name: knownEntry(namesBySku, sku),
      }));
      await insertMany('products', rows);
      return first;
    },
  );
}

async function terminalKeys(
  { tx, insertMany }: Writing,
  networkId: string,
  codesByCompany: Map<string, Set<string>>,
): Promise<Map<string, Map<string, number>>> {
  const keysByCompany = new Map<string, Map<string, number>>();
  if (codesByCompany.size === 0) return keysByCompany;
  const stored = await tx
    .selectFrom('terminals')
    .select(['company_id', 'code_key as name', 'sales_key as key'])
    .where('company_id', 'in', [...codesByCompany.keys()])
    .where('sales_key', 'is not', null)
    .$narrowType<{ key: number }>()
    .execute();

  for (const [companyId, codes] of codesByCompany) {
    const ofCompany = stored.filter((terminal) => terminal.company_id === companyId);
    const keys = await keysOfSpellings(
      codes,
      codeKeyOf,
      async () => ofCompany,
      async (missing) => {
        const first = ofCompany.reduce((last, { key }) => Math.max(last, key), NO_TERMINAL) + 1;
        const rows = missing.map((code, index) => ({
          id: newId(),
          network_id: networkId,
          company_id: companyId,
          code,
          code_key: codeKeyOf(code),
          label: code,
          active: 1 as const,
          sales_key: first + index,
        }));
        // A terminal that an admin added gets its key with its first sale.
        await insertMany('terminals', rows, { key: ['company_id', 'code_key'], replace: ['sales_key'] });
        return first;
      },
    );
    keysByCompany.set(companyId, keys);
  }
  return keysByCompany;
}

/** Creates the terminals, segments and products that the sales name, and answers how to put a sale in their keys. */
export async function registerLabels(
  writing: Writing,
  networkId: string,
  sales: IncomingSale[],
  segmentsByCompany: Map<string, string>,
): Promise<(sale: IncomingSale) => SaleFacts> {
  const segmentNames = new Set<string>();
  const productNames = new Map<string, string>();
  const terminalCodes = new Map<string, Set<string>>();
  for (const { companyId, terminal, parts, items } of sales) {
    if (terminal !== null) entryOf(terminalCodes, companyId, () => new Set()).add(terminal);
    for (const { segment } of parts) segmentNames.add(segment ?? knownEntry(segmentsByCompany, companyId));
    for (const { sku, name } of items) if (!productNames.has(sku)) productNames.set(sku, name);
  }
  const segments = await segmentKeys(writing, networkId, segmentNames);
  const products = await productKeys(writing, networkId, productNames);
  const terminals = await terminalKeys(writing, networkId, terminalCodes);

  return (sale) => ({
    terminal: sale.terminal === null ? NO_TERMINAL : knownEntry(knownEntry(terminals, sale.companyId), sale.terminal),
    second: sale.secondOfDay,
    delivery: sale.channel === 'delivery' ? 1 : 0,
    total: totalOf(sale),
    parts: sale.parts.map(({ segment, paymentMethod, amount }) => [
      knownEntry(segments, segment ?? knownEntry(segmentsByCompany, sale.companyId)),
      PAYMENT_METHODS.indexOf(paymentMethod),
      amount,
    ]),
    items: sale.items.map(({ sku, quantity, revenue }) => [knownEntry(products, sku), quantity, revenue]),
  });
}
