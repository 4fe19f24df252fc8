import { INTERVALS } from '../../../domain/settings';
import {
  checkLength,
  checkName,
  checkNumber,
  MAX_ID_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TYPE_NAME_LENGTH,
  MULTIPLIER,
  RATE,
  REST_MINUTES,
  SHIFT_MINUTES,
  SHIFT_PAY,
} from '../../../domain/validation/limits';
import { accept, refuse } from '../../../domain/validation/readings';
import { unguardText } from '../formulaGuard';
import { readDates } from './readDates';
import { readFlag } from './readFlag';
import { readNumbers } from './readNumbers';
import { readTime } from './readTime';

const within = (limits) => (number) => checkNumber(number, limits);

function checkInterval(minutes) {
  if (INTERVALS.includes(minutes)) return accept(minutes);
  return refuse('notAnInterval', { intervals: INTERVALS.join(', ') });
}

const NUMBER_CHECKS = {
  restMinutes: within(REST_MINUTES),
  workedMinutes: within(SHIFT_MINUTES),
  overtimeMinutes: within(SHIFT_MINUTES),
  baseRate: within(RATE),
  overtimeRate: within(RATE),
  sundayMult: within(MULTIPLIER),
  holidayMult: within(MULTIPLIER),
  interval: checkInterval,
  pay: within(SHIFT_PAY),
};

// Gives, for each column, a function from a cell's text to its reading. It takes the whole table,
// because how one date or number is read depends on the others.
export function createCellReaders({ rows, delimiter }) {
  const textsIn = (column) => rows.map((row) => row.texts[column]);
  const dates = readDates(textsIn('date'));
  const numbers = readNumbers(Object.keys(NUMBER_CHECKS).flatMap(textsIn), delimiter);

  const readers = {
    id: (text) => checkName(unguardText(text), MAX_ID_LENGTH),
    date: (text) => dates.get(text),
    start: readTime,
    end: readTime,
    crossesMidnight: readFlag,
    type: (text) => checkName(unguardText(text), MAX_TYPE_NAME_LENGTH),
    holiday: readFlag,
    notes: (text) => checkLength(unguardText(text), MAX_NOTES_LENGTH),
  };
  for (const [column, check] of Object.entries(NUMBER_CHECKS)) {
    readers[column] = (text) => {
      const number = numbers.get(text);
      return number.problem ? number : check(number.value);
    };
  }
  return readers;
}
