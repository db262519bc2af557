/** Returns a copy of `items` in the alphabetical order of `language`. */
export function sortByName<Item>(
  items: Item[],
  language: string,
  getName: (item: Item) => string
): Item[] {
  const collator = new Intl.Collator(language);
  return [...items].sort((first, second) => collator.compare(getName(first), getName(second)));
}
