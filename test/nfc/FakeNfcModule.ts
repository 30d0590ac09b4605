import { EventEmitter } from 'node:events';
import type { FakeChip } from './fakeChip';

export type NativeCallback = (error?: string | null, result?: unknown) => void;

/**
 * Base of the fake NfcManager TurboModules. Native methods are arrow functions, because the
 * library calls them unbound. A test injects a fault by replacing one.
 */
export abstract class FakeNfcModule {
  hasHardware = true;
  protected readonly events = new EventEmitter();

  abstract get isSessionOpen(): boolean;
  abstract tapChip(chip: FakeChip): void;

  onDiscoverTag = listener => this.events.on('discoverTag', listener);
  onDiscoverBackgroundTag = listener =>
    this.events.on('discoverBackgroundTag', listener);
  onSessionClosed = listener => this.events.on('sessionClosed', listener);
  onStateChanged = listener => this.events.on('stateChanged', listener);

  isSupported = (_technology, callback: NativeCallback) =>
    callback(null, this.hasHardware);
  start = (callback: NativeCallback) =>
    callback(this.hasHardware ? null : 'no nfc support');

  /** Makes the next call of `methodName` complete with `error` or `result`, and do nothing else. */
  stubNextCall(
    methodName: string,
    error: string | null,
    result?: unknown,
  ): void {
    jest
      .spyOn(this, methodName)
      .mockImplementationOnce((...parameters) =>
        parameters.at(-1)(error, result),
      );
  }

  /** Makes the next call of `methodName` never complete. */
  ignoreNextCall(methodName: string): void {
    jest.spyOn(this, methodName).mockImplementationOnce(() => undefined);
  }
}
