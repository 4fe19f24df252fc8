// A backup holds shifts alone. These work out from them what it does not hold.
import { regularMinutesOf } from './duration';
import { groupBy } from './lists';
import { createShiftType, DEFAULT_STANDARD_MINUTES, indexByName, nameKey } from './shiftTypes';
import { newestFirst } from './timeline';

// Standard minutes under which the pay formula gives the shift the overtime that it has.
export function inferStandardMinutes(shift, shiftType) {
  if (shift.overtimeMinutes > 0) return regularMinutesOf(shift);
  return Math.max(shift.workedMinutes, shiftType.standardMinutes);
}

// The newest shift with overtime shows the standard, unless a longer one since proves that it rose.
function inferTypeStandard(shiftsNewestFirst) {
  let longest = 0;
  for (const shift of shiftsNewestFirst) {
    longest = Math.max(longest, regularMinutesOf(shift));
    if (shift.overtimeMinutes > 0) return longest;
  }
  return Math.max(longest, DEFAULT_STANDARD_MINUTES);
}

// One custom type, as yet without an id, for each type name among the shifts.
export function inferShiftTypes(shifts) {
  return groupBy(newestFirst(shifts), (shift) => nameKey(shift.shiftTypeName)).map((group) => {
    const [newest] = group;
    return createShiftType({
      name: newest.shiftTypeName,
      baseRate: newest.baseRateSnap,
      defaultRestMinutes: newest.restMinutes,
      standardMinutes: inferTypeStandard(group),
    });
  });
}

export function inferSettings(shifts) {
  const [newest] = newestFirst(shifts);
  return {
    overtimeRate: newest.overtimeRateSnap,
    sundayMultiplier: newest.sundayMultSnap,
    holidayMultiplier: newest.holidayMultSnap,
    intervalMinutes: newest.intervalSnap,
  };
}

// The first types, filled in from the shifts that bear their names, then a custom type for each
// other name. `namesOf` gives a kind's name in every language that the backup may be in.
export function restoreShiftTypes(shifts, firstTypes, namesOf) {
  const [newest] = newestFirst(shifts);
  const unclaimed = indexByName(inferShiftTypes(shifts));
  const restored = [];

  for (const firstType of firstTypes) {
    const { id, kind, name } = firstType;
    const key = [name, ...namesOf(kind)].map(nameKey).find((known) => unclaimed.has(known));
    if (key) restored.push({ ...unclaimed.get(key), id, kind });
    else restored.push({ ...firstType, baseRate: kind === 'day' ? newest.baseRateSnap : null });
    unclaimed.delete(key);
  }
  return [...restored, ...unclaimed.values()];
}
