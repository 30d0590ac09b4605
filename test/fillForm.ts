import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './flushPromises';
import { pressButton } from './pressButton';

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function pressOption(role: 'radio' | 'checkbox', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(flushPromises);
}

export async function pickDate(label: string, date: Date) {
  await pressButton(new RegExp(`^${label}`));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date);
  await act(flushPromises);
}
