import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './flushPromises';

export function getWebView() {
  return screen.getByTestId('web-view', { includeHiddenElements: true });
}

export async function emitPageEvent(event: object) {
  fireEvent(getWebView(), 'message', JSON.stringify(event));
  await act(flushPromises);
}

/** Emits the events of a page that loads successfully. */
export async function loadPage() {
  await emitPageEvent({ type: 'ready' });
  await emitPageEvent({ type: 'imageShown' });
}

export function getLastCommand(WebView, type: string) {
  return WebView.postMessage.mock.calls
    .map(([message]) => JSON.parse(message))
    .findLast(command => command.type === type);
}
