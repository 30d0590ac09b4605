import { z } from 'zod';

import { i18n } from '../i18n';
import { nameSchema, shortTextSchema } from './fieldSchemas';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 72;
const MAX_EMAIL_LENGTH = 254;
const ACCESS_CODE_LENGTH = 8;

/** Accepts any punctuation, including the direction marks in a number pasted from Contacts. */
function isDiallable(phone: string): boolean {
  return /\d/.test(phone) && !/[a-z]/i.test(phone);
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, i18n.t('forms.emailRequired'))
  .max(
    MAX_EMAIL_LENGTH,
    i18n.t('forms.tooLong', { maxLength: MAX_EMAIL_LENGTH }),
  )
  .regex(z.regexes.unicodeEmail, i18n.t('forms.emailMalformed'));

const newPasswordSchema = z
  .string()
  .min(
    MIN_PASSWORD_LENGTH,
    i18n.t('passwords.tooShort', { minLength: MIN_PASSWORD_LENGTH }),
  )
  .max(
    MAX_PASSWORD_LENGTH,
    i18n.t('forms.tooLong', { maxLength: MAX_PASSWORD_LENGTH }),
  );

export const contactSchema = z.object({
  phone: shortTextSchema
    .refine(
      phone => !phone || isDiallable(phone),
      i18n.t('people.form.phoneMalformed'),
    )
    .transform(phone => phone || undefined),
});

export const personSchema = contactSchema.extend({
  name: nameSchema,
  email: emailSchema,
  profileId: z.string().min(1, i18n.t('people.form.profileRequired')),
});

export const passwordChangeSchema = z.object({
  currentPassword: z
    .string()
    .min(1, i18n.t('passwords.change.currentRequired')),
  password: newPasswordSchema,
});

export const accessCodeRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(code => code.replace(/[^a-z\d]/gi, ''))
    .length(
      ACCESS_CODE_LENGTH,
      i18n.t('passwords.set.codeMalformed', { length: ACCESS_CODE_LENGTH }),
    ),
  password: newPasswordSchema,
});
