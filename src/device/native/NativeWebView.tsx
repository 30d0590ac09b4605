import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../WebView';

// Without a base URL the page has an opaque origin, and WebGL may refuse its blob images as
// cross-origin. The URL is never requested, and `.invalid` cannot resolve (RFC 6761).
const BASE_URL = 'https://hasp.invalid/';

// The library opens a URL outside this list in the system browser, without calling
// onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

export function NativeWebView({
  ref,
  html,
  label,
  onMessage,
  onFailure,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html, baseUrl: BASE_URL }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message => webViewRef.current?.postMessage(message),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={source}
      accessibilityLabel={label}
      originWhitelist={ALL_ORIGINS}
      // iOS also asks for the initial document.
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
    />
  );
}
