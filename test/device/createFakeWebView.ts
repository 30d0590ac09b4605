import { createElement, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../src/device/WebView';

/**
 * Send from the page with `fireEvent(webView, 'message', text)`. The component's `postMessage`
 * mock records what the app sends.
 */
export function createFakeWebView() {
  const postMessage = jest.fn();
  function FakeWebView({ ref, onMessage, onFailure }: WebViewProps) {
    useImperativeHandle(ref, () => ({ postMessage }), []);
    return createElement(View, { testID: 'web-view', onMessage, onFailure });
  }
  return Object.assign(FakeWebView, { postMessage });
}
