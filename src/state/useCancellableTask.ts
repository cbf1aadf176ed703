import { useEffect, useRef, useState } from 'react';

import type { TaskControl } from '../services/backup/taskControl';
import type { PhotoProgress } from '../types/backup';

export interface TaskStatus {
  /** Null until the first photo. */
  progress: PhotoProgress | null;
  isCancelling: boolean;
}

interface CancellableTask {
  /** Null while no task runs. */
  status: TaskStatus | null;
  /** Resolves to null if the task rejects after it was cancelled. */
  runTask: <Result>(task: (control: TaskControl) => Promise<Result>) => Promise<Result | null>;
  cancelTask: () => void;
}

/** Tracks the progress of one long task at a time, and cancels it when the screen unmounts. */
export function useCancellableTask(): CancellableTask {
  const [status, setStatus] = useState<TaskStatus | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask<Result>(
    task: (control: TaskControl) => Promise<Result>,
  ): Promise<Result | null> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus({ progress: null, isCancelling: false });
    try {
      return await task({
        signal,
        onProgress: (progress) => setStatus({ progress, isCancelling: false }),
      });
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setStatus(null);
    }
  }

  function cancelTask(): void {
    controllerRef.current?.abort();
    setStatus((current) => current && { ...current, isCancelling: true });
  }

  return { status, runTask, cancelTask };
}
