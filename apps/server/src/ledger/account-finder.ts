import { foldText, type LedgerAccount } from '@ffm/models';
import { Fault } from '../files/problems';

/** Drops what only separates: "1.101", "1101 - Vendas" and "1101 vendas" then differ in their words alone. */
function bareOf(text: string): string {
  return foldText(text)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/^0+(?=.)/, '');
}

/** Finds the account that a file names by its code, its name, or both. It never guesses between two. */
export function accountFinder(chart: LedgerAccount[]): (written: string) => LedgerAccount | Fault {
  const byCode = new Map(chart.map((account) => [foldText(account.code), account]));
  const bySpelling = new Map<string, LedgerAccount[]>();
  for (const account of chart) {
    const { code, name } = account;
    for (const spelling of new Set([code, name, code + name, name + code].map(bareOf))) {
      bySpelling.set(spelling, [...(bySpelling.get(spelling) ?? []), account]);
    }
  }

  function candidatesFor(written: string): LedgerAccount[] {
    const exact = byCode.get(foldText(written));
    if (exact) return [exact];
    // In "4401 - Rent of the shop", the code decides even where the file words the name its own way.
    const leading = byCode.get(foldText(written).split(/ ?[-–:] /)[0] ?? '');
    return leading ? [leading] : (bySpelling.get(bareOf(written)) ?? []);
  }

  return (written) => {
    const [account, another] = candidatesFor(written);
    if (!account) return Fault.quoting('row_account_unknown', written);
    if (another) return Fault.quoting('row_account_ambiguous', written);
    return account.archived ? Fault.quoting('row_account_archived', written) : account;
  };
}
