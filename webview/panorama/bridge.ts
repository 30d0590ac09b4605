import {
  pageCommandSchema,
  type PageCommand,
  type PageEvent,
} from '../../src/domain/panoramaProtocol';
import { parseJson } from '../../src/services/parseJson';

declare global {
  interface Window {
    /** Injected by react-native-webview. */
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function sendEvent(event: PageEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

/** Drops messages that are not valid commands. */
export function listenForCommands(
  listener: (command: PageCommand) => void,
): void {
  window.addEventListener(
    'message',
    event => {
      const command = parseJson(event.data, pageCommandSchema);
      if (command) {
        listener(command);
      }
    },
    // iOS dispatches the event on window. Android dispatches it on document, without bubbling.
    { capture: true },
  );
}
