import NfcManager, { NfcAdapter } from 'react-native-nfc-manager';

const READER_MODE_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A +
    NfcAdapter.FLAG_READER_NFC_B +
    NfcAdapter.FLAG_READER_NFC_V +
    // Android's own feedback comes at discovery, which would signal "done" before a write.
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
};

/**
 * Reference-counted reader mode. The library's implicit registration is unusable: it ends one
 * second after a session, which disables polling for any session started in that second.
 */
export class AndroidReaderMode {
  private referenceCount = 0;
  /** Epoch milliseconds at which reader mode last ended. */
  releasedAt = 0;

  /** Returns the release function. */
  acquire(): () => void {
    this.referenceCount += 1;
    if (this.referenceCount === 1) {
      this.registerIfAcquired();
    }
    return () => {
      this.referenceCount -= 1;
      if (this.referenceCount === 0) {
        this.releasedAt = Date.now();
        void NfcManager.unregisterTagEvent();
      }
    };
  }

  /** Native calls run in order, so a request that follows needs no await. */
  registerIfAcquired(): void {
    if (this.referenceCount > 0) {
      void NfcManager.registerTagEvent(READER_MODE_OPTIONS);
    }
  }
}
