import { TagError } from '../../src/device/TagError';
import type { TagConnection } from '../../src/device/TagIO';
import type { SimulatedTag } from './simulatedTags';

const PARTIAL_WRITE_BYTE_COUNT = 20;

/** `waitForTransfer` is awaited before each read from or write to the chip. */
export function connectSimulatedTag(
  tag: SimulatedTag,
  waitForTransfer: () => Promise<void>,
): TagConnection {
  if (tag.fault === 'not_ndef') {
    throw new TagError('not_ndef');
  }
  return {
    uid: tag.uid,
    records: tag.records,
    isWritable: tag.isWritable,
    isFormatted: tag.isFormatted,
    capacityBytes: tag.isFormatted ? tag.capacityBytes : undefined,

    async readRecords() {
      await waitForTransfer();
      return tag.records;
    },

    async writeRecord(record) {
      await waitForTransfer();
      if (tag.fault === 'removed_during_write') {
        tag.fault = undefined;
        tag.records = [
          {
            ...record,
            payload: record.payload.slice(0, PARTIAL_WRITE_BYTE_COUNT),
          },
        ];
        throw new TagError('tag_lost');
      }
      if (tag.fault !== 'ignores_writes') {
        tag.records = [record];
        tag.isFormatted = true;
      }
    },

    async makeReadOnly() {
      await waitForTransfer();
      if (tag.fault === 'unprotectable') {
        throw new TagError('protection_failed');
      }
      tag.isWritable = false;
    },
  };
}
