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

function inferTypeStandard(shiftsNewestFirst) {
  let longest = DEFAULT_STANDARD_MINUTES;
  for (const shift of shiftsNewestFirst) {
    if (shift.overtimeMinutes > 0) return regularMinutesOf(shift);
    longest = Math.max(longest, shift.workedMinutes);
  }
  return longest;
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
