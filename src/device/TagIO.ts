import type { NdefRecord } from '../domain/ndef';
import type { ScannedTag } from '../domain/tagRecord';
import type { TagError } from './TagError';

export type NfcAvailability = 'enabled' | 'disabled' | 'unsupported';

/** A tag in the field. Its properties describe the tag at the time of connection. */
export interface TagConnection {
  uid: string;
  /** Null if the platform could not split the tag's message into records. */
  records: NdefRecord[] | null;
  isWritable: boolean;
  /** An unformatted tag is formatted by `writeRecord`, and is readable from the next session. */
  isFormatted: boolean;
  /** Unknown for an unformatted tag. */
  capacityBytes?: number;
  /** Reads the chip, bypassing the platform's cache. */
  readRecords(): Promise<NdefRecord[] | null>;
  /** Replaces the tag's message. After a rejection the tag's content is undefined. */
  writeRecord(record: NdefRecord): Promise<void>;
  /** Irreversible. */
  makeReadOnly(): Promise<void>;
}

export interface TagSessionRequest<Result> {
  /** Aborting closes the session, which rejects with `cancelled`. */
  signal: AbortSignal;
  /** Must not wait for the network or the user: iOS ends a session 20 s after connection. */
  handleTag(connection: TagConnection): Promise<Result>;
  /** Texts for the system sheet. */
  messages: {
    prompt: string;
    success: string;
    formatFailure(error: TagError): string;
  };
}

export interface TagIO {
  /** True if a session covers the screen with a modal system sheet (iOS). */
  readonly hasSystemSheet: boolean;
  /**
   * Initialises NFC; call once per mount of the root component. `onLaunchTag` receives the tag
   * that launched the app, and tags tapped outside reader mode (Android). Returns a function that
   * removes the listener.
   */
  start(onLaunchTag: (tag: ScannedTag) => void): () => void;
  getAvailability(): Promise<NfcAvailability>;
  /** Calls `listener` when NFC is switched on or off. Returns a function that removes it. */
  addAvailabilityListener(
    listener: (availability: NfcAvailability) => void,
  ): () => void;
  openSettings(): Promise<void>;
  /** Stops Android from dispatching tags to apps between sessions. Returns the release function. */
  acquireReaderMode(): () => void;
  /**
   * Waits for one tag and passes it to `request.handleTag`. Sessions run one at a time and are
   * always closed. Rejects with a `TagError`.
   */
  runSession<Result>(request: TagSessionRequest<Result>): Promise<Result>;
}
