import {
  createTextRecord,
  decodeTextPayload,
  isTextRecord,
  TNF_EMPTY,
  type NdefRecord,
} from './ndef';

export type PointType = 'energy' | 'test';

export interface PointReference {
  pointType: PointType;
  pointId: string;
}

export type TagContent =
  | ({ kind: 'point' } & PointReference)
  | { kind: 'blank' | 'foreign' | 'malformed' };

export interface ScannedTag {
  /** Upper-case hexadecimal, in the same byte order on iOS and Android. */
  uid: string;
  content: TagContent;
}

const RECORD_PREFIX = 'LOTO:';
const RECORD_PATTERN =
  /^LOTO:(energy|test):([\da-fA-F]{8}(?:-[\da-fA-F]{4}){3}-[\da-fA-F]{12})$/;

/** `point` is an energy point or a test point; only the latter has `energyPointId`. */
export function toPointReference(point: {
  id: string;
  energyPointId?: string;
}): PointReference {
  return {
    pointType: point.energyPointId ? 'test' : 'energy',
    pointId: point.id,
  };
}

export function createTagRecord({
  pointType,
  pointId,
}: PointReference): NdefRecord {
  return createTextRecord(`${RECORD_PREFIX}${pointType}:${pointId}`);
}

function parsePointReference(text: string): PointReference | undefined {
  const [, pointType, pointId] = RECORD_PATTERN.exec(text) ?? [];
  return pointId === undefined
    ? undefined
    : { pointType: pointType as PointType, pointId: pointId.toLowerCase() };
}

/**
 * Classifies an NDEF message. `records` is null if the platform could not split the message into
 * records. Records of other applications are ignored beside a point record.
 */
export function parseTagContent(records: NdefRecord[] | null): TagContent {
  if (records === null) {
    return { kind: 'malformed' };
  }
  if (records.every(record => record.tnf === TNF_EMPTY)) {
    return { kind: 'blank' };
  }

  const texts = records
    .filter(isTextRecord)
    .map(record => decodeTextPayload(record.payload)?.trim());
  if (!texts.every(text => text !== undefined)) {
    return { kind: 'malformed' };
  }

  const references = texts
    .filter(text => text.startsWith(RECORD_PREFIX))
    .map(parsePointReference);
  if (references.length === 0) {
    return { kind: 'foreign' };
  }

  const [first] = references;
  const isSinglePoint =
    first !== undefined &&
    references.every(
      other =>
        other?.pointType === first.pointType && other.pointId === first.pointId,
    );
  return isSinglePoint ? { kind: 'point', ...first } : { kind: 'malformed' };
}
