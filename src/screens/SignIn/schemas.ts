import { z } from 'zod';

import { emailSchema } from '../../domain/accountSchemas';
import { parseServerUrl } from '../../domain/serverUrl';
import { i18n } from '../../i18n';

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, i18n.t('signIn.passwordRequired')),
});

export interface ServerValues {
  address: string;
}

/** The schema's output is the normalised URL. */
export function createServerSchema(
  isHttpAllowed: boolean,
): z.ZodType<ServerValues, ServerValues> {
  return z.object({
    address: z.string().transform((address, context) => {
      const { url, error } = parseServerUrl(address, isHttpAllowed);
      if (error) {
        context.addIssue(i18n.t(`signIn.server.errors.${error}`));
        return z.NEVER;
      }
      return url;
    }),
  });
}
