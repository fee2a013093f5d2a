import { isValidCnpj, maskCnpj, unmaskCnpj } from '@ffm/models';
import { entryOf } from '../../sales/maps';
import { Fault } from '../problems';

export interface KnownCompany {
  id: string;
  cnpj: string;
  active: boolean;
}

const SCIENTIFIC = /^(\d)(?:[.,](\d+))?E\+?(\d{1,2})$/i;
/** The same once it is saved in a workbook. No CNPJ has the branch 0000. */
const ROUNDED = /^[1-9]\d{5,7}0{6}$/;

/** Whether a spreadsheet has rewritten a long code as a rounded number, such as "7,89123E+12". */
export function isRuinedCode(text: string): boolean {
  return /^\d([.,]\d+)?E\+\d+$/i.test(text);
}

/** Finds the company of each row among those that the uploader can see. */
export class CompanyFinder {
  private readonly byCnpj: Map<string, KnownCompany>;
  private readonly byText = new Map<string, KnownCompany | Fault>();

  /** `defaultCompany` is the one that the uploader named for the whole upload. */
  constructor(
    companies: KnownCompany[],
    private readonly defaultCompany?: KnownCompany,
  ) {
    this.byCnpj = new Map(companies.map((company) => [company.cnpj, company]));
  }

  get hasDefault(): boolean {
    return this.defaultCompany !== undefined;
  }

  find(text: string): KnownCompany | Fault {
    return entryOf(this.byText, text, () => this.resolve(text));
  }

  private resolve(text: string): KnownCompany | Fault {
    const { defaultCompany } = this;
    if (text === '') return defaultCompany ?? new Fault('row_cnpj_missing');
    const cnpj = restoreCnpj(text);
    if (cnpj === null) {
      const rounded = ROUNDED.test(text) ? Number(text).toExponential() : text;
      if (!SCIENTIFIC.test(rounded)) return Fault.quoting('row_cnpj_invalid', text);
      const fitsDefault = defaultCompany && isRoundingOf(defaultCompany.cnpj, rounded);
      return fitsDefault ? defaultCompany : Fault.quoting('row_cnpj_ruined', text);
    }
    if (defaultCompany && cnpj !== defaultCompany.cnpj) return Fault.quoting('row_company_other', maskCnpj(cnpj));
    return this.byCnpj.get(cnpj) ?? Fault.quoting('row_company_unknown', maskCnpj(cnpj));
  }
}

export function inactiveFault({ cnpj }: KnownCompany): Fault {
  return Fault.quoting('row_company_inactive', maskCnpj(cnpj));
}

/** Undoes what a spreadsheet does to a CNPJ that it takes for a number, as long as no digit was lost. */
function restoreCnpj(text: string): string | null {
  const [, first, fraction = '', exponent] = SCIENTIFIC.exec(text) ?? [];
  const spellings = [unmaskCnpj(text), unmaskCnpj(text.replace(/[.,]00?$/, '').replaceAll(',', ''))];
  if (fraction.length === Number(exponent)) spellings.push(first + fraction);
  const padded = spellings.map((spelling) => (/^\d{3,13}$/.test(spelling) ? spelling.padStart(14, '0') : spelling));
  return padded.find(isValidCnpj) ?? null;
}

function isRoundingOf(cnpj: string, scientific: string): boolean {
  const decimals = SCIENTIFIC.exec(scientific)?.[2]?.length ?? 0;
  return decimals < 14 && Number(Number(cnpj).toExponential(decimals)) === Number(scientific.replace(',', '.'));
}
