import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './flushPromises';

/** Presses a button and waits for the requests that it starts. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(flushPromises);
}
