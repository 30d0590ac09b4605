import { fireEvent, render, screen } from '@testing-library/react-native';
import { IosDateTimePicker } from './IosDateTimePicker';

const initialValue = new Date('2027-03-01T08:00:00Z');
const selectedValue = new Date('2027-03-02T14:30:00Z');

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <IosDateTimePicker
      mode="datetime"
      value={initialValue}
      title="Start"
      confirmLabel="Done"
      cancelLabel="Cancel"
      {...callbacks}
    />,
  );
  return callbacks;
}

function selectValue(value) {
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
    nativeEvent: { timestamp: value.getTime(), utcOffset: 0 },
  });
}

it('confirms the initial value if nothing is selected', () => {
  const { onConfirm } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[initialValue]]);
});

it('confirms the selected value', () => {
  const { onConfirm } = renderPicker();
  selectValue(selectedValue);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[selectedValue]]);
});

it('discards the selected value on Cancel', () => {
  const { onConfirm, onCancel } = renderPicker();
  selectValue(selectedValue);

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
