import { daysBetween, plusDays } from './dates';
import { oldestFirst, shiftsInRange } from './timeline';

const MAX_RANGE_DAYS = 366;
const ALL_TIME = { from: '0000-01-01', to: '9999-12-31' };

const dayCountOf = ({ from, to }) => daysBetween(from, to) + 1;

export function datesIn(range) {
  return Array.from({ length: dayCountOf(range) }, (_, index) => plusDays(range.from, index));
}

// History's filter may leave either end open, as null.
export function findRangeProblem({ from, to }) {
  if (!from || !to) return null;
  if (from > to) return { code: 'rangeBackwards' };
  if (dayCountOf({ from, to }) > MAX_RANGE_DAYS) {
    return { code: 'rangeTooLong', max: MAX_RANGE_DAYS };
  }
  return null;
}

export function filterShifts(shifts, { from, to }) {
  return shiftsInRange(shifts, { from: from ?? ALL_TIME.from, to: to ?? ALL_TIME.to });
}

export function rangeSpanning(shifts) {
  const ordered = oldestFirst(shifts);
  return { from: ordered[0].date, to: ordered.at(-1).date };
}
