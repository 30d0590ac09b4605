import { useCallback, useRef, useState } from 'react';

import type { WebViewHandle, WebViewProps } from '../../device/WebView';
import type { Direction } from '../../domain/direction';
import {
  pageEventSchema,
  type PageCommand,
} from '../../domain/panoramaProtocol';
import { useAppDispatch } from '../../redux/hooks';
import { readImageDataUrl } from '../../redux/media/thunks';
import type { ApiError } from '../../services/apiError';
import { parseJson } from '../../services/parseJson';
import page from './page.generated.json';

export type PageStatus =
  | { type: 'loading' | 'shown' | 'displayFailed' }
  | { type: 'downloadFailed'; error: ApiError };

interface PanoramaPageOptions {
  imageUrl: string;
  initialDirection: Direction;
  onAim: (direction: Direction) => void;
  onMarkerPress?: (pointId: string) => void;
}

interface PanoramaPage {
  status: PageStatus;
  sendCommand: (command: PageCommand) => void;
  reloadPage: () => void;
  /** Changes on each reload. */
  webViewKey: number;
  webViewProps: Omit<WebViewProps, 'label'>;
}

/** The app's side of the protocol: supplies the image and handles the page's events. */
export function usePanoramaPage({
  imageUrl,
  initialDirection,
  onAim,
  onMarkerPress,
}: PanoramaPageOptions): PanoramaPage {
  const dispatch = useAppDispatch();
  const webViewRef = useRef<WebViewHandle>(null);
  const [status, setStatus] = useState<PageStatus>({ type: 'loading' });
  const [webViewKey, setWebViewKey] = useState(0);

  const sendCommand = useCallback((command: PageCommand) => {
    webViewRef.current?.postMessage(JSON.stringify(command));
  }, []);

  async function sendImage(): Promise<void> {
    setStatus({ type: 'loading' });
    const result = await dispatch(readImageDataUrl(imageUrl));
    if (result.error) {
      setStatus({ type: 'downloadFailed', error: result.error });
    } else {
      sendCommand({
        type: 'showImage',
        dataUrl: result.data,
        direction: initialDirection,
      });
    }
  }

  function handleFailure(): void {
    setStatus({ type: 'displayFailed' });
  }

  function handleMessage(message: string): void {
    const event = parseJson(message, pageEventSchema);
    switch (event?.type) {
      case 'ready':
        void sendImage();
        break;
      case 'imageShown':
        setStatus({ type: 'shown' });
        break;
      case 'failed':
        handleFailure();
        break;
      case 'markerPressed':
        onMarkerPress?.(event.pointId);
        break;
      case 'aimed':
        onAim(event.direction);
        break;
    }
  }

  function reloadPage(): void {
    setStatus({ type: 'loading' });
    setWebViewKey(key => key + 1);
  }

  return {
    status,
    sendCommand,
    reloadPage,
    webViewKey,
    webViewProps: {
      ref: webViewRef,
      html: page.html,
      onMessage: handleMessage,
      onFailure: handleFailure,
    },
  };
}
