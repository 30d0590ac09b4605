import { z } from 'zod';

import { nameSchema } from '../../domain/fieldSchemas';
import { PERMISSIONS } from '../../domain/permissions';
import { i18n } from '../../i18n';

export const profileSchema = z.object({
  name: nameSchema,
  permissions: z
    .array(z.enum(PERMISSIONS))
    .min(1, i18n.t('profiles.permissionsRequired')),
});
