import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DAYS_PER_WEEK } from '../domain/dates';

// The pickers deal in instants and the app in wall-clock text. They meet in UTC, which has no
// daylight-saving gap for a time to fall into.
const TIME_ZONE = 'UTC';

function toInstant(mode, text) {
  return new Date(mode === 'date' ? `${text}T12:00:00Z` : `2000-01-01T${text}:00Z`);
}

function toText(mode, instant) {
  const [date, time] = instant.toISOString().split('T');
  return mode === 'date' ? date : time.slice(0, 'HH:mm'.length);
}

export function openDialog({ mode, value, uses24HourClock, weekStart }) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value: toInstant(mode, value),
      timeZoneName: TIME_ZONE,
      is24Hour: uses24HourClock,
      firstDayOfWeek: weekStart % DAYS_PER_WEEK,
      onValueChange: (_event, instant) => resolve(toText(mode, instant)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function Wheel({ mode, value, onChange, isDark, language }) {
  return (
    <NativePicker
      mode={mode}
      display="spinner"
      value={toInstant(mode, value)}
      timeZoneName={TIME_ZONE}
      themeVariant={isDark ? 'dark' : 'light'}
      // On the time wheel, a locale would override the phone's 12 or 24 hour clock.
      locale={mode === 'date' ? language : undefined}
      onValueChange={(_event, instant) => onChange(toText(mode, instant))}
    />
  );
}
