import {
  createNativeFixture,
  flushPromises,
  TARGET_POINT,
} from '../../../../test/nfc/createNativeFixture';
import { buildChip } from '../../../../test/nfc/fakeChip';
import { createTextRecord } from '../../../domain/ndef';
import { createTagRecord } from '../../../domain/tagRecord';

const UID = '04112233445566';
const TARGET_RECORD = createTagRecord(TARGET_POINT);
const FOREIGN_RECORD = createTextRecord('Asset 4711');
const TAG_LOST_ERRORS = {
  ios: 'NFCError:100',
  android: 'android.nfc.TagLostException: Tag was lost.',
};
const TRANSFER_ERRORS = {
  ios: 'NFCError:401,nfcd:21',
  android: 'java.io.IOException',
};

jest.useFakeTimers();

describe.each(['ios', 'android'])('on %s', platform => {
  let fixture;

  beforeEach(() => {
    fixture = createNativeFixture(platform);
  });

  it('reads the UID and the point', async () => {
    const actual = await fixture.scanChip(
      buildChip({ records: [TARGET_RECORD] }),
    );

    expect(actual).toEqual({
      uid: UID,
      content: { kind: 'point', ...TARGET_POINT },
    });
  });

  it('reads a UTF-16 record written by another app', async () => {
    const text = Buffer.from(
      `\uFEFFLOTO:energy:${TARGET_POINT.pointId}`,
      'utf16le',
    );
    const record = { ...TARGET_RECORD, payload: [0x82, 0x65, 0x6e, ...text] };

    const actual = await fixture.scanChip(buildChip({ records: [record] }));

    expect(actual.content).toEqual({ kind: 'point', ...TARGET_POINT });
  });

  it('reads an empty tag as blank', async () => {
    expect(await fixture.scanChip(buildChip())).toEqual({
      uid: UID,
      content: { kind: 'blank' },
    });
  });

  it('does not read a lost tag as blank', async () => {
    fixture.nativeModule.stubNextCall(
      'getNdefMessage',
      TAG_LOST_ERRORS[platform],
    );

    expect(await fixture.scanChip(buildChip())).toEqual({
      errorCode: 'tag_lost',
    });
  });

  it('writes and verifies a blank tag in one tap', async () => {
    const chip = buildChip();

    expect(await fixture.writeChip(chip)).toEqual({
      uid: UID,
      isVerified: true,
    });
    expect(chip.records).toEqual([TARGET_RECORD]);
  });

  it.each([
    ['tag_read_only', { isWritable: false }],
    ['capacity_too_small', { capacityBytes: 54 }],
    ['unsupported_tag', { uid: '08A1B2C3' }],
    ['not_ndef', { format: 'none' }],
  ])('refuses with %s before writing', async (errorCode, overrides) => {
    const chip = buildChip(overrides);

    expect(await fixture.writeChip(chip)).toEqual({ errorCode });
    expect(chip.records).toEqual([]);
  });

  it('reports a tag that is removed during the write', async () => {
    fixture.nativeModule.stubNextCall(
      'writeNdefMessage',
      TAG_LOST_ERRORS[platform],
    );

    expect(await fixture.writeChip(buildChip())).toEqual({
      errorCode: 'tag_lost',
    });
  });

  it('reports a write that the chip rejects', async () => {
    fixture.nativeModule.stubNextCall(
      'writeNdefMessage',
      TRANSFER_ERRORS[platform],
    );

    expect(await fixture.writeChip(buildChip())).toEqual({
      errorCode: 'write_failed',
    });
  });

  it.each([
    ['the old content', [FOREIGN_RECORD]],
    ['no content', []],
  ])(
    'reports a mismatch when a successful write leaves %s',
    async (_name, records) => {
      fixture.nativeModule.stubNextCall('writeNdefMessage', null);

      const actual = await fixture.writeChip(buildChip({ records }), {
        overwritableUid: UID,
      });

      expect(actual).toEqual({ errorCode: 'read_back_mismatch' });
    },
  );

  it('verifies a tag that already holds the record without writing', async () => {
    const writeNdefMessage = jest.spyOn(
      fixture.nativeModule,
      'writeNdefMessage',
    );

    expect(
      await fixture.writeChip(buildChip({ records: [TARGET_RECORD] })),
    ).toEqual({ uid: UID, isVerified: true });
    expect(writeNdefMessage).not.toHaveBeenCalled();
  });

  it('makes the bound tag read-only', async () => {
    const chip = buildChip({ records: [TARGET_RECORD] });

    expect(await fixture.protectChip(chip)).toBeUndefined();
    expect(chip.isWritable).toBe(false);
  });

  it('does not protect a tag whose content has changed', async () => {
    const chip = buildChip({ records: [FOREIGN_RECORD] });

    expect(await fixture.protectChip(chip)).toEqual({
      errorCode: 'read_back_mismatch',
    });
    expect(chip.isWritable).toBe(true);
  });

  it('reports a rejected write protection', async () => {
    fixture.nativeModule.stubNextCall(
      'makeReadOnly',
      TRANSFER_ERRORS[platform],
    );

    expect(
      await fixture.protectChip(buildChip({ records: [TARGET_RECORD] })),
    ).toEqual({ errorCode: 'protection_failed' });
  });
});

