export interface NdefRecord {
  /** Type name format: how `type` is interpreted. */
  tnf: number;
  type: number[];
  payload: number[];
}

export const TNF_EMPTY = 0;
const TNF_WELL_KNOWN = 1;
const TEXT_RECORD_TYPE = 0x54;

/** Header flags: message begin, message end and short record. */
const SINGLE_SHORT_RECORD_FLAGS = 0xd0;

// The first byte of a text payload holds the encoding (bit 7) and the language length (bits 5-0).
const UTF16_FLAG = 0x80;
const LANGUAGE_LENGTH_MODULUS = 0x40;
const LANGUAGE = 'en';

function encodeAscii(text: string): number[] {
  return Array.from(text, character => character.charCodeAt(0));
}

export function createTextRecord(asciiText: string): NdefRecord {
  return {
    tnf: TNF_WELL_KNOWN,
    type: [TEXT_RECORD_TYPE],
    payload: [LANGUAGE.length, ...encodeAscii(LANGUAGE + asciiText)],
  };
}

/** Encodes a message of one record whose payload is shorter than 256 bytes. */
export function encodeNdefMessage({
  tnf,
  type,
  payload,
}: NdefRecord): number[] {
  return [
    SINGLE_SHORT_RECORD_FLAGS + tnf,
    type.length,
    payload.length,
    ...type,
    ...payload,
  ];
}

function areBytesEqual(left: number[], right: number[]): boolean {
  return (
    left.length === right.length &&
    left.every((byte, index) => byte === right[index])
  );
}

export function containsOnlyRecord(
  records: NdefRecord[],
  expected: NdefRecord,
): boolean {
  return (
    records.length === 1 &&
    records.every(
      actual =>
        actual.tnf === expected.tnf &&
        areBytesEqual(actual.type, expected.type) &&
        areBytesEqual(actual.payload, expected.payload),
    )
  );
}

export function isTextRecord(record: NdefRecord): boolean {
  return (
    record.tnf === TNF_WELL_KNOWN &&
    areBytesEqual(record.type, [TEXT_RECORD_TYPE])
  );
}

function decodeUtf8(bytes: number[]): string | undefined {
  try {
    // React Native has no TextDecoder; decodeURIComponent validates and decodes UTF-8.
    return decodeURIComponent(
      bytes.map(byte => `%${byte.toString(16).padStart(2, '0')}`).join(''),
    );
  } catch {
    return undefined;
  }
}

/** Text without a byte order mark is big-endian. */
function decodeUtf16(bytes: number[]): string | undefined {
  if (bytes.length % 2 !== 0) {
    return undefined;
  }
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  const view = new DataView(Uint8Array.from(bytes).buffer);
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += 2) {
    text += String.fromCharCode(view.getUint16(offset, isLittleEndian));
  }
  return text.replace(/^\uFEFF/, '');
}

/**
 * Returns the text of a text record's `payload`, or undefined if the payload is invalid.
 * The decoder in react-native-nfc-manager ignores the UTF-16 flag, which iOS apps set by default.
 */
export function decodeTextPayload(payload: number[]): string | undefined {
  const statusByte = payload[0];
  if (statusByte === undefined) {
    return undefined;
  }
  const textOffset = 1 + (statusByte % LANGUAGE_LENGTH_MODULUS);
  if (textOffset > payload.length) {
    return undefined;
  }
  const textBytes = payload.slice(textOffset);
  return statusByte >= UTF16_FLAG
    ? decodeUtf16(textBytes)
    : decodeUtf8(textBytes);
}
