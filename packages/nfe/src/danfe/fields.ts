import { isNonZero, writeDecimal } from './notation';
import type { DanfeField, DanfeFieldsBlock } from './types';

export type LabelledAmount = [label: string, amount: string | null | undefined];

export function textField(label: string, value: string | null | undefined, share: number): DanfeField {
  return { label, value: value ?? '', share, look: 'text' };
}

export function figureField(label: string, value: string, share: number): DanfeField {
  return { label, value, share, look: 'figure' };
}

/** Up to five amounts side by side. */
export function amountRow(amounts: LabelledAmount[], share = 20): DanfeField[] {
  return amounts.map(([label, amount]) => figureField(label, writeDecimal(amount), share));
}

/** The boxes that the form has only for an amount other than zero. */
export function optionalAmountRows(amounts: LabelledAmount[]): DanfeField[][] {
  const present = amounts.filter(([, amount]) => isNonZero(amount));
  return inRowsOf(5, present).map((row) => amountRow(row));
}

export function inRowsOf<T>(size: number, all: T[]): T[][] {
  return Array.from({ length: Math.ceil(all.length / size) }, (_, row) => all.slice(row * size, (row + 1) * size));
}

export function hasValue(row: DanfeField[]): boolean {
  return row.some((field) => field.value !== '');
}

export function fieldsBlock(title: string, rows: DanfeField[][]): DanfeFieldsBlock {
  return { kind: 'fields', title, rows };
}
