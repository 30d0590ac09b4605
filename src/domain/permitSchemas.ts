import { isAfter, isFuture } from 'date-fns';
import { z } from 'zod';

import { i18n } from '../i18n';
import type { ExtensionInput } from '../services/api';
import { longTextSchema, shortTextSchema } from './fieldSchemas';

const MAX_ASSIGNEE_COUNT = 200;

export const assigneesSchema = z.object({
  assignedUserIds: z
    .array(z.string())
    .min(1, i18n.t('permits.crew.required'))
    .max(
      MAX_ASSIGNEE_COUNT,
      i18n.t('permits.crew.tooMany', { maxCount: MAX_ASSIGNEE_COUNT }),
    ),
});

export const permitSchema = assigneesSchema
  .extend({
    title: shortTextSchema.min(1, i18n.t('permitForm.errors.titleRequired')),
    description: longTextSchema,
    equipmentId: z
      .string()
      .min(1, i18n.t('permitForm.errors.equipmentRequired')),
    plannedStart: z.string(),
    plannedEnd: z.string(),
  })
  .refine(values => isAfter(values.plannedEnd, values.plannedStart), {
    path: ['plannedEnd'],
    message: i18n.t('permitForm.errors.endBeforeStart'),
  });

export type PermitFormValues = z.infer<typeof permitSchema>;

export function createExtensionSchema(
  currentEnd: string,
): z.ZodType<ExtensionInput, ExtensionInput> {
  return z.object({
    plannedEnd: z
      .string()
      .refine(
        plannedEnd => isAfter(plannedEnd, currentEnd),
        i18n.t('permitLifecycle.extend.tooEarly'),
      )
      .refine(
        plannedEnd => isFuture(plannedEnd),
        i18n.t('permitLifecycle.extend.inPast'),
      ),
  });
}
