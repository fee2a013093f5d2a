import type { Centavos } from '@ffm/models';

export interface Scale {
  /** The amount between two rules. */
  step: Centavos;
  above: number;
  below: number;
}

const MOST_SECTIONS = 4;

/** Round steps that cover the amounts, with zero on a rule. */
export function scaleFor(amounts: Centavos[]): Scale {
  const [highest, lowest] = [Math.max(0, ...amounts), Math.min(0, ...amounts)];
  for (let power = 100; ; power *= 10) {
    for (const step of [power, 2 * power, 2.5 * power, 5 * power]) {
      const [above, below] = [Math.max(1, Math.ceil(highest / step)), Math.abs(Math.floor(lowest / step))];
      if (above + below <= MOST_SECTIONS) return { step, above, below };
    }
  }
}
