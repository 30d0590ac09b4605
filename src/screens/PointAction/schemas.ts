import { z } from 'zod';

import { longTextSchema } from '../../domain/fieldSchemas';
import { i18n } from '../../i18n';

const reasonSchema = longTextSchema.min(1, i18n.t('common.required'));
const requiredCheckSchema = z
  .boolean()
  .refine(Boolean, i18n.t('pointAction.override.checkRequired'));

export const confirmationSchema = z.object({
  confirmationReason: reasonSchema,
});

export const overrideSchema = z.object({
  isOwnerUnable: requiredCheckSchema,
  isOwnerClear: requiredCheckSchema,
  isContactTried: requiredCheckSchema,
  overrideReason: reasonSchema,
});
