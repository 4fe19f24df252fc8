import { MINUTES_PER_HOUR } from '../domain/duration';

// Built once, because Intl is slow to set up on Android. They write US marks, which are then
// swapped for the phone's: its owner can choose marks that its language would not.
const withDecimals = (minimumFractionDigits, maximumFractionDigits) =>
  new Intl.NumberFormat('en-US', { minimumFractionDigits, maximumFractionDigits });

const MONEY = withDecimals(2, 2);
const RATE = withDecimals(2, 4);
const HOURS = withDecimals(0, 2);
const PERCENT = withDecimals(0, 1);
const PLAIN = withDecimals(0, 4);

export function createNumberFormats({ decimalMark, groupMark, currencySymbol, t }) {
  const write = (style, number) =>
    style.format(number).replace(/[.,]/g, (mark) => (mark === '.' ? decimalMark : groupMark));

  function duration(totalMinutes) {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (minutes === 0) return t('units.hours', { hours });
    if (hours === 0) return t('units.minutes', { minutes });
    return t('units.hoursAndMinutes', { hours, minutes });
  }

  const decimalHours = (minutes) =>
    t('units.hours', { hours: write(HOURS, minutes / MINUTES_PER_HOUR) });

  // For a sum that the user may check: 5 h 37 min is not quite 5.62 h.
  function exactHours(minutes) {
    const fitsTwoDecimals = (minutes * 100) % MINUTES_PER_HOUR === 0;
    return fitsTwoDecimals ? decimalHours(minutes) : duration(minutes);
  }

  return {
    number: (number) => write(PLAIN, number),
    count: (key, count) => t(key, { count, number: write(PLAIN, count) }),
    money: (amount) => currencySymbol + write(MONEY, amount),
    rate: (rate) => currencySymbol + write(RATE, rate),
    percent: (percent) => t('units.percent', { percent: write(PERCENT, percent) }),
    hours: decimalHours,
    exactHours,
    wholeHours: (minutes) => write(PLAIN, Math.round(minutes / MINUTES_PER_HOUR)),
    duration,
  };
}

export function withSign(number, formatNumber) {
  if (number === 0) return formatNumber(0);
  return (number > 0 ? '+' : '−') + formatNumber(Math.abs(number));
}
