import { isAfter, isFuture } from 'date-fns';
import { z } from 'zod';

import { i18n } from '../i18n';
import type { ExtensionInput } from '../services/api';

const MAX_TITLE_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 2000;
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
    title: z
      .string()
      .trim()
      .min(1, i18n.t('permitForm.errors.titleRequired'))
      .max(
        MAX_TITLE_LENGTH,
        i18n.t('permitForm.errors.tooLong', { maxLength: MAX_TITLE_LENGTH }),
      ),
    description: z
      .string()
      .trim()
      .max(
        MAX_DESCRIPTION_LENGTH,
        i18n.t('permitForm.errors.tooLong', {
          maxLength: MAX_DESCRIPTION_LENGTH,
        }),
      ),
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
