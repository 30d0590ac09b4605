import { useDebounce } from 'use-debounce';

import { MAX_SHORT_TEXT_LENGTH } from '../domain/fieldSchemas';

const SEARCH_DELAY_MS = 300;

/** Converts a search field's text to the debounced `search` parameter of a list request. */
export function useServerSearch(query: string): string | undefined {
  const [search] = useDebounce(
    query.trim().slice(0, MAX_SHORT_TEXT_LENGTH),
    SEARCH_DELAY_MS,
  );
  return search || undefined;
}