describe('only on android', () => {
  let fixture;
  const buildUnformattedChip = () =>
    buildChip({
      uid: 'E00401007E113CAD',
      technology: 'NfcV',
      format: 'NdefFormatable',
    });

  beforeEach(() => {
    fixture = createNativeFixture('android');
  });

  it('does not read a blank chip before writing it', async () => {
    const read = jest.spyOn(fixture.nativeModule, 'getNdefMessage');
    const write = jest.spyOn(fixture.nativeModule, 'writeNdefMessage');

    await fixture.writeChip(buildChip());

    expect(write.mock.invocationCallOrder[0]).toBeLessThan(
      read.mock.invocationCallOrder[0],
    );
  });

  it('verifies on another tap when the reconnection after a write fails', async () => {
    const chip = buildChip();
    const { writeNdefMessage } = fixture.nativeModule;
    fixture.nativeModule.writeNdefMessage = (bytes, options, callback) =>
      writeNdefMessage(bytes, options, () => callback('java.io.IOException'));

    expect(await fixture.writeChip(chip)).toEqual({
      errorCode: 'write_failed',
    });
    expect(await fixture.writeChip(chip)).toEqual({
      uid: UID,
      isVerified: true,
    });
  });

  it('reports a mismatch when a write leaves content that is not NDEF', async () => {
    fixture.nativeModule.stubNextCall(
      'getNdefMessage',
      'android.nfc.FormatException',
    );

    expect(await fixture.writeChip(buildChip())).toEqual({
      errorCode: 'read_back_mismatch',
    });
  });

  it('reads a message with invalid framing as malformed', async () => {
    fixture.nativeModule.stubNextCall(
      'getNdefMessage',
      'android.nfc.FormatException',
    );

    expect(await fixture.scanChip(buildChip())).toEqual({
      uid: UID,
      content: { kind: 'malformed' },
    });
  });

  it('formats an unformatted tag and verifies it on a second tap', async () => {
    const chip = buildUnformattedChip();

    expect(await fixture.writeChip(chip)).toEqual({
      uid: 'E00401007E113CAD',
      isVerified: false,
    });
    expect(await fixture.verifyChip(chip)).toEqual({
      uid: 'E00401007E113CAD',
      isVerified: true,
    });
  });

  it('refuses another tag on the second tap', async () => {
    const { uid } = await fixture.writeChip(buildUnformattedChip());

    expect(
      await fixture.verifyChip(buildChip({ records: [TARGET_RECORD] }), uid),
    ).toEqual({ errorCode: 'wrong_tag' });
  });

  it('refuses MIFARE Classic, which iPhones cannot read', async () => {
    expect(
      await fixture.writeChip(buildChip({ technology: 'MifareClassic' })),
    ).toEqual({ errorCode: 'unsupported_tag' });
  });

  it('reports an NDEF tag that fails to connect as lost', async () => {
    const { outcome } = fixture.startSession();
    await flushPromises();

    fixture.nativeModule.tapChip(buildChip(), { canConnect: false });

    expect(await outcome).toEqual({ errorCode: 'tag_lost' });
  });

  it('writes in the next session after the tag handle has expired', async () => {
    fixture.nativeModule.stubNextCall(
      'writeNdefMessage',
      'java.lang.SecurityException: Permission Denial: Tag ( ID: 04 11 22 33 44 55 66 ) is out of date',
    );

    expect(await fixture.writeChip(buildChip())).toEqual({
      errorCode: 'tag_lost',
    });
    expect(await fixture.writeChip(buildChip())).toEqual({
      uid: UID,
      isVerified: true,
    });
  });

  it('reports write protection that resolves with false', async () => {
    fixture.nativeModule.stubNextCall('makeReadOnly', null, false);

    expect(
      await fixture.protectChip(buildChip({ records: [TARGET_RECORD] })),
    ).toEqual({ errorCode: 'protection_failed' });
  });
});

describe('only on ios', () => {
  it('refuses an unformatted tag', async () => {
    const actual = await createNativeFixture('ios').writeChip(
      buildChip({ format: 'NdefFormatable' }),
    );

    expect(actual).toEqual({ errorCode: 'not_ndef' });
  });

  it('reports a tag that disconnects before its UID is read', async () => {
    const { nativeModule, scanChip } = createNativeFixture('ios');
    nativeModule.stubNextCall('getTag', null, {});

    expect(await scanChip(buildChip())).toEqual({ errorCode: 'tag_lost' });
  });
});

describe.each([
  ['NfcA', '04112233445566'],
  ['NfcV', 'E00401007E113CAD'],
  ['NfcV', 'E00401007E113CE0'],
])('an %s tag with UID %s', (technology, uid) => {
  it('has the same UID when written on Android and scanned on iOS', async () => {
    const chip = buildChip({ technology, uid });

    const written = await createNativeFixture('android').writeChip(chip);
    const scanned = await createNativeFixture('ios').scanChip(chip);

    expect(written.uid).toBe(uid);
    expect(scanned).toEqual({
      uid,
      content: { kind: 'point', ...TARGET_POINT },
    });
  });

  it('is refused on Android after it was bound to another point on iOS', async () => {
    const chip = buildChip({ technology, uid });
    const scanned = await createNativeFixture('ios').scanChip(chip);
    const knownPoints = [
      { id: 'other-point', code: 'V-101A', tagUid: scanned.uid },
    ];

    const actual = await createNativeFixture('android').writeChip(chip, {
      knownPoints,
    });

    expect(actual).toEqual({ errorCode: 'bound_to_other_point' });
  });
});
