// The limits that a value must meet, whether it was typed or imported.
import { MINUTES_PER_DAY, spanMinutes } from '../duration';
import { accept, isBlank, refuse } from './readings';

export const RATE = { min: 0, max: 100000, decimals: 4 };
export const MULTIPLIER = { min: 0, max: 10, decimals: 4 };
export const STANDARD_HOURS = { min: 0, max: 24, decimals: 2 };
export const REST_MINUTES = { min: 0, max: MINUTES_PER_DAY - 1, decimals: 0 };
export const WEEKLY_HOURS = { min: 1, max: 168, decimals: 2 };
export const PAY_MONTH_START_DAY = { min: 2, max: 28, decimals: 0 };
export const GROSS_PAY = { min: 0, max: 9999999999, decimals: 2 };
export const SHIFT_MINUTES = { min: 0, max: MINUTES_PER_DAY, decimals: 0 };
export const SHIFT_PAY = {
  min: 0,
  max: STANDARD_HOURS.max * RATE.max * MULTIPLIER.max,
  decimals: 2,
};

export const MAX_ID_LENGTH = 64;
export const MAX_NOTES_LENGTH = 500;
export const MAX_TYPE_NAME_LENGTH = 30;
export const MAX_CURRENCY_LENGTH = 4;

export function checkNumber(number, { min, max, decimals }) {
  if (number < min || number > max) return refuse('outOfRange', { min, max });
  if (Number(number.toFixed(decimals)) === number) return accept(number);
  return decimals === 0 ? refuse('notWhole') : refuse('tooManyDecimals', { decimals });
}

// Counts code points, so that an emoji is not two characters.
export function lengthOf(text) {
  return [...text].length;
}

export function checkLength(text, max) {
  const length = lengthOf(text);
  return length > max ? refuse('tooLong', { max, length }) : accept(text);
}

export function checkName(text, maxLength) {
  return isBlank(text) ? refuse('blank') : checkLength(text.trim(), maxLength);
}

export function checkRestFits(restMinutes, times) {
  const max = spanMinutes(times) - 1;
  return restMinutes > max ? refuse('restTooLong', { max }) : accept(restMinutes);
}
