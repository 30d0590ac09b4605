import { z } from 'zod';

import { i18n } from '../i18n';
import { nameSchema } from './fieldSchemas';

export const panoramaNameSchema = z.object({ name: nameSchema });

export const newPanoramaSchema = panoramaNameSchema.extend({
  imageUrl: z.string().min(1, i18n.t('panorama.form.imageRequired')),
});
