import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type {
  DefaultValues,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { setFormErrors } from '../services/errorMessages';

export interface RequestFormOptions<
  Values extends FieldValues,
  Output,
  Result,
> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** A rejection is set on the form, which keeps its input. */
  sendValues: (values: Output) => Promise<Result>;
  onSaved: (result: Result, values: Output) => void;
}

export interface RequestForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submitForm: () => Promise<void>;
  /** The last request's error, unless it belongs to a field. */
  errorMessage?: string;
}

/** A form that validates its values and sends them in one request. */
export function useRequestForm<Values extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  sendValues,
  onSaved,
}: RequestFormOptions<Values, Output, Result>): RequestForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  async function saveValues(values: Output): Promise<void> {
    try {
      onSaved(await sendValues(values), values);
    } catch (error) {
      setFormErrors(form, error);
    }
  }

  return {
    form,
    submitForm: form.handleSubmit(saveValues),
    errorMessage: form.formState.errors.root?.server?.message,
  };
}
