/** Whether `predicate` holds for at least half of `items`. False if there are none. */
export function isMostly<Item>(items: Item[], predicate: (item: Item) => boolean): boolean {
  return items.length > 0 && items.filter(predicate).length * 2 >= items.length;
}
