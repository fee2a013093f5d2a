import { ApiError } from '../http/api-error';

export function tooLarge(): ApiError {
  return new ApiError('sales_too_large');
}

/** Passes a sum through, unless it has grown past what a number holds exactly. */
export function exact(sum: number): number {
  if (Math.abs(sum) > Number.MAX_SAFE_INTEGER) throw tooLarge();
  return sum;
}

export function sumOf<Item>(items: Iterable<Item>, amountOf: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum = exact(sum + amountOf(item));
  return sum;
}
