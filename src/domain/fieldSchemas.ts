import { z } from 'zod';

import { i18n } from '../i18n';

export const MAX_SHORT_TEXT_LENGTH = 120;

export const shortTextSchema = z
  .string()
  .trim()
  .max(
    MAX_SHORT_TEXT_LENGTH,
    i18n.t('forms.tooLong', { maxLength: MAX_SHORT_TEXT_LENGTH }),
  );

export const nameSchema = shortTextSchema.min(1, i18n.t('forms.nameRequired'));
