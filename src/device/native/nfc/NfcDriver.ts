import type { ScannedTag } from '../../../domain/tagRecord';
import type { TagError } from '../../TagError';
import type { TagConnection, TagIO } from '../../TagIO';

export interface SessionOutcome {
  kind: 'success' | 'failure';
  message: string;
}

export interface DriverSession {
  /** Waits for a tag and inspects it. */
  connect(): Promise<TagConnection>;
  /** May be called while `connect` is pending. `outcome` is omitted for a cancelled session. */
  close(outcome?: SessionOutcome): Promise<void>;
}

/** The part of `TagIO` that differs between iOS and Android. */
export interface NfcDriver extends Pick<
  TagIO,
  | 'hasSystemSheet'
  | 'addAvailabilityListener'
  | 'openSettings'
  | 'acquireReaderMode'
> {
  readonly sessionTimeoutMs: number;
  /** `interrupt` fails the session when the platform ends it between calls. */
  createSession(
    prompt: string,
    interrupt: (error: TagError) => void,
  ): DriverSession;
  getLaunchTag(): Promise<ScannedTag | undefined>;
  addBackgroundTagListener(listener: (tag: ScannedTag) => void): () => void;
}
