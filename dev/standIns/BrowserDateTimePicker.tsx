import { format, parseISO } from 'date-fns';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { DateTimePickerProps } from '../../src/device/DateTimePicker';

const inputs = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateTimePicker(
  props: DateTimePickerProps,
): ReactElement {
  const { type, pattern } = inputs[props.mode];
  const [text, setText] = useState(format(props.value, pattern));
  const dialogRef = useRef<HTMLDialogElement>(null);

  useEffect(() => dialogRef.current?.showModal(), []);

  return createPortal(
    <dialog
      ref={dialogRef}
      className="date-time-picker"
      onCancel={props.onCancel}
    >
      <form action={() => props.onConfirm(parseISO(text))}>
        <label>
          {props.title}
          <input
            required
            type={type}
            value={text}
            onChange={event => setText(event.target.value)}
          />
        </label>
        <footer>
          <button type="button" onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
          <button type="submit">{props.confirmLabel}</button>
        </footer>
      </form>
    </dialog>,
    document.body,
  );
}
