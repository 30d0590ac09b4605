import { z } from 'zod';

import { toCalendarDate } from '../../domain/calendarDate';
import { i18n } from '../../i18n';

export const trainingSchema = z
  .object({
    qualificationTypeId: z
      .string()
      .min(1, i18n.t('qualifications.training.typeRequired')),
    issuedAt: z
      .string()
      .refine(
        date => date <= toCalendarDate(Date.now()),
        i18n.t('qualifications.training.issuedInFuture'),
      ),
    expiresAt: z.string().min(1, i18n.t('qualifications.dateRequired')),
    documentUrl: z.string().transform(url => url || undefined),
  })
  .refine(values => values.expiresAt >= values.issuedAt, {
    path: ['expiresAt'],
    message: i18n.t('qualifications.endBeforeStart'),
  });
