import { useEffect, useMemo } from 'react';

import { SearchIndex, type SearchFieldsGetter } from '../domain/SearchIndex';

/** The number of items indexed in one task. */
const BATCH_SIZE = 1_000;

/**
 * Filters a long list by `query`. The list is indexed in short tasks while the user reaches for
 * the keyboard, and again whenever `items` or `getFields` changes identity.
 */
export function useSearchResults<Item>(
  items: readonly Item[],
  getFields: SearchFieldsGetter<Item>,
  query: string,
  maxCount = Infinity,
): readonly Item[] {
  const index = useMemo(
    () => new SearchIndex(items, getFields),
    [items, getFields],
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleBatch(): void {
      if (index.unindexedCount > BATCH_SIZE) {
        timer = setTimeout(() => {
          index.indexItems(BATCH_SIZE);
          scheduleBatch();
        }, 0);
      }
    }
    scheduleBatch();
    return (): void => clearTimeout(timer);
  }, [index]);

  return useMemo(
    () => index.findMatches(query, maxCount),
    [index, query, maxCount],
  );
}
