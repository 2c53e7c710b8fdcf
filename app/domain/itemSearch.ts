import {getQueryVariants, getSearchKeys} from './textSearch';

/** A trip or a wishlist item. */
interface TaggedItem {
  countryIso2s: readonly string[];
}

export type ItemIndex<Item> = readonly {item: Item; keys: readonly string[]}[];

/** Folds each title once, so a keystroke only compares prefixes. */
export function createItemIndex<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): ItemIndex<Item> {
  return items.map(item => ({item, keys: getSearchKeys(getTitle(item))}));
}

/** Returns the items with a title word that starts with `query`, then those in one of `countryIso2s`. */
export function searchItems<Item extends TaggedItem>(
  index: ItemIndex<Item>,
  query: string,
  countryIso2s: ReadonlySet<string>,
): Item[] {
  const variants = getQueryVariants(query);
  const titleMatches: Item[] = [];
  const countryMatches: Item[] = [];
  for (const {item, keys} of index) {
    if (variants.some(variant => keys.some(key => key.startsWith(variant)))) {
      titleMatches.push(item);
    } else if (item.countryIso2s.some(iso2 => countryIso2s.has(iso2))) {
      countryMatches.push(item);
    }
  }
  return [...titleMatches, ...countryMatches];
}
