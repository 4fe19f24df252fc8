import { useCallback } from 'react';
import { useToast } from '../contexts/ToastContext';

// Gives a function that runs work which may fail, and shows the error toast if it does.
export function useAttempt(failureText) {
  const toast = useToast();

  return useCallback(
    async (work) => {
      try {
        await work();
      } catch {
        toast.error(failureText);
      }
    },
    [toast, failureText],
  );
}
