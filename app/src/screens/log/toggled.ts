/** The list with the item added, or taken away if it has it. */
export function toggled<Item>(list: readonly Item[], item: Item): Item[] {
  return list.includes(item) ? list.filter(other => other !== item) : [...list, item];
}
