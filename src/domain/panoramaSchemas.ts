import { z } from 'zod';

import { i18n } from '../i18n';

export const MAX_NAME_LENGTH = 120;

export const renameSchema = z.object({
  name: z.string().trim().min(1, i18n.t('panorama.form.nameRequired')),
});

export const newPanoramaSchema = renameSchema.extend({
  imageUrl: z.string().min(1, i18n.t('panorama.form.imageRequired')),
});
