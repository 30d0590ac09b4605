import { useMemo } from 'react';

import { buildSearchText, createSearchPredicate } from '../domain/search';

/**
 * Filters a long list by `query`. Items are normalised on the first keystroke instead of on
 * each one, provided that `items` and `getFields` keep their identity.
 */
export function useSearchResults<Item>(
  items: readonly Item[],
  getFields: (item: Item) => (string | undefined)[],
  query: string,
): readonly Item[] {
  const hasQuery = query.trim() !== '';
  const searchIndex = useMemo(
    () =>
      hasQuery
        ? items.map(item => ({ item, text: buildSearchText(getFields(item)) }))
        : undefined,
    [hasQuery, items, getFields],
  );

  return useMemo(() => {
    const isMatch = createSearchPredicate(query);
    return (
      searchIndex
        ?.filter(entry => isMatch(entry.text))
        .map(entry => entry.item) ?? items
    );
  }, [searchIndex, items, query]);
}
