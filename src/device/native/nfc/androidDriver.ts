import NfcManager, { NfcEvents, type TagEvent } from 'react-native-nfc-manager';
import { parseTagContent, type ScannedTag } from '../../../domain/tagRecord';
import { TagError } from '../../TagError';
import type { NfcAvailability } from '../../TagIO';
import {
  createAndroidConnection,
  REQUESTED_TECHNOLOGIES,
} from './androidConnection';
import { AndroidReaderMode } from './AndroidReaderMode';
import { delay } from './delay';
import type { DriverSession, NfcDriver } from './NfcDriver';
import { getRecords, getUid } from './tagEvent';

/** Android has no timeout of its own. */
const SESSION_TIMEOUT_MS = 30_000;
const MAX_CANCEL_ATTEMPTS = 20;
const CANCEL_RETRY_DELAY_MS = 25;

/** When reader mode ends, Android dispatches a tag that is still in the field as a new tap. */
const REDISPATCH_WINDOW_MS = 3_000;

function toScannedTag(event: TagEvent | null): ScannedTag | undefined {
  return event?.id
    ? { uid: getUid(event), content: parseTagContent(getRecords(event)) }
    : undefined;
}

export function createAndroidDriver(): NfcDriver {
  const readerMode = new AndroidReaderMode();
  const availabilityListeners = new Set<
    (availability: NfcAvailability) => void
  >();
  let lastConnectedUid: string | undefined;

  NfcManager.setEventListener(NfcEvents.StateChanged, ({ state }) => {
    if (state === 'on') {
      // Switching NFC off ends reader mode without the library noticing.
      readerMode.registerIfAcquired();
      availabilityListeners.forEach(listener => listener('enabled'));
    } else if (state === 'off') {
      availabilityListeners.forEach(listener => listener('disabled'));
    }
  });

  function addAvailabilityListener(
    listener: (availability: NfcAvailability) => void,
  ): () => void {
    availabilityListeners.add(listener);
    return () => availabilityListeners.delete(listener);
  }

  function createSession(
    _prompt: string,
    interrupt: (error: TagError) => void,
  ): DriverSession {
    let isRequestPending = false;
    const releaseReaderMode = readerMode.acquire();
    const removeListener = addAvailabilityListener(availability => {
      if (availability === 'disabled') {
        interrupt(new TagError('nfc_disabled'));
      }
    });

    return {
      async connect() {
        isRequestPending = true;
        const technology = await NfcManager.requestTechnology(
          REQUESTED_TECHNOLOGIES,
        ).finally(() => {
          isRequestPending = false;
        });
        const connection = await createAndroidConnection(technology);
        lastConnectedUid = connection.uid;
        return connection;
      },

      async close() {
        removeListener();
        // requestTechnology makes two native calls, so a cancellation can overtake the request.
        for (
          let attempt = 0;
          isRequestPending && attempt < MAX_CANCEL_ATTEMPTS;
          attempt += 1
        ) {
          void NfcManager.cancelTechnologyRequest();
          await delay(CANCEL_RETRY_DELAY_MS);
        }
        const cancellation = NfcManager.cancelTechnologyRequest();
        releaseReaderMode();
        await cancellation;
      },
    };
  }

  function addBackgroundTagListener(
    listener: (tag: ScannedTag) => void,
  ): () => void {
    NfcManager.setEventListener(NfcEvents.DiscoverBackgroundTag, event => {
      const tag = toScannedTag(event);
      const isRedispatch =
        tag?.uid === lastConnectedUid &&
        Date.now() - readerMode.releasedAt < REDISPATCH_WINDOW_MS;
      if (tag && !isRedispatch) {
        listener(tag);
      }
    });
    return () =>
      NfcManager.setEventListener(NfcEvents.DiscoverBackgroundTag, null);
  }

  return {
    hasSystemSheet: false,
    sessionTimeoutMs: SESSION_TIMEOUT_MS,
    createSession,
    addAvailabilityListener,
    addBackgroundTagListener,
    acquireReaderMode: () => readerMode.acquire(),
    getLaunchTag: async () =>
      toScannedTag(await NfcManager.getLaunchTagEvent()),
    async openSettings() {
      await NfcManager.goToNfcSetting();
    },
  };
}
