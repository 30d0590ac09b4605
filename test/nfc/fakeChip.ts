import type { NdefRecord } from '../../src/domain/ndef';

export interface FakeChip {
  /** Most significant byte first. */
  uid: string;
  /** Android's name for the radio technology. */
  technology: 'NfcA' | 'NfcV' | 'MifareClassic';
  format: 'Ndef' | 'NdefFormatable' | 'none';
  records: NdefRecord[];
  capacityBytes: number;
  isWritable: boolean;
}

export function buildChip(overrides: Partial<FakeChip> = {}): FakeChip {
  return {
    uid: '04112233445566',
    technology: 'NfcA',
    format: 'Ndef',
    records: [],
    capacityBytes: 137,
    isWritable: true,
    ...overrides,
  };
}

/** Parses a message of one short record, as the platform does before writing it. */
export function decodeMessage(bytes: number[]): NdefRecord[] {
  const [header, typeLength, payloadLength, ...body] = bytes;
  if ((header & 0xf8) !== 0xd0 || body.length !== typeLength + payloadLength) {
    throw new Error(`bytes ${bytes} are not a message of one short record`);
  }
  return [
    {
      tnf: header & 0x07,
      type: body.slice(0, typeLength),
      payload: body.slice(typeLength),
    },
  ];
}
