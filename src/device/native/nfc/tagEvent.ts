import type { NfcTech, TagEvent } from 'react-native-nfc-manager';
import type { NdefRecord } from '../../../domain/ndef';
import { TagError } from '../../TagError';

export function hasAndroidTechnology(
  event: TagEvent,
  technology: `${NfcTech}`,
): boolean {
  return event.techTypes?.includes(`android.nfc.tech.${technology}`) ?? false;
}

/** Android reports an ISO 15693 (NfcV) UID least significant byte first; iOS, most significant. */
export function getUid(event: TagEvent): string {
  if (!event.id) {
    throw new TagError('tag_lost');
  }
  const bytes = event.id.toUpperCase().match(/../g) ?? [];
  return (hasAndroidTechnology(event, 'NfcV') ? bytes.reverse() : bytes).join(
    '',
  );
}

export function getRecords(event: TagEvent | null): NdefRecord[] {
  // `type` is a string only in records built by the library's JavaScript helpers.
  return (event?.ndefMessage ?? []).map(({ tnf, type, payload }) => ({
    tnf,
    type: type as number[],
    payload,
  }));
}
