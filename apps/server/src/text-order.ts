const collator = new Intl.Collator('pt-BR', { numeric: true, sensitivity: 'base' });

/** Sorts as people do: "Água" before "Bar", and "Loja 2" before "Loja 10". */
export function byName<Item>(nameOf: (item: Item) => string): (first: Item, second: Item) => number {
  return (first, second) => collator.compare(nameOf(first), nameOf(second));
}
