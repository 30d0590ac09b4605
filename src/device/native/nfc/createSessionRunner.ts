import { TagError } from '../../TagError';
import type { TagIO } from '../../TagIO';
import type { DriverSession, NfcDriver, SessionOutcome } from './NfcDriver';
import { toTagError } from './toTagError';

/** Core NFC disconnects a tag after 20 s; this only ends a call that never returns. */
const TAG_OPERATION_TIMEOUT_MS = 25_000;
const CLOSE_TIMEOUT_MS = 5_000;

function closeSession(
  session: DriverSession,
  outcome?: SessionOutcome,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, CLOSE_TIMEOUT_MS);
    const handleSettled = (): void => {
      clearTimeout(timer);
      resolve();
    };
    // close rejects if the system has already ended the session.
    session.close(outcome).then(handleSettled, handleSettled);
  });
}

/**
 * Returns a function that runs one session and settles even if a native callback is never called.
 * It settles while the session closes, because iOS takes seconds to dismiss its sheet; the next
 * call waits instead.
 */
export function createSessionRunner(driver: NfcDriver): TagIO['runSession'] {
  let previousClose = Promise.resolve();

  return async request => {
    const { signal, messages } = request;
    await previousClose;
    if (signal.aborted) {
      throw new TagError('cancelled');
    }

    let interrupt!: (error: TagError) => void;
    const interruption = new Promise<never>((_resolve, reject) => {
      interrupt = reject;
    });
    const handleAbort = (): void => interrupt(new TagError('cancelled'));
    const handleTimeout = (): void => interrupt(new TagError('timeout'));

    signal.addEventListener('abort', handleAbort);
    let timer = setTimeout(handleTimeout, driver.sessionTimeoutMs);
    const session = driver.createSession(messages.prompt, interrupt);
    let outcome: SessionOutcome | undefined;

    try {
      const connection = await Promise.race([session.connect(), interruption]);
      // A tag that arrives just before the timeout must not be cut off during its write.
      clearTimeout(timer);
      timer = setTimeout(handleTimeout, TAG_OPERATION_TIMEOUT_MS);
      const result = await Promise.race([
        request.handleTag(connection),
        interruption,
      ]);
      outcome = { kind: 'success', message: messages.success };
      return result;
    } catch (error) {
      const tagError = toTagError(error);
      if (tagError.code !== 'cancelled') {
        outcome = {
          kind: 'failure',
          message: messages.formatFailure(tagError),
        };
      }
      throw tagError;
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
      previousClose = closeSession(session, outcome);
    }
  };
}
