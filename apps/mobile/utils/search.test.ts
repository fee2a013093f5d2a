import { matchesSearch } from './search';

test.each([
  ['', true],
  ['goiania SABOR', true],
  ['11.222.333/0001-81', true],
  ['sabor recife', false],
])('the search "%s" finds the company: %s', (search, found) => {
  expect(matchesSearch(search, 'Sabor Goiânia Ltda', null, '11222333000181')).toBe(found);
});
