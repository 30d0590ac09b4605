import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

const { scrollTo } = ScrollView.prototype;

beforeEach(() => {
  scrollTo.mockClear();
  DeviceEventEmitter.emit('keyboardDidHide', {});
});

function renderWithFocusedInput({ top, height = 56 }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, top, 350, height),
  });
  render(<KeyboardAwareScrollView />);
  resizeViewport(800);
}

function resizeViewport(height) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

function showKeyboard() {
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

it('reveals the input when the viewport shrinks first, as on iOS', () => {
  renderWithFocusedInput({ top: 500 });

  resizeViewport(300);
  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 304, animated: true }]]);
});

it('reveals the input when the keyboard shows first, as on Android', () => {
  renderWithFocusedInput({ top: 500 });

  showKeyboard();
  resizeViewport(300);

  expect(scrollTo.mock.calls).toEqual([[{ y: 304, animated: true }]]);
});

it('does not scroll to an input that is already visible', () => {
  renderWithFocusedInput({ top: 500 });
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 400 } } });

  resizeViewport(300);
  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});

it('keeps the top of an input that is taller than the viewport', () => {
  renderWithFocusedInput({ top: 200, height: 400 });

  resizeViewport(300);
  showKeyboard();

  expect(scrollTo.mock.calls).toEqual([[{ y: 200, animated: true }]]);
});
