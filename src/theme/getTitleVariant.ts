import type { TextVariant } from './tokens';

const MAX_SHORT_TITLE_LENGTH = 28;

/** A header draws a long name or code smaller, instead of truncating it. */
export function getTitleVariant(
  title: string,
  shortTitleVariant: TextVariant,
): TextVariant {
  return title.length > MAX_SHORT_TITLE_LENGTH ? 'section' : shortTitleVariant;
}
