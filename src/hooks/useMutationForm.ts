import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { setFormErrors } from '../services/errorMessages';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

interface MutationFormOptions<Values extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** A rejection is set on the form, which keeps its input. */
  sendValues: (values: Output) => Promise<Result>;
  /** Not called if the user has left the screen during the request. */
  onSaved: (result: Result) => void;
  /** An image that is not uploaded yet is unsaved input, although no field holds it. */
  isUploadPending?: boolean;
}

interface MutationForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submitForm: () => Promise<void>;
  /** Disables the guard, for leaving after a deletion. */
  allowLeaving: () => void;
}

/** A screen's form that sends one request, and guards its input until that succeeds. */
export function useMutationForm<Values extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  sendValues,
  onSaved,
  isUploadPending = false,
}: MutationFormOptions<Values, Output, Result>): MutationForm<Values, Output> {
  const navigation = useNavigation();
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const allowLeaving = useUnsavedChangesGuard(
    form.formState.isDirty || isUploadPending,
  );

  async function saveValues(values: Output): Promise<void> {
    try {
      const result = await sendValues(values);
      if (navigation.isFocused()) {
        allowLeaving();
        onSaved(result);
      }
    } catch (error) {
      setFormErrors(form, error);
    }
  }

  return { form, submitForm: form.handleSubmit(saveValues), allowLeaving };
}
