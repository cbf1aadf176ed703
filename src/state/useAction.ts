import { useRef, useState } from 'react';

import { showError } from './dialog';

/**
 * Turns an async task into a press handler. A call while the task runs is ignored, so a double
 * tap runs it once. A rejection goes to `onError`, which shows the error dialog by default.
 */
export function useAction<Parameters extends unknown[]>(
  task: (...parameters: Parameters) => Promise<unknown>,
  onError: (error: unknown) => unknown = showError,
): [runAction: (...parameters: Parameters) => void, isRunning: boolean] {
  // State alone would let two taps in one frame through.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(...parameters: Parameters): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    task(...parameters)
      .catch((error: unknown) => void onError(error))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [runAction, isRunning];
}
