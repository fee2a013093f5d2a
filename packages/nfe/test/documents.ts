import type { NfeDocument } from '@ffm/models';
import { readNfeFile } from '../src';
import { fixture } from './fixtures';

export function documentOf(name: string, edit = (xml: string) => xml): NfeDocument {
  return readNfeFile(Buffer.from(edit(fixture(name).toString()))).documents[0].document;
}

/** A document at the layout's limits: 990 items, 120 instalments and 5,000 characters of notes. */
export function atTheLimits(document: NfeDocument): NfeDocument {
  const numbered = <T>(length: number, make: (number: string) => T) =>
    Array.from({ length }, (_, index) => make(String(index + 1).padStart(3, '0')));
  return {
    ...document,
    items: numbered(990, (number) => ({
      ...document.items[0],
      number,
      description: `Produto-${number} ${'MUITO COMPRIDO '.repeat(Number(number) % 8)}`.trim(),
    })),
    billing: {
      ...document.billing,
      instalments: numbered(120, (number) => ({ number, dueDate: '2027-02-05', value: '123456789.10' })),
    },
    notes: numbered(500, (number) => `aviso-${number} `).join(''),
  };
}
