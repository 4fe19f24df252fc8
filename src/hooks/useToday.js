import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { localDate } from '../domain/dates';

// Night workers have the app open as midnight passes.
const CHECK_EVERY_MS = 60 * 1000;

export function useToday() {
  const [today, setToday] = useState(() => localDate(new Date()));

  useEffect(() => {
    const readAgain = () => setToday(localDate(new Date()));
    const subscription = AppState.addEventListener('change', readAgain);
    const timer = setInterval(readAgain, CHECK_EVERY_MS);
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, []);

  return today;
}
