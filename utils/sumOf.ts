export const sumOf = <Item>(items: Item[], value: (item: Item) => number | undefined): number =>
  items.reduce((sum, item) => sum + (value(item) ?? 0), 0);
