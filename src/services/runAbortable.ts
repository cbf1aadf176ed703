import { TaskCancelledError, TaskTimeoutError } from '../domain/errors';

/** React Native's `AbortSignal` has no method for this. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new TaskCancelledError('signal was aborted');
}

/**
 * Runs `task`, but rejects without waiting for it when `signal` aborts or `timeoutMs` passes.
 * Both abort the signal that `task` receives, which must then clean up after itself.
 */
export function runAbortable<Result>(
  signal: AbortSignal,
  timeoutMs: number,
  task: (taskSignal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const taskController = new AbortController();
    const timer = setTimeout(
      () => abortTask(new TaskTimeoutError(`task exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );

    function abortTask(error: Error): void {
      clearTimeout(timer);
      taskController.abort();
      reject(error);
    }

    signal.addEventListener('abort', () => abortTask(new TaskCancelledError('signal was aborted')));
    task(taskController.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
