import type { TextVariant } from './tokens';

const MAX_SHORT_TITLE_LENGTH = 28;

/** A header draws a long name or code smaller, so that it takes fewer lines. */
export function getTitleVariant(
  title: string,
  shortTitleVariant: TextVariant,
): TextVariant {
  return title.length > MAX_SHORT_TITLE_LENGTH ? 'section' : shortTitleVariant;
}
