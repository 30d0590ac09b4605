import { parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../device/DependenciesContext';
import { toCalendarDate } from '../../domain/calendarDate';
import { formatDate, formatDateTime } from '../../i18n/format';
import type { ControlledFieldProps } from './Field';
import { PickerField } from './PickerField';

const modes = {
  date: {
    icon: 'calendar-outline',
    placeholderKey: 'components.chooseDate',
    formatValue: formatDate,
    serializeDate: toCalendarDate,
  },
  datetime: {
    icon: 'time-outline',
    placeholderKey: 'components.chooseDateTime',
    formatValue: formatDateTime,
    serializeDate: (date: Date): string => date.toISOString(),
  },
} as const;

interface DatePickerFieldProps<
  Values extends FieldValues,
  Output,
> extends ControlledFieldProps<Values, Output> {
  mode: keyof typeof modes;
}

/** The implementation of DateField and DateTimeField. */
export function DatePickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  mode,
}: DatePickerFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { icon, placeholderKey, formatValue, serializeDate } = modes[mode];

  function selectDate(date: Date): void {
    setIsOpen(false);
    field.onChange(serializeDate(date));
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        icon={icon}
        placeholder={t(placeholderKey)}
        valueText={field.value ? formatValue(field.value) : undefined}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={field.value ? parseISO(field.value) : new Date()}
          title={label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={selectDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
