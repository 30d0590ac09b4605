function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[-\u2010-\u2015_./]/g, '')
    .toLowerCase();
}

/**
 * Reports whether every word of `query` occurs in `fields`. Letter case, accents
 * and code separators are ignored, so "p101" matches "P-101".
 */
export function matchesQuery(
  query: string,
  fields: readonly (string | undefined)[],
): boolean {
  if (query.trim() === '') {
    return true;
  }
  const text = normalizeText(fields.join(' '));
  return normalizeText(query)
    .split(/\s+/)
    .every(word => text.includes(word));
}
