import { setImmediate } from 'node:timers/promises';

/** Resolves after all pending promise callbacks have run, under fake timers too. */
export function flushPromises() {
  return setImmediate();
}
