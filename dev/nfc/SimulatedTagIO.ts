import { TagError, type TagErrorCode } from '../../src/device/TagError';
import type {
  NfcAvailability,
  TagIO,
  TagSessionRequest,
} from '../../src/device/TagIO';
import { parseTagContent, type ScannedTag } from '../../src/domain/tagRecord';
import { connectSimulatedTag } from './connectSimulatedTag';
import type { SimulatedTag } from './simulatedTags';

export interface SimulatorState {
  availability: NfcAvailability;
  /** True while a session waits for a tag. */
  isListening: boolean;
  /** Every tag tapped so far, most recent first. */
  tappedTags: SimulatedTag[];
}

interface PendingSession {
  resolve(tag: SimulatedTag): void;
  reject(error: TagError): void;
}

/** A `TagIO` for the preview and for tests. It behaves like Android unless `hasSystemSheet` is set. */
export class SimulatedTagIO implements TagIO {
  hasSystemSheet = false;
  /** Awaited before each chip transfer. Replace it to make progress observable. */
  waitForTransfer = (): Promise<void> => Promise.resolve();

  private state: SimulatorState = {
    availability: 'enabled',
    isListening: false,
    tappedTags: [],
  };
  private readonly stateListeners = new Set<() => void>();
  private readonly availabilityListeners = new Set<
    (availability: NfcAvailability) => void
  >();
  private pendingSession?: PendingSession;
  private onLaunchTag?: (tag: ScannedTag) => void;
  private readerModeCount = 0;

  // TagIO

  start(onLaunchTag: (tag: ScannedTag) => void): () => void {
    this.onLaunchTag = onLaunchTag;
    return () => {
      this.onLaunchTag = undefined;
    };
  }

  getAvailability(): Promise<NfcAvailability> {
    return Promise.resolve(this.state.availability);
  }

  addAvailabilityListener(
    listener: (availability: NfcAvailability) => void,
  ): () => void {
    this.availabilityListeners.add(listener);
    return () => this.availabilityListeners.delete(listener);
  }

  /** Simulates a user who switches NFC on in the settings and returns. */
  openSettings(): Promise<void> {
    this.setAvailability('enabled');
    return Promise.resolve();
  }

  acquireReaderMode(): () => void {
    this.readerModeCount += 1;
    return () => {
      this.readerModeCount -= 1;
    };
  }

  async runSession<Result>(
    request: TagSessionRequest<Result>,
  ): Promise<Result> {
    const tag = await this.waitForTag(request.signal);
    try {
      return await request.handleTag(
        connectSimulatedTag(tag, () => this.waitForTransfer()),
      );
    } finally {
      // The session may have changed the tag's content.
      this.updateState({ tappedTags: [...this.state.tappedTags] });
    }
  }

  // Simulator controls

  getState = (): SimulatorState => this.state;

  addStateListener = (listener: () => void): (() => void) => {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  };

  get isReaderModeEnabled(): boolean {
    return this.readerModeCount > 0;
  }

  setAvailability(availability: NfcAvailability): void {
    this.updateState({ availability });
    this.availabilityListeners.forEach(listener => listener(availability));
    if (availability !== 'enabled') {
      this.failSession(`nfc_${availability}`);
    }
  }

  /** Hands `tag` to the waiting session or, outside reader mode, to the launch listener. */
  tapTag(tag: SimulatedTag): void {
    if (this.state.availability !== 'enabled') {
      return;
    }
    this.updateState({
      tappedTags: [
        tag,
        ...this.state.tappedTags.filter(({ uid }) => uid !== tag.uid),
      ],
    });
    if (this.pendingSession) {
      this.takePendingSession()?.resolve(tag);
    } else if (!this.isReaderModeEnabled) {
      this.onLaunchTag?.({
        uid: tag.uid,
        content: parseTagContent(tag.records),
      });
    }
  }

  failSession(code: TagErrorCode): void {
    this.takePendingSession()?.reject(new TagError(code));
  }

  private waitForTag(signal: AbortSignal): Promise<SimulatedTag> {
    if (this.state.availability !== 'enabled') {
      throw new TagError(`nfc_${this.state.availability}`);
    }
    if (this.pendingSession) {
      throw new TagError('system_busy');
    }
    return new Promise((resolve, reject) => {
      const session = { resolve, reject };
      this.pendingSession = session;
      this.updateState({ isListening: true });
      signal.addEventListener('abort', () => {
        if (this.pendingSession === session) {
          this.failSession('cancelled');
        }
      });
    });
  }

  private takePendingSession(): PendingSession | undefined {
    const session = this.pendingSession;
    this.pendingSession = undefined;
    this.updateState({ isListening: false });
    return session;
  }

  private updateState(changes: Partial<SimulatorState>): void {
    this.state = { ...this.state, ...changes };
    this.stateListeners.forEach(listener => listener());
  }
}
