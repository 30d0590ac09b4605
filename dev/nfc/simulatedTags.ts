import { createTextRecord, type NdefRecord } from '../../src/domain/ndef';
import {
  createTagRecord,
  type PointReference,
} from '../../src/domain/tagRecord';

/** A chip. `SimulatedTagIO` mutates it, so a second tap sees what the first one wrote. */
export interface SimulatedTag {
  uid: string;
  records: NdefRecord[];
  capacityBytes: number;
  isWritable: boolean;
  isFormatted: boolean;
  /** `removed_during_write` affects one write; the other faults are permanent. */
  fault?:
    'not_ndef' | 'removed_during_write' | 'ignores_writes' | 'unprotectable';
}

const NTAG213_CAPACITY_BYTES = 137;
const ULTRALIGHT_CAPACITY_BYTES = 46;
const UNREGISTERED_POINT_ID = 'ffffffff-ffff-4fff-bfff-ffffffffffff';

const SAMPLE_TAGS = {
  blank: {},
  foreign: { records: [createTextRecord('Asset 4711, inspected by stores')] },
  malformed: { records: [createTextRecord('LOTO:energy:7d41c2')] },
  unregistered: {
    records: [
      createTagRecord({ pointType: 'energy', pointId: UNREGISTERED_POINT_ID }),
    ],
  },
  read_only: { isWritable: false },
  too_small: { capacityBytes: ULTRALIGHT_CAPACITY_BYTES },
  random_uid: { uid: '08A1B2C3' },
  unformatted: { isFormatted: false },
  not_ndef: { fault: 'not_ndef' },
  removed_during_write: { fault: 'removed_during_write' },
  mismatch: { fault: 'ignores_writes' },
  unprotectable: { fault: 'unprotectable' },
} satisfies Record<string, Partial<SimulatedTag>>;

export type SampleTagKind = keyof typeof SAMPLE_TAGS;

/** Returns a random 7-byte UID with NXP's manufacturer code. */
export function createTagUid(): string {
  const serialNumber = Math.floor(Math.random() * 2 ** 48);
  return `04${serialNumber.toString(16).padStart(12, '0').toUpperCase()}`;
}

export function buildSampleTag(kind: SampleTagKind): SimulatedTag {
  return {
    uid: createTagUid(),
    records: [],
    capacityBytes: NTAG213_CAPACITY_BYTES,
    isWritable: true,
    isFormatted: true,
    ...SAMPLE_TAGS[kind],
  };
}

/** Without `uid`, the result is a copy: the point's record on a chip that is not bound to it. */
export function buildPointTag(
  point: PointReference,
  uid: string = createTagUid(),
): SimulatedTag {
  return { ...buildSampleTag('blank'), uid, records: [createTagRecord(point)] };
}
