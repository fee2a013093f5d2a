const LONGEST_NAME = 32;

/** Drops words from a long name's middle, since the companies of a chain begin alike and differ at the end. */
export function shortenName(name: string): string {
  const [first = '', ...rest] = name.split(' ');
  const tails = rest.map((_, index) => `${first}… ${rest.slice(index + 1).join(' ')}`).slice(0, -1);
  return [name, ...tails].find(({ length }) => length <= LONGEST_NAME) ?? `${name.slice(0, LONGEST_NAME)}…`;
}
