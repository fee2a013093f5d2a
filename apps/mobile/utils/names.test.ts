import { shortenName } from './names';

test.each([
  ['Drive Paulista', 'Drive Paulista'],
  ['Sabor Brasileiro Comércio de Alimentos e Bebidas Shopping Morumbi Ltda', 'Sabor… Shopping Morumbi Ltda'],
  ['x'.repeat(50), `${'x'.repeat(32)}…`],
])('%s reads %s', (name, short) => expect(shortenName(name)).toBe(short));
