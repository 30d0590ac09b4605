import {
  containsOnlyRecord,
  encodeNdefMessage,
  type NdefRecord,
} from '../domain/ndef';
import {
  createTagRecord,
  parseTagContent,
  type PointReference,
  type ScannedTag,
} from '../domain/tagRecord';
import { TagError } from './TagError';
import type { TagConnection } from './TagIO';

/** 4-byte UIDs are either generated anew on each tap or not unique. */
const STABLE_UID_BYTE_COUNTS = [7, 8, 10];

export type TagSessionStage = 'waiting' | 'writing' | 'verifying';

interface KnownPoint {
  id: string;
  code: string;
  tagUid?: string;
}

export interface WriteTagOptions {
  target: PointReference;
  /** The cached catalogue. The server's refusal would arrive after the tag is overwritten. */
  knownPoints: KnownPoint[];
  /** UID of the one tag whose existing content may be overwritten. */
  overwritableUid?: string;
  onStage(stage: TagSessionStage): void;
}

export interface WriteTagResult {
  uid: string;
  /** False if the tag was formatted by this write; `verifyTag` must follow on another tap. */
  isVerified: boolean;
}

export async function readTag(connection: TagConnection): Promise<ScannedTag> {
  // Android also reports no records if its read at discovery failed, so ask the chip.
  const needsChipRead =
    connection.isFormatted && connection.records?.length === 0;
  const records = needsChipRead
    ? await connection.readRecords()
    : connection.records;
  return { uid: connection.uid, content: parseTagContent(records) };
}

function assertBindable(
  uid: string,
  { target, knownPoints }: WriteTagOptions,
): void {
  if (!STABLE_UID_BYTE_COUNTS.includes(uid.length / 2)) {
    throw new TagError('unsupported_tag');
  }
  const boundPoint = knownPoints.find(
    point => point.tagUid === uid && point.id !== target.pointId,
  );
  if (boundPoint) {
    throw new TagError('bound_to_other_point', { pointCode: boundPoint.code });
  }
}

function assertWritable(
  { isWritable, capacityBytes }: TagConnection,
  record: NdefRecord,
): void {
  if (!isWritable) {
    throw new TagError('tag_read_only');
  }
  if (
    capacityBytes !== undefined &&
    capacityBytes < encodeNdefMessage(record).length
  ) {
    throw new TagError('capacity_too_small');
  }
}

function assertOverwritable(
  { uid, records }: TagConnection,
  options: WriteTagOptions,
): void {
  const content = parseTagContent(records);
  const contentPointId = content.kind === 'point' ? content.pointId : undefined;
  if (
    content.kind === 'blank' ||
    contentPointId === options.target.pointId ||
    uid === options.overwritableUid
  ) {
    return;
  }
  const contentPoint = options.knownPoints.find(
    point => point.id === contentPointId,
  );
  throw contentPoint
    ? new TagError('other_point_content', { pointCode: contentPoint.code })
    : new TagError('foreign_content');
}

async function assertStoredRecord(
  connection: TagConnection,
  expected: NdefRecord,
): Promise<void> {
  if (!containsOnlyRecord((await connection.readRecords()) ?? [], expected)) {
    throw new TagError('read_back_mismatch');
  }
}

/**
 * Inspects the tag, writes the record of `options.target` and reads it back. A tag that already
 * holds the record, for example after an interrupted read-back, is only verified.
 */
export async function writeTag(
  connection: TagConnection,
  options: WriteTagOptions,
): Promise<WriteTagResult> {
  const { uid } = connection;
  const record = createTagRecord(options.target);
  assertBindable(uid, options);

  if (!containsOnlyRecord(connection.records ?? [], record)) {
    assertWritable(connection, record);
    assertOverwritable(connection, options);
    options.onStage('writing');
    await connection.writeRecord(record);
  }
  if (!connection.isFormatted) {
    return { uid, isVerified: false };
  }

  options.onStage('verifying');
  await assertStoredRecord(connection, record);
  return { uid, isVerified: true };
}

/** Reads back the tag `expectedUid`, which an earlier session wrote for `target`. */
export async function verifyTag(
  connection: TagConnection,
  target: PointReference,
  expectedUid: string,
): Promise<WriteTagResult> {
  if (connection.uid !== expectedUid) {
    throw new TagError('wrong_tag');
  }
  if (!connection.isFormatted) {
    throw new TagError('read_back_mismatch');
  }
  await assertStoredRecord(connection, createTagRecord(target));
  return { uid: expectedUid, isVerified: true };
}

/** Makes the tag permanently read-only, if it has `expectedUid` and the record of `target`. */
export async function protectTag(
  connection: TagConnection,
  target: PointReference,
  expectedUid: string,
): Promise<void> {
  await verifyTag(connection, target, expectedUid);
  if (connection.isWritable) {
    await connection.makeReadOnly();
  }
}
