import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal picker that opens on mount. Unmount it in onConfirm and onCancel. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
