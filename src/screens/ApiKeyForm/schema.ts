import { z } from 'zod';

import { nameSchema } from '../../domain/fieldSchemas';
import { i18n } from '../../i18n';
import type { ApiKeyScope } from '../../services/api';

export const API_KEY_SCOPES = [
  'permits:read',
  'permits:write',
] as const satisfies ApiKeyScope[];

export function isUserRequired(scopes: ApiKeyScope[]): boolean {
  return scopes.includes('permits:write');
}

export const apiKeySchema = z
  .object({
    name: nameSchema,
    scopes: z
      .array(z.enum(API_KEY_SCOPES))
      .min(1, i18n.t('integrations.form.scopesRequired')),
    userId: z.string(),
  })
  .refine(({ scopes, userId }) => userId || !isUserRequired(scopes), {
    path: ['userId'],
    message: i18n.t('integrations.form.userRequired'),
  })
  .transform(({ userId, ...values }) =>
    isUserRequired(values.scopes) ? { ...values, userId } : values,
  );
