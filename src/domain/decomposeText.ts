/** No character outside these ranges has a canonical decomposition. */
const DECOMPOSABLE_CHARACTER = /[\u00c0-\u2001\u2126-\uffff]/;

/** Returns `text` in NFD. Most text needs no `normalize`, which in Hermes calls the platform. */
export function decomposeText(text: string): string {
  return DECOMPOSABLE_CHARACTER.test(text) ? text.normalize('NFD') : text;
}
