export const reading = {
  empty: 'Enter a number.',
  not_a_number: 'Enter only the number, such as 0.3 or 0,3.',
  ambiguous:
    'The comma could mean thousands or decimals. For thousands, leave it out. For decimals, add a 0 at the end.',
  too_large: 'This number is too large. The limit is 1,000,000,000.',
  too_precise: 'This number has too many digits. Enter at most 15.',
} as const;
