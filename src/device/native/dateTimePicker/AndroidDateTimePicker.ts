import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../DateTimePicker';

/** Android has no combined dialog: `datetime` asks for the date, then the time. */
export function AndroidDateTimePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  function openDialog(dialogMode: 'date' | 'time', initialValue: Date): void {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: initialValue,
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onDismiss: onCancel,
      onValueChange: (_event, selectedValue) => {
        if (mode === 'datetime' && dialogMode === 'date') {
          openDialog('time', selectedValue);
        } else {
          onConfirm(selectedValue);
        }
      },
    });
  }

  const openDateDialog = useEffectEvent(() => openDialog('date', value));
  useEffect(() => openDateDialog(), []);

  return null;
}
