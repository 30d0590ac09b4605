import { z } from 'zod';

import { i18n } from '../../i18n';

export const healthCertificateSchema = z
  .object({
    result: z.enum(
      ['fit', 'unfit'],
      i18n.t('qualifications.health.resultRequired'),
    ),
    validFrom: z.string(),
    validTo: z.string(),
  })
  .refine(values => values.validTo >= values.validFrom, {
    path: ['validTo'],
    message: i18n.t('qualifications.endBeforeStart'),
  })
  .transform(({ result, ...period }) => ({
    fitForLockout: result === 'fit',
    ...period,
  }));
