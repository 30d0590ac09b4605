import { useAppState } from '@react-native-community/hooks';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../device/DependenciesContext';
import type { TagError } from '../device/TagError';
import type { TagConnection } from '../device/TagIO';
import type { TagSessionStage } from '../device/tagOperations';
import {
  useNfcAvailability,
  type NfcAvailabilityState,
} from './useNfcAvailability';

interface TagSessionOptions<Result> {
  /** While true, a session is open; if it is still true after a session, another one opens. */
  isRequested: boolean;
  /** Texts for the iOS system sheet. */
  promptMessage: string;
  successMessage: string;
  handleTag(
    connection: TagConnection,
    onStage: (stage: TagSessionStage) => void,
  ): Promise<Result>;
  onSuccess(result: Result): void;
  /** Not called when this hook closes the session, or when NFC is switched off. */
  onFailure(error: TagError): void;
}

interface TagSession {
  availability: NfcAvailabilityState;
  isOpen: boolean;
  stage: TagSessionStage;
}

/**
 * Ties NFC sessions to a screen. A session closes on blur, on background, on unmount and when NFC
 * is switched off, and opens again once the screen is back and NFC is on.
 */
export function useTagSession<Result>(
  options: TagSessionOptions<Result>,
): TagSession {
  const { t } = useTranslation();
  const { tagIO } = useDependencies();
  const availability = useNfcAvailability();
  const isFocused = useIsFocused();
  const appState = useAppState();
  const [stage, setStage] = useState<TagSessionStage>('waiting');
  const [finishedSessionCount, setFinishedSessionCount] = useState(0);

  // The iOS system sheet itself makes the app state `inactive`.
  const isReady =
    isFocused && appState !== 'background' && availability === 'enabled';
  const isOpen = isReady && options.isRequested;

  const handleTag = useEffectEvent(options.handleTag);
  const onSuccess = useEffectEvent(options.onSuccess);
  const onFailure = useEffectEvent(options.onFailure);
  const getMessages = useEffectEvent(() => ({
    prompt: options.promptMessage,
    success: options.successMessage,
    formatFailure: ({ code, pointCode }: TagError): string =>
      t(`nfc.errors.${code}.title`, { pointCode }),
  }));

  useEffect(
    () => (isReady ? tagIO.acquireReaderMode() : undefined),
    [tagIO, isReady],
  );

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;

    function reportStage(nextStage: TagSessionStage): void {
      if (!signal.aborted) {
        setStage(nextStage);
      }
    }

    function finishSession(reportOutcome: () => void): void {
      if (!signal.aborted) {
        reportOutcome();
        setFinishedSessionCount(count => count + 1);
      }
    }

    tagIO
      .runSession({
        signal,
        messages: getMessages(),
        handleTag: connection => handleTag(connection, reportStage),
      })
      .then(
        result => finishSession(() => onSuccess(result)),
        async (error: TagError) => {
          if ((await tagIO.getAvailability()) === 'enabled') {
            finishSession(() => onFailure(error));
          }
        },
      );

    return () => {
      controller.abort();
      setStage('waiting');
    };
  }, [tagIO, isOpen, finishedSessionCount]);

  return { availability, isOpen, stage };
}
