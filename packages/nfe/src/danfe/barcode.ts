import JsBarcode from 'jsbarcode';

/** The blank margin that a scanner needs on each side, in modules. */
const QUIET_ZONE = 10;

export interface Barcode {
  /** The width in modules (the narrowest bar is one), quiet zones included. */
  modules: number;
  /** The bars as SVG path data, in a box `modules` wide and 1 high. */
  path: string;
}

/** Code 128: set C for runs of digits, switching to set A where the issuer's CNPJ has letters. */
export function encodeAccessKey(accessKey: string): Barcode {
  const target: { encodings?: { data: string }[] } = {};
  JsBarcode(target, accessKey, { format: 'CODE128' });
  const pattern = (target.encodings ?? []).map(({ data }) => data).join('');
  const bars = [...pattern.matchAll(/1+/g)].map(
    ({ 0: bar, index }) => `M${QUIET_ZONE + index} 0h${bar.length}v1h-${bar.length}z`,
  );
  return { modules: pattern.length + 2 * QUIET_ZONE, path: bars.join('') };
}
