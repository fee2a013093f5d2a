// The description of a DANFE that both the screen and the print are drawn from. Every text in it is final:
// formatted, in Portuguese, and empty where the XML has nothing.

export interface DanfeField {
  label: string;
  value: string;
  /** The percentage of the sheet's width that it takes. A row's shares add up to 100 or less. */
  share: number;
  /** Figures are set to the right, and a total in bold. */
  look: 'text' | 'figure' | 'total';
}

/** Why a document must not be taken for a valid invoice. */
export interface DanfeMark {
  kind: 'cancelled' | 'denied' | 'unconfirmed' | 'test';
  stamp: string;
  explanation: string;
}

/** The part that repeats on every printed sheet. */
export interface DanfeHeader {
  issuerName: string;
  issuerAddress: string[];
  /** 0 is in, 1 is out. */
  direction: '0' | '1';
  number: string;
  series: string;
  accessKey: string;
  keyGroups: string[];
  rows: DanfeField[][];
}

export interface DanfeItemTax {
  name: string;
  base: string;
  rate: string;
  value: string;
}

export interface DanfeItem {
  number: string;
  code: string;
  description: string;
  /** Lines that go under the description. */
  details: string[];
  ncm: string;
  /** The origin digit and the CST or CSOSN, with the name of whichever this item has. */
  situation: { label: string; value: string };
  cfop: string;
  unit: string;
  quantity: string;
  unitPrice: string;
  total: string;
  taxes: DanfeItemTax[];
}

export interface DanfeFieldsBlock {
  kind: 'fields';
  title: string;
  rows: DanfeField[][];
}

export interface DanfeItemsBlock {
  kind: 'items';
  title: string;
  items: DanfeItem[];
}

export type DanfeBlock = DanfeFieldsBlock | DanfeItemsBlock;

export interface Danfe {
  marks: DanfeMark[];
  /** The sentence of the receipt stub, which only the print has. */
  receipt: string;
  header: DanfeHeader;
  /** In the official order. */
  blocks: DanfeBlock[];
}
