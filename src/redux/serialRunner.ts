export type SerialRunner<Result> = (
  task: () => Promise<Result>,
) => Promise<Result>;

/**
 * Creates a function that runs one kind of task, one run at a time. Every
 * caller receives the result of a run that began after its call; callers that
 * arrive before a run begins share that run.
 */
export function createSerialRunner<Result>(): SerialRunner<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let scheduledRun: Promise<Result> | undefined;

  return task => {
    function startRun(): Promise<Result> {
      scheduledRun = undefined;
      return task();
    }
    scheduledRun ??= lastRun.then(startRun, startRun);
    lastRun = scheduledRun;
    return scheduledRun;
  };
}
