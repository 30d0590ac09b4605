import { decodeMessage, type FakeChip } from './fakeChip';
import { FakeNfcModule, type NativeCallback } from './FakeNfcModule';

const USER_CANCEL_ERROR = 'NFCError:200';
const ZERO_LENGTH_MESSAGE_ERROR = 'NFCError:403';
const NDEF_STATUS = { notSupported: 1, readWrite: 2, readOnly: 3 };

/** Follows the library's RNNfcManager.swift and its session delegate. */
export class FakeIosNfcModule extends FakeNfcModule {
  /** What the system sheet shows, or showed last. */
  sheet?: { icon: 'phone' | 'checkMark' | 'error'; message: string };
  private session?: { callback?: NativeCallback; chip?: FakeChip };

  get isSessionOpen() {
    return this.session !== undefined;
  }

  tapChip(chip: FakeChip) {
    const callback = this.session?.callback;
    if (callback) {
      this.session = { chip };
      callback(null, 'Ndef');
    }
  }

  endSession(error: string) {
    this.session?.callback?.(error);
    this.session = undefined;
    this.events.emit('sessionClosed', { error });
  }

  requestTechnology = (_technologies, options, callback) => {
    if (this.session) {
      callback('Duplicated registration');
      return;
    }
    this.session = { callback };
    this.sheet = { icon: 'phone', message: options.alertMessage };
  };

  setAlertMessage = (message, callback) => {
    if (!this.session) {
      callback('Not even registered');
      return;
    }
    this.sheet.message = message;
    callback();
  };

  cancelTechnologyRequest = callback => {
    if (!this.session) {
      callback('Not even registered');
      return;
    }
    this.sheet.icon = 'checkMark';
    this.endSession(USER_CANCEL_ERROR);
    callback();
  };

  invalidateSessionWithError = (message, callback) => {
    if (!this.session) {
      callback('No active session');
      return;
    }
    this.sheet = { icon: 'error', message };
    this.endSession(USER_CANCEL_ERROR);
    callback();
  };

  getTag = (_readNdef, callback) =>
    this.session
      ? callback(null, { id: this.session.chip?.uid })
      : callback('No session available');

  queryNdefStatus = callback =>
    this.withChip(callback, ({ format, isWritable, capacityBytes }) => {
      const ndefStatus = isWritable
        ? NDEF_STATUS.readWrite
        : NDEF_STATUS.readOnly;
      callback(null, {
        status: format === 'Ndef' ? ndefStatus : NDEF_STATUS.notSupported,
        capacity: capacityBytes,
      });
    });

  getNdefMessage = callback =>
    this.withChip(callback, ({ records }) =>
      records.length === 0
        ? callback(ZERO_LENGTH_MESSAGE_ERROR)
        : callback(null, { ndefMessage: records }),
    );

  writeNdefMessage = (bytes, _options, callback) =>
    this.withChip(callback, chip => {
      chip.records = decodeMessage(bytes);
      callback();
    });

  makeReadOnly = callback =>
    this.withChip(callback, chip => {
      chip.isWritable = false;
      callback();
    });

  private withChip(
    callback: NativeCallback,
    operation: (chip: FakeChip) => void,
  ) {
    if (this.session?.chip) {
      operation(this.session.chip);
    } else {
      callback('No ndef available');
    }
  }
}
