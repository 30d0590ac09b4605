import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import type { WebViewProps } from '../../src/device/WebView';

// It precedes the page's Content-Security-Policy, which therefore does not apply to it.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, '*') };
</script>`;

export function IframeWebView({
  ref,
  html,
  label,
  onMessage,
}: WebViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message =>
        iframeRef.current?.contentWindow?.postMessage(message, '*'),
    }),
    [],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title={label}
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}
