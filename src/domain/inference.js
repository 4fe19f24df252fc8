// A backup holds shifts alone. These work out from them what it does not hold.
import { regularMinutesOf } from './duration';
import { groupBy } from './lists';
import { createShiftType, DEFAULT_STANDARD_MINUTES, nameKey } from './shiftTypes';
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
