import { expect, test } from 'vitest';
import { cnpjSchema, maskCnpj } from './cnpj';

test.each([
  ['11.222.333/0001-81', '11222333000181'],
  [' 12.abc.345/01de-35', '12ABC34501DE35'],
  ['00.000.000/E08G-12', '00000000E08G12'],
])('%s is valid', (typed, stored) => {
  expect(cnpjSchema.parse(typed)).toBe(stored);
  expect(maskCnpj(stored)).toBe(typed.trim().toUpperCase());
});

test.each(['11222333000180', '12.ABC.345/01DE-36', '00000000000000', '1122233300018', ''])(
  '"%s" is refused',
  (typed) => {
    expect(cnpjSchema.safeParse(typed).error?.issues[0].message).toBe('invalid_cnpj');
  },
);
