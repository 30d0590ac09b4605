/**
 * Calls `operation` with a signal that aborts when any of `signals` does.
 * React Native has no `AbortSignal.any`.
 */
export async function runWithSignals<Result>(
  signals: (AbortSignal | undefined)[],
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  if (signals.some(signal => signal?.aborted)) {
    abortOperation();
  }
  signals.forEach(signal => signal?.addEventListener('abort', abortOperation));
  try {
    return await operation(controller.signal);
  } finally {
    signals.forEach(signal =>
      signal?.removeEventListener('abort', abortOperation),
    );
  }
}
