import { Linking } from 'react-native';
import NfcManager, {
  NdefStatus,
  NfcError,
  NfcEvents,
  NfcTech,
} from 'react-native-nfc-manager';
import { encodeNdefMessage, type NdefRecord } from '../../../domain/ndef';
import { TagError } from '../../TagError';
import type { TagConnection } from '../../TagIO';
import { delay } from './delay';
import type { DriverSession, NfcDriver } from './NfcDriver';
import { getRecords, getUid } from './tagEvent';
import { rethrowAs, toTagError } from './toTagError';

/** Core NFC times out after 60 s; this only ends a request whose callback is never called. */
const SESSION_TIMEOUT_MS = 65_000;

// Core NFC is busy for a few seconds while the previous session's sheet is dismissed.
const MAX_REQUEST_ATTEMPTS = 5;
const BUSY_RETRY_DELAY_MS = 1_000;

async function readRecords(): Promise<NdefRecord[]> {
  try {
    return getRecords(await NfcManager.ndefHandler.getNdefMessage());
  } catch (error) {
    if (error instanceof NfcError.ZeroLengthMessage) {
      return [];
    }
    throw toTagError(error);
  }
}

async function inspectTag(): Promise<TagConnection> {
  // With `readNdef`, getTag discards read errors, so a lost tag would appear blank.
  const uid = getUid((await NfcManager.getTag({ readNdef: false })) ?? {});
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  if (status === NdefStatus.NotSupported) {
    throw new TagError('not_ndef');
  }
  return {
    uid,
    records: await readRecords(),
    isWritable: status === NdefStatus.ReadWrite,
    isFormatted: true,
    capacityBytes: capacity,
    readRecords,
    writeRecord: record =>
      NfcManager.ndefHandler
        .writeNdefMessage(encodeNdefMessage(record))
        .catch(rethrowAs('write_failed')),
    makeReadOnly: () =>
      NfcManager.ndefHandler
        .makeReadOnly()
        .catch(rethrowAs('protection_failed')),
  };
}

function createSession(
  prompt: string,
  interrupt: (error: TagError) => void,
): DriverSession {
  let isClosed = false;

  async function requestTag(attempt: number): Promise<void> {
    if (isClosed) {
      throw new TagError('cancelled');
    }
    try {
      await NfcManager.requestTechnology(NfcTech.Ndef, {
        alertMessage: prompt,
      });
    } catch (error) {
      if (
        toTagError(error).code !== 'system_busy' ||
        attempt === MAX_REQUEST_ATTEMPTS
      ) {
        throw error;
      }
      await delay(BUSY_RETRY_DELAY_MS);
      await requestTag(attempt + 1);
    }
  }

  return {
    async connect() {
      await requestTag(1);
      // Set only now: the events of earlier sessions and attempts follow their callbacks.
      NfcManager.setEventListener(NfcEvents.SessionClosed, error =>
        interrupt(error ? toTagError(error) : new TagError('cancelled')),
      );
      return inspectTag();
    },

    async close(outcome) {
      isClosed = true;
      NfcManager.setEventListener(NfcEvents.SessionClosed, null);
      // A sheet that is closed without an error shows a check mark.
      if (outcome?.kind === 'failure') {
        await NfcManager.invalidateSessionWithErrorIOS(outcome.message);
        return;
      }
      if (outcome) {
        await NfcManager.setAlertMessageIOS(outcome.message);
      }
      await NfcManager.cancelTechnologyRequest();
    },
  };
}

/** iOS has no NFC switch or reader mode, and cannot launch an app from a text record. */
export function createIosDriver(): NfcDriver {
  const subscribeToNothing = (): (() => void) => () => undefined;
  return {
    hasSystemSheet: true,
    sessionTimeoutMs: SESSION_TIMEOUT_MS,
    createSession,
    openSettings: () => Linking.openSettings(),
    getLaunchTag: () => Promise.resolve(undefined),
    addAvailabilityListener: subscribeToNothing,
    addBackgroundTagListener: subscribeToNothing,
    acquireReaderMode: subscribeToNothing,
  };
}
