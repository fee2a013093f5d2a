import { foldText, isValidCnpj, unmaskCnpj } from '@ffm/models';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../database/schema';
import { BUCKETS } from './totals';

export type InvoiceQuery = SelectQueryBuilder<Tables, 'invoices', object>;

const MIN_CNPJ_PART = 5;
/** Longer than any invoice number. */
const MIN_KEY_PART = 10;

export async function idsOf(query: InvoiceQuery): Promise<string[]> {
  return (await query.select('id').execute()).map(({ id }) => id);
}

/** Names every bucket, because the index by issuer starts with that column. */
function invoicesOfIssuers(db: Db, networkId: string, issuerIds: string[]): InvoiceQuery {
  return db
    .selectFrom('invoices')
    .where('network_id', '=', networkId)
    .where('bucket', 'in', BUCKETS)
    .where('issuer_id', 'in', issuerIds);
}

interface IssuerMatch {
  ids: string[];
  /** The rest of the network's issuers, where they have fewer invoices than those that match. */
  restIfFewer?: string[];
}

async function findIssuers(db: Db, networkId: string, words: string[], code: string): Promise<IssuerMatch> {
  const issuers = db.selectFrom('invoice_issuers').where('network_id', '=', networkId);
  const matching = await issuers
    .select(['id', 'invoice_count'])
    .where((is) =>
      is.or([
        ...(words.length > 0 ? [is.and(words.map((word) => is('folded_name', 'like', `%${word}%`)))] : []),
        ...(code.length >= MIN_CNPJ_PART ? [is('cnpj', 'like', `%${code}%`)] : []),
      ]),
    )
    .execute();
  const ids = matching.map(({ id }) => id);
  const matched = matching.reduce((sum, issuer) => sum + issuer.invoice_count, 0);
  const { all } = await issuers
    .select(({ fn }) => fn.sum<number | null>('invoice_count').as('all'))
    .executeTakeFirstOrThrow();
  if (2 * matched <= (all ?? 0)) return { ids };
  const rest = await issuers.select('id').where('id', 'not in', ids).execute();
  return { ids, restIfFewer: rest.map(({ id }) => id) };
}

/** A key's only letters are in its issuer's CNPJ, which spares a name such as "Unidade 200" a reading of every key. */
async function mayBePartOfKey(db: Db, networkId: string, code: string): Promise<boolean> {
  if (code.length < MIN_KEY_PART || isValidCnpj(code)) return false;
  const [lettered] = /[A-Z](.*[A-Z])?/.exec(code) ?? [];
  if (!lettered) return true;
  const issuers = db.selectFrom('invoice_issuers').select('id').where('network_id', '=', networkId);
  return (await issuers.where('cnpj', 'like', `%${lettered}%`).limit(1).executeTakeFirst()) !== undefined;
}

async function idsWithCode(db: Db, networkId: string, code: string): Promise<string[]> {
  const invoices = db.selectFrom('invoices').where('network_id', '=', networkId);
  if (/^\d{1,9}$/.test(code)) return idsOf(invoices.where('number', '=', String(Number(code))));
  if (code.length === 44) return idsOf(invoices.where('access_key', '=', code));
  return (await mayBePartOfKey(db, networkId, code)) ? idsOf(invoices.where('access_key', 'like', `%${code}%`)) : [];
}

/** Queries that share no invoice, since each can then use its own index. */
export interface InvoiceSearch {
  byIssuer: InvoiceQuery;
  byCodeAlone: InvoiceQuery;
  /** All that `byIssuer` leaves out, where that is the smaller part. */
  ofOtherIssuers?: InvoiceQuery;
}

/** Matches every word in the issuer's name, part of its CNPJ, the whole number, or part of the key. */
export async function searchInvoices(db: Db, networkId: string, search: string): Promise<InvoiceSearch> {
  // Only letters and digits are kept, so nothing typed can act as a wildcard.
  const words = foldText(search).match(/[\p{L}\p{N}]+/gu) ?? [];
  const unmasked = unmaskCnpj(search);
  const code = /^[0-9A-Z]+$/.test(unmasked) && /\d/.test(unmasked) ? unmasked : '';

  const { ids: issuerIds, restIfFewer } = await findIssuers(db, networkId, words, code);
  const codedIds = await idsWithCode(db, networkId, code);
  return {
    byIssuer: invoicesOfIssuers(db, networkId, issuerIds),
    byCodeAlone: db.selectFrom('invoices').where('id', 'in', codedIds).where('issuer_id', 'not in', issuerIds),
    ofOtherIssuers: restIfFewer && invoicesOfIssuers(db, networkId, restIfFewer),
  };
}
