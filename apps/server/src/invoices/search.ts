import { foldText, isValidCnpj, unmaskCnpj } from '@ffm/models';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Db, Tables } from '../database/schema';

export type InvoiceCondition = (is: ExpressionBuilder<Tables, 'invoices'>) => Expression<SqlBool>;

const MIN_CNPJ_PART = 5;
/** Longer than any invoice number. */
const MIN_KEY_PART = 10;

/** Matches every word in the issuer's name, part of its CNPJ, the whole number, or part of the key. */
export async function matchSearch(db: Db, networkId: string, search: string): Promise<InvoiceCondition> {
  // Only letters and digits are kept, so nothing typed can act as a wildcard.
  const words = foldText(search).match(/[\p{L}\p{N}]+/gu) ?? [];
  const code = /^[0-9A-Z]*\d[0-9A-Z]*$/.exec(unmaskCnpj(search))?.[0] ?? '';

  const issuers = await db
    .selectFrom('invoice_issuers')
    .select('id')
    .where('network_id', '=', networkId)
    .where((is) =>
      is.or([
        ...(words.length > 0 ? [is.and(words.map((word) => is('folded_name', 'like', `%${word}%`)))] : []),
        ...(code.length >= MIN_CNPJ_PART ? [is('cnpj', 'like', `%${code}%`)] : []),
      ]),
    )
    .execute();
  const issuerIds = issuers.map(({ id }) => id);

  return (is) => {
    const ways = issuerIds.length > 0 ? [is('issuer_id', 'in', issuerIds)] : [];
    if (/^\d{1,9}$/.test(code)) ways.push(is('number', '=', String(Number(code))));
    else if (code.length === 44) ways.push(is('access_key', '=', code));
    else if (code.length >= MIN_KEY_PART && !isValidCnpj(code)) ways.push(is('access_key', 'like', `%${code}%`));
    return is.or(ways);
  };
}
