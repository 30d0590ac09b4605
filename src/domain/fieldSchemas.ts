import { z } from 'zod';

import { i18n } from '../i18n';

export const MAX_SHORT_TEXT_LENGTH = 120;
export const MAX_CODE_LENGTH = 40;
const MAX_LONG_TEXT_LENGTH = 2000;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, i18n.t('forms.tooLong', { maxLength }));
}

export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);
export const codeSchema = createTextSchema(MAX_CODE_LENGTH).min(
  1,
  i18n.t('catalogueForms.codeRequired'),
);
export const nameSchema = shortTextSchema.min(1, i18n.t('forms.nameRequired'));
