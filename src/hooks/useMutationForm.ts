import { useNavigation } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';

import { useRequestForm } from './useRequestForm';
import type { RequestForm, RequestFormOptions } from './useRequestForm';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

interface MutationFormOptions<
  Values extends FieldValues,
  Output,
  Result,
> extends RequestFormOptions<Values, Output, Result> {
  /** Not called if the user has left the screen during the request. */
  onSaved: (result: Result) => void;
  /** An image that is not uploaded yet is unsaved input, although no field holds it. */
  isUploadPending?: boolean;
}

interface MutationForm<Values extends FieldValues, Output> extends RequestForm<
  Values,
  Output
> {
  /** Disables the guard, for leaving after a deletion. */
  allowLeaving: () => void;
}

/** A screen's form that sends one request, and guards its input until that succeeds. */
export function useMutationForm<Values extends FieldValues, Output, Result>({
  onSaved,
  isUploadPending = false,
  ...options
}: MutationFormOptions<Values, Output, Result>): MutationForm<Values, Output> {
  const navigation = useNavigation();
  const requestForm = useRequestForm<Values, Output, Result>({
    ...options,
    onSaved: handleSaved,
  });
  const allowLeaving = useUnsavedChangesGuard(
    requestForm.form.formState.isDirty || isUploadPending,
  );

  function handleSaved(result: Result): void {
    if (navigation.isFocused()) {
      allowLeaving();
      onSaved(result);
    }
  }

  return { ...requestForm, allowLeaving };
}
