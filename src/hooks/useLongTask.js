import { useTask } from './useTask';

// A task that may hold the thread for a while. It waits a frame first, so that its spinner shows.
export function useLongTask(work, failureText) {
  return useTask(async () => {
    await new Promise((resolve) => requestAnimationFrame(resolve));
    await work();
  }, failureText);
}
