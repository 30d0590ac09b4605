import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { i18n } from '../i18n';
import { capitalizeText } from '../i18n/format';
import { clientErrorCodes, toApiError } from './apiError';

/** Returns the text for users of any error thrown or returned by a request. */
export function getErrorMessage(error: unknown): string {
  const { code, reason } = toApiError(error);
  if (reason) {
    return capitalizeText(reason);
  }
  const clientCode = clientErrorCodes.find(candidate => candidate === code);
  return i18n.t(`errors.${clientCode ?? 'unknown'}`);
}

/**
 * Sets each of the error's `fieldErrors` on the form field of the same name.
 * Any other failure is set on `errors.root.server`.
 */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(toApiError(error).fieldErrors ?? {});
  if (fieldErrors.length === 0) {
    form.setError('root.server', { message: getErrorMessage(error) });
  }
  for (const [name, message] of fieldErrors) {
    const hasField = name in form.getValues();
    form.setError(hasField ? (name as Path<Values>) : 'root.server', {
      message,
    });
  }
}
