import { decomposeText } from './decomposeText';

/** Joins `fields` and removes letter case, accents and code separators, so "p101" matches "P-101". */
export function buildSearchText(
  fields: readonly (string | undefined)[],
): string {
  return decomposeText(fields.join(' '))
    .replace(/[\u0300-\u036f\u2010-\u2015_./-]/g, '')
    .toLowerCase();
}

/** Returns a predicate over results of buildSearchText that requires every word of `query`. */
export function createSearchPredicate(
  query: string,
): (searchText: string) => boolean {
  const words = buildSearchText([query]).split(/\s+/);
  return searchText => words.every(word => searchText.includes(word));
}

export function matchesQuery(
  query: string,
  fields: readonly (string | undefined)[],
): boolean {
  return (
    query.trim() === '' || createSearchPredicate(query)(buildSearchText(fields))
  );
}
