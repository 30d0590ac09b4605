import type { ComponentType, Ref } from 'react';

export interface WebViewHandle {
  /** The page receives `message` as the data of a `message` event. */
  postMessage(message: string): void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  /** A complete document. It cannot navigate to another. */
  html: string;
  /** The accessible name. */
  label: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** The page failed to load, or the system ended its process. Remount to recover. */
  onFailure: () => void;
}

/** Fills its parent. */
export type WebView = ComponentType<WebViewProps>;
