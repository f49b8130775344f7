import { useRef, useState } from 'react';
import { showErrorToast } from './Toast';

/** Returns `[run, isPending]`. `run` ignores calls while one is pending, and shows a failure as a toast. */
export const useAction = action => {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  const runAction = async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  };

  return [runAction, isPending];
};
