import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DatePickerField } from './DatePickerField';
import type { ControlledFieldProps } from './Field';

/** A field whose value is an ISO 8601 instant, displayed in the device's time zone. */
export function DateTimeField<Values extends FieldValues, Output>(
  fieldProps: ControlledFieldProps<Values, Output>,
): ReactElement {
  return <DatePickerField {...fieldProps} mode="datetime" />;
}
