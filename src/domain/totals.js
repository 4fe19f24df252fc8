import { fallsOnSunday } from './dates';
import { regularMinutesOf } from './duration';
import { groupBy, sumBy } from './lists';
import { sumMoney } from './money';

export function totalsOf(shifts) {
  const onSundayOrHoliday = shifts.filter((shift) => shift.isHoliday || fallsOnSunday(shift.date));
  return {
    shiftCount: shifts.length,
    workedMinutes: sumBy(shifts, (shift) => shift.workedMinutes),
    regularMinutes: sumBy(shifts, regularMinutesOf),
    overtimeMinutes: sumBy(shifts, (shift) => shift.overtimeMinutes),
    sundayOrHolidayMinutes: sumBy(onSundayOrHoliday, (shift) => shift.workedMinutes),
    pay: sumMoney(shifts.map((shift) => shift.pay)),
  };
}

// Takes shifts newest first, so that a renamed type goes by the name on its newest shift.
export function totalsByType(shifts) {
  return groupBy(shifts, (shift) => shift.shiftTypeId)
    .map((group) => ({
      shiftTypeId: group[0].shiftTypeId,
      shiftTypeName: group[0].shiftTypeName,
      ...totalsOf(group),
    }))
    .sort((one, other) => other.pay - one.pay);
}
