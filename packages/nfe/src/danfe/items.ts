import type { NfeItem } from '@ffm/models';
import type { LabelledAmount } from './fields';
import { isNonZero, joinPresent, writeDecimal } from './notation';
import type { DanfeItem, DanfeItemsBlock, DanfeItemTax } from './types';
import { ITEM_HEADINGS } from './wording';

/** The form's own taxes show whenever the item states them. The others show only when they charge something. */
const TAXES: [key: keyof NfeItem['taxes'], name: string, shown: 'always' | 'charged'][] = [
  ['icms', 'ICMS', 'always'],
  ['icmsSt', 'ICMS ST', 'charged'],
  ['fcp', 'FCP', 'charged'],
  ['fcpSt', 'FCP ST', 'charged'],
  ['ipi', 'IPI', 'always'],
  ['pis', 'PIS', 'charged'],
  ['cofins', 'COFINS', 'charged'],
  ['issqn', 'ISSQN', 'always'],
  ['cbs', 'CBS', 'always'],
  ['ibsState', 'IBS UF', 'always'],
  ['ibsCity', 'IBS MUN', 'always'],
  ['is', 'IS', 'always'],
];

function taxesOf(item: NfeItem): DanfeItemTax[] {
  return TAXES.flatMap(([key, name, shown]) => {
    const tax = item.taxes[key];
    if (!tax || !(shown === 'always' ? (tax.base ?? tax.rate ?? tax.value) : isNonZero(tax.value))) return [];
    return { name, base: writeDecimal(tax.base), rate: writeDecimal(tax.rate), value: writeDecimal(tax.value) };
  });
}

function detailsOf(item: NfeItem): string[] {
  const adjustments: LabelledAmount[] = [
    ['Desconto', item.discount],
    ['Frete', item.freight],
    ['Seguro', item.insurance],
    ['Outras despesas', item.otherCosts],
  ];
  const taxablePrice = writeDecimal(item.taxableUnitPrice);
  const isTaxedByAnotherUnit = isNonZero(taxablePrice) && taxablePrice !== writeDecimal(item.unitPrice);
  const facts = [
    item.taxClass && `cClassTrib ${item.taxClass}`,
    item.ibsCbsCst && `CST IBS/CBS ${item.ibsCbsCst}`,
    ...adjustments.map(([label, amount]) => (isNonZero(amount) ? `${label} ${writeDecimal(amount)}` : null)),
    isTaxedByAnotherUnit
      ? joinPresent(['Tributável:', writeDecimal(item.taxableQuantity, 0), item.taxableUnit, '×', taxablePrice], ' ')
      : null,
  ];
  return [item.notes ?? '', joinPresent(facts, ' · ')].filter(Boolean);
}

function describeItem(item: NfeItem): DanfeItem {
  const situation = item.csosn ?? item.cst;
  return {
    number: item.number,
    code: item.code,
    description: item.description,
    details: detailsOf(item),
    ncm: item.ncm ?? '',
    situation: { label: item.csosn ? 'O/CSOSN' : 'O/CST', value: situation ? (item.origin ?? '') + situation : '' },
    cfop: item.cfop ?? '',
    unit: item.unit ?? '',
    quantity: writeDecimal(item.quantity, 0),
    unitPrice: writeDecimal(item.unitPrice),
    total: writeDecimal(item.total),
    taxes: taxesOf(item),
  };
}

export function itemsBlock(items: NfeItem[]): DanfeItemsBlock {
  return { kind: 'items', title: 'DADOS DOS PRODUTOS / SERVIÇOS', items: items.map(describeItem) };
}

/** A column of the items' table, on paper and on a wide screen. */
export interface DanfeColumn {
  heading: string;
  /** A `description` wraps in the room that the others leave. A `code` may wrap. The rest never do. */
  look: 'code' | 'description' | 'text' | 'figure';
  linesOf: (item: DanfeItem) => string[];
}

/** An invoice that mixes CST and CSOSN names both in its heading. */
function situationHeading(items: DanfeItem[]): string {
  const [label = 'O/CST', other] = new Set(items.flatMap(({ situation }) => (situation.value ? situation.label : [])));
  return other ? 'O/CST/CSOSN' : label;
}

export function itemColumns(items: DanfeItem[]): DanfeColumn[] {
  const single = (
    key: 'code' | 'ncm' | 'cfop' | 'unit' | 'quantity' | 'unitPrice' | 'total',
    look: DanfeColumn['look'],
  ) => ({ heading: ITEM_HEADINGS[key], look, linesOf: (item) => [item[key]] }) satisfies DanfeColumn;
  const perTax = (heading: string, key: keyof DanfeItemTax, look: DanfeColumn['look']): DanfeColumn => ({
    heading,
    look,
    linesOf: (item) => item.taxes.map((tax) => tax[key]),
  });
  return [
    single('code', 'code'),
    { heading: ITEM_HEADINGS.description, look: 'description', linesOf: (item) => [item.description, ...item.details] },
    single('ncm', 'text'),
    { heading: situationHeading(items), look: 'text', linesOf: (item) => [item.situation.value] },
    single('cfop', 'text'),
    single('unit', 'text'),
    single('quantity', 'figure'),
    single('unitPrice', 'figure'),
    single('total', 'figure'),
    perTax(ITEM_HEADINGS.taxName, 'name', 'text'),
    perTax(ITEM_HEADINGS.taxBase, 'base', 'figure'),
    perTax(ITEM_HEADINGS.taxRate, 'rate', 'figure'),
    perTax(ITEM_HEADINGS.taxValue, 'value', 'figure'),
  ];
}

/**
 * Gives each column the width of its longest text, and the description what is left of `width`.
 * `widthOf` measures a cell's text with its padding.
 */
export function columnWidths(
  columns: DanfeColumn[],
  items: DanfeItem[],
  width: number,
  widthOf: (text: string, isHeading: boolean) => number,
): number[] {
  const widths = columns.map(({ heading, look, linesOf }) => {
    if (look === 'description') return 0;
    const texts = [...new Set(items.flatMap(linesOf))];
    const widest = texts.reduce((most, text) => Math.max(most, widthOf(text, false)), widthOf(heading, true));
    return look === 'code' ? Math.min(widest, width / 9) : widest;
  });
  const rest = widths.reduce((left, taken) => left - taken, width);
  return widths.map((taken) => taken || rest);
}
