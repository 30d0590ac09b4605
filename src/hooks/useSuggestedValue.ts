import { useEffect, useRef } from 'react';
import type {
  FieldPath,
  FieldPathValue,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';

/** Keeps the field `name` equal to `suggestion`, until the user enters another value. */
export function useSuggestedValue<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(
  {
    getValues,
    setValue,
  }: Pick<UseFormReturn<Values>, 'getValues' | 'setValue'>,
  name: Name,
  suggestion: FieldPathValue<Values, Name> | undefined,
): void {
  const previousSuggestion = useRef(getValues(name));

  useEffect(() => {
    if (
      suggestion !== undefined &&
      getValues(name) === previousSuggestion.current
    ) {
      previousSuggestion.current = suggestion;
      setValue(name, suggestion, { shouldValidate: true });
    }
  }, [getValues, setValue, name, suggestion]);
}
