import { fallsOnSunday } from './dates';
import { endsNextDay, roundToInterval, unroundedMinutes } from './duration';
import { payFor } from './money';

export function multiplierOf(shift) {
  if (shift.isHoliday) return shift.holidayMultSnap;
  if (fallsOnSunday(shift.date)) return shift.sundayMultSnap;
  return 1;
}

export function calculateShift(shift) {
  const workedMinutes = roundToInterval(unroundedMinutes(shift), shift.intervalSnap);
  const regularMinutes = Math.min(workedMinutes, shift.standardMinutesSnap);
  const overtimeMinutes = workedMinutes - regularMinutes;
  const pay = payFor(
    [
      { minutes: regularMinutes, rate: shift.baseRateSnap },
      { minutes: overtimeMinutes, rate: shift.overtimeRateSnap },
    ],
    multiplierOf(shift),
  );
  return { crossesMidnight: endsNextDay(shift), workedMinutes, overtimeMinutes, pay };
}

export function haveSameFigures(one, other) {
  return (
    one.workedMinutes === other.workedMinutes &&
    one.overtimeMinutes === other.overtimeMinutes &&
    one.pay === other.pay
  );
}
