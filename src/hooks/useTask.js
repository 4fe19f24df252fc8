import { useRef, useState } from 'react';
import { useAttempt } from './useAttempt';

// Work behind a button: it runs once however often the button is tapped meanwhile.
export function useTask(work, failureText) {
  const attempt = useAttempt(failureText);
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state above has rendered.
  const hasStarted = useRef(false);

  async function run() {
    if (hasStarted.current) return;
    hasStarted.current = true;
    setIsRunning(true);
    await attempt(work);
    hasStarted.current = false;
    setIsRunning(false);
  }

  return { run, isRunning };
}
