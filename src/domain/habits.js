// What the user's history suggests for the next shift. Each function takes shifts newest first.
import { plusDays } from './dates';
import { endsNextDay } from './duration';
import { groupBy } from './lists';
import { activeTypes, findShiftType } from './shiftTypes';

const FIRST_TIMES = { startTime: '09:00', endTime: '17:00' };

// About two months of work, so that a new rota soon takes over.
const RECENT_SHIFT_COUNT = 40;
const MAX_USUAL_SHIFTS = 3;

const timesOf = ({ startTime, endTime }) => ({ startTime, endTime });

function lastLoggedOf(shiftTypes, shifts) {
  let last = null;
  for (const shift of shifts) {
    const isLater = !last || shift.createdAt > last.createdAt;
    if (isLater && findShiftType(shiftTypes, shift.shiftTypeId)) last = shift;
  }
  return last;
}

export function lastTimesOf(shiftType, shifts) {
  return timesOf(lastLoggedOf([shiftType], shifts) ?? FIRST_TIMES);
}

// A habit is { shiftType, startTime, endTime, restMinutes }.
export function latestHabit(shifts, shiftTypes) {
  const active = activeTypes(shiftTypes);
  const last = lastLoggedOf(active, shifts);
  const shiftType = last ? findShiftType(active, last.shiftTypeId) : active[0];
  return { shiftType, ...timesOf(last ?? FIRST_TIMES), restMinutes: shiftType.defaultRestMinutes };
}

// Of two groups as large as each other, the one with the newer shift comes first.
function commonestFirst(shifts, keyOf) {
  return groupBy(shifts, keyOf).sort((one, other) => other.length - one.length);
}

export function usualHabits(shifts, shiftTypes) {
  const active = activeTypes(shiftTypes);
  const recent = shifts
    .slice(0, RECENT_SHIFT_COUNT)
    .filter((shift) => findShiftType(active, shift.shiftTypeId));
  const typeAndTimes = (shift) => `${shift.shiftTypeId} ${shift.startTime} ${shift.endTime}`;

  return commonestFirst(recent, typeAndTimes)
    .slice(0, MAX_USUAL_SHIFTS)
    .map((alike) => {
      const [[typical]] = commonestFirst(alike, (shift) => shift.restMinutes);
      const shiftType = findShiftType(active, typical.shiftTypeId);
      return { shiftType, ...timesOf(typical), restMinutes: typical.restMinutes };
    });
}

// A night is logged the morning after, when today's would not have started yet.
export function likelyDateOf(times, now) {
  return endsNextDay(times) && now.time < times.startTime ? plusDays(now.date, -1) : now.date;
}

export function startsLaterTonight(shift, now) {
  return shift.date === now.date && likelyDateOf(shift, now) !== now.date;
}
