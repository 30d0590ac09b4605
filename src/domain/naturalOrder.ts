import { decomposeText } from './decomposeText';

const PADDED_DIGIT_COUNT = 12;

function getSortKey(text: string): string {
  return decomposeText(text)
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

/**
 * Returns a sorted copy in which "V-2" precedes "v-10". Keys are computed once,
 * because Hermes makes a native call for every Intl.Collator comparison.
 */
export function sortNaturally<Item>(
  items: Item[],
  getText: (item: Item) => string,
): Item[] {
  return items
    .map(item => ({ item, key: getSortKey(getText(item)) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}
