import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { useAttempt } from '../../hooks/useAttempt';
import { WheelSheet } from './WheelSheet';

// Gives `open`, to call on a press, and `sheet`, to render. `mode` is date or time.
export function usePicker({ mode, label, value, onChange }) {
  const { dateTimePicker } = useAdapters();
  const { t, uses24HourClock } = useLocale();
  const { weekStart } = useSavedData().settings;
  const attempt = useAttempt(t('failures.picker'));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function pickInDialog() {
    const picked = await dateTimePicker.openDialog({ mode, value, uses24HourClock, weekStart });
    if (picked) onChange(picked);
  }

  function open() {
    Keyboard.dismiss();
    if (dateTimePicker.openDialog) attempt(pickInDialog);
    else setIsSheetOpen(true);
  }

  const sheet = isSheetOpen && (
    <WheelSheet
      mode={mode}
      title={label}
      initialValue={value}
      onPick={onChange}
      onClose={() => setIsSheetOpen(false)}
    />
  );
  return { open, sheet };
}
