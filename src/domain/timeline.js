import { daysBetween, plusDays } from './dates';
import { MINUTES_PER_DAY, minutesSinceMidnight, spanMinutes } from './duration';
import { withoutId } from './lists';

export function compareStarts(one, other) {
  if (one.date !== other.date) return one.date < other.date ? -1 : 1;
  if (one.startTime !== other.startTime) return one.startTime < other.startTime ? -1 : 1;
  return 0;
}

export function newestFirst(shifts) {
  return [...shifts].sort((one, other) => compareStarts(other, one));
}

export function oldestFirst(shifts) {
  return [...shifts].sort(compareStarts);
}

// Puts a new or edited shift in its place among shifts that are newest first.
export function withShift(shifts, shift) {
  const result = withoutId(shifts, shift.id);
  const firstOlder = result.findIndex((other) => compareStarts(other, shift) < 0);
  result.splice(firstOlder === -1 ? result.length : firstOlder, 0, shift);
  return result;
}

export function shiftsInRange(shifts, { from, to }) {
  return shifts.filter((shift) => shift.date >= from && shift.date <= to);
}

function spanFromMidnightOf(date, shift) {
  const start =
    daysBetween(date, shift.date) * MINUTES_PER_DAY + minutesSinceMidnight(shift.startTime);
  return { start, end: start + spanMinutes(shift) };
}

export function findOverlap(shift, shifts) {
  const span = spanFromMidnightOf(shift.date, shift);
  const nearby = shiftsInRange(shifts, {
    from: plusDays(shift.date, -1),
    to: plusDays(shift.date, 1),
  });
  return nearby.find((other) => {
    const otherSpan = spanFromMidnightOf(shift.date, other);
    return other.id !== shift.id && otherSpan.start < span.end && span.start < otherSpan.end;
  });
}
