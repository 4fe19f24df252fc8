import { createContext, useContext, useEffect, useMemo, useState } from 'react';

const VISIBLE_MS = { success: 3000, notice: 4000, error: 7000 };

const CurrentToastContext = createContext(null);
const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [current, setCurrent] = useState(null);

  const toast = useMemo(
    () => ({
      success: (text) => setCurrent({ tone: 'success', text }),
      notice: (text) => setCurrent({ tone: 'notice', text }),
      error: (text) => setCurrent({ tone: 'error', text }),
      dismiss: () => setCurrent(null),
    }),
    [],
  );

  useEffect(() => {
    if (!current) return undefined;
    const timer = setTimeout(() => setCurrent(null), VISIBLE_MS[current.tone]);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <ToastContext value={toast}>
      <CurrentToastContext value={current}>{children}</CurrentToastContext>
    </ToastContext>
  );
}

export function useToast() {
  return useContext(ToastContext);
}

export function useCurrentToast() {
  return useContext(CurrentToastContext);
}
