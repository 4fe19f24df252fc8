import { MINUTES_PER_HOUR } from '../duration';
import { checkNumber } from './limits';
import { accept, isBlank, refuse } from './readings';

const NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

function mayHoldThousandsSeparator(text, decimalMark) {
  const marks = text.match(/[.,]/g) ?? [];
  return marks.length > 1 || (marks[0] !== decimalMark && /[., ]\d{3}$/.test(text));
}

// Takes a comma or a point, because some keypads offer only the mark that the phone does not use.
export function readNumber(typed, limits, decimalMark) {
  const text = typed.trim();
  if (text === '') return refuse('numberMissing');
  if (mayHoldThousandsSeparator(text, decimalMark)) {
    return refuse('thousandsSeparator', { decimalMark });
  }
  if (!NUMBER_PATTERN.test(text)) return refuse('notANumber');
  return checkNumber(Number(text.replace(',', '.')), limits);
}

export function readNumberOr(valueIfBlank, typed, limits, decimalMark) {
  return isBlank(typed) ? accept(valueIfBlank) : readNumber(typed, limits, decimalMark);
}

export function readHoursAsMinutes(typed, limits, decimalMark) {
  const hours = readNumber(typed, limits, decimalMark);
  return hours.problem ? hours : accept(Math.round(hours.value * MINUTES_PER_HOUR));
}

export function writeNumber(number, decimalMark) {
  return String(number ?? '').replace('.', decimalMark);
}

// Two decimals are enough for any whole number of minutes to read back unchanged.
export function writeMinutesAsHours(minutes, decimalMark) {
  return writeNumber(Number((minutes / MINUTES_PER_HOUR).toFixed(2)), decimalMark);
}
