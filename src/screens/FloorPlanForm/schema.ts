import { z } from 'zod';

import { nameSchema } from '../../domain/fieldSchemas';
import { i18n } from '../../i18n';

export const floorPlanSchema = z.object({
  name: nameSchema,
  locationId: z
    .string()
    .min(1, i18n.t('catalogueForms.equipment.locationRequired')),
  imageUrl: z.string().min(1, i18n.t('floorPlan.form.imageRequired')),
});
