import { z } from 'zod';

import { ENERGY_TYPES } from '../../domain/energyTypes';
import { nameSchema } from '../../domain/fieldSchemas';
import { i18n } from '../../i18n';

const MAX_VALIDITY_DAYS = 36_500;

const validityMessage = i18n.t('qualifications.types.validityInvalid', {
  maxDays: MAX_VALIDITY_DAYS,
});

export const qualificationTypeSchema = z.object({
  name: nameSchema,
  validityDays: z
    .string()
    .trim()
    .regex(/^\d+$/, validityMessage)
    .transform(Number)
    .pipe(
      z
        .number(validityMessage)
        .min(1, validityMessage)
        .max(MAX_VALIDITY_DAYS, validityMessage),
    ),
  energyTypes: z
    .array(z.enum(ENERGY_TYPES))
    .min(1, i18n.t('qualifications.types.energyTypesRequired')),
});
