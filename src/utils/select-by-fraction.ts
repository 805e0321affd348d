/** Divides the interval from 0 to 1 equally among `items` and returns the item that contains `fraction`. */
export function selectByFraction<Item>(items: readonly [Item, ...Item[]], fraction: number): Item {
  return items[Math.min(items.length - 1, Math.floor(fraction * items.length))] ?? items[0];
}
