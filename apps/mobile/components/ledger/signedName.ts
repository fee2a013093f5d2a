import type { LedgerAccount } from '@ffm/models';

/** As a Brazilian statement writes it: "(−) Aluguel". */
export function signedName({ sign, name }: Pick<LedgerAccount, 'sign' | 'name'>): string {
  return `(${sign === '+' ? '+' : '−'})\u00a0${name}`;
}
