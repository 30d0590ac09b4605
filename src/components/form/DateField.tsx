import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DatePickerField } from './DatePickerField';
import type { ControlledFieldProps } from './Field';

/** A field whose value is a calendar date in the form YYYY-MM-DD. */
export function DateField<Values extends FieldValues, Output>(
  fieldProps: ControlledFieldProps<Values, Output>,
): ReactElement {
  return <DatePickerField {...fieldProps} mode="date" />;
}
