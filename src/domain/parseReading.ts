type ReadingError =
  'empty' | 'not_a_number' | 'ambiguous' | 'too_large' | 'too_precise';

export type ParsedReading =
  | { value: number; error?: undefined }
  | { value?: undefined; error: ReadingError };

/** The bound of `Reading` in the API contract. */
const MAX_MAGNITUDE = 1_000_000_000;
/** A double represents every decimal of up to 15 significant digits exactly enough to restore it. */
const MAX_SIGNIFICANT_DIGITS = 15;

const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
/** "1,000": the comma can be a decimal comma or a thousands separator. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2},\d{3}$/;
/** "1 000", "1,000.5", "1.000,5": the decimal separator differs from the thousands separator. */
const GROUPED_NUMBER =
  /^[1-9]\d{0,2}([\s.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

function removeThousandsSeparators(digits: string): string {
  const separator = GROUPED_NUMBER.exec(digits)?.[1];
  return separator && !PLAIN_NUMBER.test(digits)
    ? digits.split(separator).join('')
    : digits;
}

/** Parses a number as people type it, with a decimal point or a decimal comma. */
export function parseReading(text: string): ParsedReading {
  const trimmedText = text.trim();
  const sign = /^[-−]/.test(trimmedText) ? -1 : 1;
  const digits = trimmedText.replace(/^[-−+]\s*/, '');
  if (digits === '') {
    return { error: 'empty' };
  }
  if (AMBIGUOUS_NUMBER.test(digits)) {
    return { error: 'ambiguous' };
  }
  const plainDigits = removeThousandsSeparators(digits).replace(',', '.');
  if (!PLAIN_NUMBER.test(plainDigits)) {
    return { error: 'not_a_number' };
  }
  const magnitude = Number(plainDigits);
  if (magnitude > MAX_MAGNITUDE) {
    return { error: 'too_large' };
  }
  if (
    plainDigits.replace('.', '').replace(/^0+|0+$/g, '').length >
    MAX_SIGNIFICANT_DIGITS
  ) {
    return { error: 'too_precise' };
  }
  return { value: magnitude === 0 ? 0 : sign * magnitude };
}
