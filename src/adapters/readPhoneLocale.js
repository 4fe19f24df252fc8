import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { WEEK_START } from '../domain/dates';

export function readPhoneLocale() {
  const locales = getLocales();
  const [{ regionCode, decimalSeparator, digitGroupingSeparator }] = locales;
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  const usesDecimalComma = decimalSeparator === ',';

  return {
    languages: locales.map((locale) => locale.languageCode),
    regionCode,
    decimalMark: usesDecimalComma ? ',' : '.',
    groupMark: digitGroupingSeparator ?? (usesDecimalComma ? '.' : ','),
    uses24HourClock: uses24hourClock ?? true,
    weekStart: firstWeekday === Weekday.SUNDAY ? WEEK_START.sunday : WEEK_START.monday,
  };
}
