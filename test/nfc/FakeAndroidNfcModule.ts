import { decodeMessage, type FakeChip } from './fakeChip';
import { FakeNfcModule, type NativeCallback } from './FakeNfcModule';

const READER_FLAGS = { NfcA: 0x1, MifareClassic: 0x1, NfcV: 0x8 };

function toTagEvent(chip: FakeChip) {
  const uidBytes = Buffer.from(chip.uid, 'hex');
  const technologies =
    chip.format === 'none' ? [chip.technology] : [chip.technology, chip.format];
  return {
    id: (chip.technology === 'NfcV' ? uidBytes.reverse() : uidBytes)
      .toString('hex')
      .toUpperCase(),
    techTypes: technologies.map(name => `android.nfc.tech.${name}`),
    ...(chip.format === 'Ndef' && {
      maxSize: chip.capacityBytes,
      isWritable: chip.isWritable,
      canMakeReadOnly: true,
      ndefMessage: chip.records.length > 0 ? chip.records : undefined,
    }),
  };
}

/**
 * Follows the library's NfcManager.java, on a phone with two reported defects: a write fails after
 * a blank chip was read, and a read after a write is empty until the tag is reconnected.
 */
export class FakeAndroidNfcModule extends FakeNfcModule {
  launchChip?: FakeChip;
  /** Zero while the radio is not in reader mode. */
  readerModeFlags = 0;
  isSettingsScreenOpen = false;

  private isNfcOn = true;
  private isRegistered = false;
  private request?: {
    technologies: string[];
    callback?: NativeCallback;
    chip?: FakeChip;
    /** What Android read at discovery. */
    cachedEvent?: ReturnType<typeof toTagEvent>;
    connectedTechnology?: string;
    hasReadBlankChip?: boolean;
    needsReconnection?: boolean;
  };

  get isSessionOpen() {
    return this.request !== undefined;
  }

  tapChip(chip: FakeChip, { canConnect = true } = {}) {
    if (this.readerModeFlags === 0) {
      this.events.emit('discoverBackgroundTag', toTagEvent(chip));
    } else if (this.readerModeFlags & READER_FLAGS[chip.technology]) {
      this.connectRequest(chip, canConnect);
    }
  }

  switchNfc(state: 'on' | 'off') {
    this.isNfcOn = state === 'on';
    this.readerModeFlags = 0;
    this.events.emit('stateChanged', { state: `turning_${state}` });
    this.events.emit('stateChanged', { state });
  }

  private connectRequest(chip: FakeChip, canConnect: boolean) {
    const { request } = this;
    if (request?.callback) {
      const { callback, technologies } = request;
      const connectedTechnology = technologies.find(
        name => canConnect && name === chip.format,
      );
      this.request = {
        technologies,
        chip,
        cachedEvent: toTagEvent(chip),
        connectedTechnology,
      };
      callback(null, connectedTechnology ?? null);
    }
  }

  isEnabled = callback => callback(null, this.hasHardware && this.isNfcOn);
  hasTagEventRegistration = callback => callback(null, this.isRegistered);

  goToNfcSetting = callback => {
    this.isSettingsScreenOpen = true;
    callback(null, true);
  };

  getLaunchTagEvent = callback => {
    if (this.launchChip && this.request) {
      this.connectRequest(this.launchChip, true);
      callback(null, null);
    } else {
      callback(null, this.launchChip ? toTagEvent(this.launchChip) : null);
    }
  };

  registerTagEvent = (options, callback) => {
    this.isRegistered = true;
    this.readerModeFlags = options.isReaderModeEnabled
      ? options.readerModeFlags
      : 0;
    callback();
  };

  unregisterTagEvent = callback => {
    this.isRegistered = false;
    this.readerModeFlags = 0;
    callback();
  };

  requestTechnology = (technologies, _options, callback) => {
    if (!this.isRegistered) {
      callback('you should requestTagEvent first');
    } else if (this.request) {
      callback('You can only issue one request at a time');
    } else {
      this.request = { technologies, callback };
    }
  };

  cancelTechnologyRequest = callback => {
    this.request?.callback?.('cancelled');
    this.request = undefined;
    callback();
  };

  getTag = (_readNdef, callback) =>
    this.request
      ? callback(null, this.request.cachedEvent)
      : callback('no tech request available');

  getNdefMessage = callback => {
    if (this.request?.connectedTechnology !== 'Ndef') {
      callback(
        this.request ? 'unsupported tag api' : 'no tech request available',
      );
      return;
    }
    const { chip, cachedEvent, needsReconnection } = this.request;
    this.request.hasReadBlankChip = chip.records.length === 0;
    callback(null, {
      ...cachedEvent,
      ndefMessage: needsReconnection ? [] : chip.records,
    });
  };

  writeNdefMessage = (bytes, options, callback) => {
    if (this.request.hasReadBlankChip) {
      callback('java.io.IOException: Tag is not ndef');
      return;
    }
    this.request.chip.records = decodeMessage(bytes);
    this.request.needsReconnection = !options.reconnectAfterWrite;
    callback();
  };

  formatNdef = (bytes, _options, callback) => {
    Object.assign(this.request.chip, {
      format: 'Ndef',
      records: decodeMessage(bytes),
    });
    callback();
  };

  makeReadOnly = callback => {
    this.request.chip.isWritable = false;
    callback(null, true);
  };
}
