import NfcManager, { NfcTech, type TagEvent } from 'react-native-nfc-manager';
import { encodeNdefMessage, type NdefRecord } from '../../../domain/ndef';
import { TagError } from '../../TagError';
import type { TagConnection } from '../../TagIO';
import { getRecords, getUid, hasAndroidTechnology } from './tagEvent';
import { hasErrorMessage, rethrowAs, toTagError } from './toTagError';

export const REQUESTED_TECHNOLOGIES = [NfcTech.Ndef, NfcTech.NdefFormatable];

async function readRecords(): Promise<NdefRecord[] | null> {
  try {
    return getRecords(await NfcManager.ndefHandler.getNdefMessage());
  } catch (error) {
    if (hasErrorMessage(error, /^android\.nfc\.FormatException/)) {
      return null;
    }
    throw toTagError(error);
  }
}

function writeRecord(record: NdefRecord): Promise<void> {
  // Without a reconnection, some phones read back the previous message or none.
  return NfcManager.ndefHandler
    .writeNdefMessage(encodeNdefMessage(record), { reconnectAfterWrite: true })
    .catch(rethrowAs('write_failed'));
}

function formatWithRecord(record: NdefRecord): Promise<void> {
  return NfcManager.ndefFormatableHandlerAndroid
    .formatNdef(encodeNdefMessage(record))
    .catch(rethrowAs('write_failed'));
}

async function makeReadOnly(event: TagEvent): Promise<void> {
  if (event.canMakeReadOnly === false) {
    throw new TagError('protection_failed');
  }
  // Declared as void, but resolves with the boolean result of Ndef.makeReadOnly.
  const isReadOnly: unknown = await NfcManager.ndefHandler
    .makeReadOnly()
    .catch(rethrowAs('protection_failed'));
  if (isReadOnly !== true) {
    throw new TagError('protection_failed');
  }
}

/** Inspects the discovered tag. `technology` is null if no requested technology connected. */
export async function createAndroidConnection(
  technology: NfcTech | null,
): Promise<TagConnection> {
  // getTag returns what Android read at discovery. Reading the chip of a blank tag instead makes
  // the following write fail on some phones.
  const event = (await NfcManager.getTag()) ?? {};
  if (hasAndroidTechnology(event, NfcTech.MifareClassic)) {
    // iPhones and some Android phones cannot read this family.
    throw new TagError('unsupported_tag');
  }
  if (!technology) {
    const supportsNdef = REQUESTED_TECHNOLOGIES.some(requested =>
      hasAndroidTechnology(event, requested),
    );
    throw new TagError(supportsNdef ? 'tag_lost' : 'not_ndef');
  }

  const isFormatted = technology === NfcTech.Ndef;
  return {
    uid: getUid(event),
    records: getRecords(event),
    isWritable: event.isWritable ?? true,
    isFormatted,
    capacityBytes: event.maxSize,
    readRecords,
    writeRecord: isFormatted ? writeRecord : formatWithRecord,
    makeReadOnly: () => makeReadOnly(event),
  };
}
