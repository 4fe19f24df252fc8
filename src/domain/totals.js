import { fallsOnSunday } from './dates';
import { regularMinutesOf } from './duration';
import { groupBy, sumBy } from './lists';
import { sumMoney } from './money';

export function totalPayOf(items) {
  return sumMoney(items.map((item) => item.pay));
}

export function totalsOf(shifts) {
  const onSundayOrHoliday = shifts.filter((shift) => shift.isHoliday || fallsOnSunday(shift.date));
  return {
    shiftCount: shifts.length,
    workedMinutes: sumBy(shifts, (shift) => shift.workedMinutes),
    regularMinutes: sumBy(shifts, regularMinutesOf),
    overtimeMinutes: sumBy(shifts, (shift) => shift.overtimeMinutes),
    sundayOrHolidayMinutes: sumBy(onSundayOrHoliday, (shift) => shift.workedMinutes),
    pay: totalPayOf(shifts),
  };
}

// Takes shifts newest first, so that a renamed type goes by the name on its newest shift.
export function groupByType(shifts) {
  return groupBy(shifts, (shift) => shift.shiftTypeId)
    .map((group) => ({
      shiftTypeId: group[0].shiftTypeId,
      shiftTypeName: group[0].shiftTypeName,
      shifts: group,
      pay: totalPayOf(group),
    }))
    .sort((one, other) => other.pay - one.pay);
}

export function totalsByType(shifts) {
  return groupByType(shifts).map((type) => ({ ...type, ...totalsOf(type.shifts) }));
}
