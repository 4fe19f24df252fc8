// Dates travel as YYYY-MM-DD strings. They hold no time zone, so travel or a clock change cannot
// move one, and `<` compares them far faster than parsing would.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isSunday } from 'date-fns/isSunday';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { startOfWeek } from 'date-fns/startOfWeek';

export const DAYS_PER_WEEK = 7;
export const WEEK_START = { monday: 1, sunday: 7 };
const DAYS_IN_EVERY_MONTH = 28;
const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

const toText = (instant) => formatISO(instant, { representation: 'date' });

export const localDate = toText;
export const wallClock = (instant) => ({ date: toText(instant), time: format(instant, 'HH:mm') });
export const fallsOnSunday = (date) => isSunday(parseISO(date));
export const plusDays = (date, days) => toText(addDays(parseISO(date), days));
export const plusMonths = (date, months) => toText(addMonths(parseISO(date), months));
export const daysBetween = (from, to) => differenceInCalendarDays(parseISO(to), parseISO(from));
export const withDayOfMonth = (date, day) => toText(setDate(parseISO(date), day));
export const lastOfMonth = (date) => toText(endOfMonth(parseISO(date)));

// date-fns calls Sunday 0 where the settings call it 7.
export const firstOfWeek = (date, weekStart) =>
  toText(startOfWeek(parseISO(date), { weekStartsOn: weekStart % DAYS_PER_WEEK }));

// Launch checks every stored date, so only one that could be past its month's end is parsed.
export function isRealDate(text) {
  if (!DATE_PATTERN.test(text)) return false;
  return Number(text.slice(-2)) <= DAYS_IN_EVERY_MONTH || isValid(parseISO(text));
}
