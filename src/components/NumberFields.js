import { TextInput } from 'react-native-paper';
import { useLocale } from '../contexts/LocaleContext';
import { MINUTES_PER_HOUR } from '../domain/duration';
import { readHoursAsMinutes } from '../domain/validation/typedNumbers';
import { TextField } from './TextField';

export function WholeNumberField(props) {
  return <TextField keyboardType="number-pad" selectTextOnFocus {...props} />;
}

export function DecimalField(props) {
  return <TextField keyboardType="decimal-pad" selectTextOnFocus {...props} />;
}

// The unit shows beside what is typed, so that 1.5 is not mistaken for time and a half.
export function RateField(props) {
  const { t } = useLocale();
  return <DecimalField right={<TextInput.Affix text={t('fields.perHour')} />} {...props} />;
}

// Spells out a fraction, so that 7.30 is not mistaken for seven and a half hours.
export function HoursField({ limits, ...props }) {
  const { format, decimalMark } = useLocale();
  const minutes = readHoursAsMinutes(props.value, limits, decimalMark).value ?? 0;
  const hint = minutes % MINUTES_PER_HOUR === 0 ? undefined : format.duration(minutes);
  return <DecimalField hint={hint} {...props} />;
}
