import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

const openDialog = jest
  .spyOn(DateTimePickerAndroid, 'open')
  .mockImplementation();
const selectedDay = new Date('2027-03-02T08:00:00Z');
const selectedTime = new Date('2027-03-02T14:30:00Z');

function renderPicker(mode) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <AndroidDateTimePicker
      mode={mode}
      value={new Date('2027-03-01T08:00:00Z')}
      title="Start"
      confirmLabel="Done"
      cancelLabel="Cancel"
      {...callbacks}
    />,
  );
  return callbacks;
}

function getOpenDialog() {
  return openDialog.mock.lastCall[0];
}

it('confirms a date after one dialog', () => {
  const { onConfirm } = renderPicker('date');

  getOpenDialog().onValueChange({}, selectedDay);

  expect(onConfirm.mock.calls).toEqual([[selectedDay]]);
});

it('asks for the time on the selected day', () => {
  renderPicker('datetime');

  getOpenDialog().onValueChange({}, selectedDay);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: selectedDay });
});

it('confirms a date and time only after both dialogs', () => {
  const { onConfirm } = renderPicker('datetime');

  getOpenDialog().onValueChange({}, selectedDay);
  getOpenDialog().onValueChange({}, selectedTime);

  expect(onConfirm.mock.calls).toEqual([[selectedTime]]);
});

it('cancels when the time dialog is dismissed', () => {
  const { onCancel } = renderPicker('datetime');
  getOpenDialog().onValueChange({}, selectedDay);

  getOpenDialog().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
