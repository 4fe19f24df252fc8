import { regularMinutesOf } from './duration';
import { sumBy } from './lists';
import { payFor, rateAbove } from './money';
import { multiplierOf } from './pay';
import { groupByPeriod, weekOf } from './periods';
import { compareStarts, shiftsInRange } from './timeline';
import { totalPayOf } from './totals';

function premiumFor(shift, minutes) {
  const rate = rateAbove(shift.overtimeRateSnap, shift.baseRateSnap);
  return payFor([{ minutes, rate }], multiplierOf(shift));
}

// Shifts that start together go by their own figures, so that the order of entry never matters.
function compareForCounting(one, other) {
  return (
    compareStarts(one, other) ||
    regularMinutesOf(one) - regularMinutesOf(other) ||
    one.baseRateSnap - other.baseRateSnap ||
    one.overtimeRateSnap - other.overtimeRateSnap ||
    multiplierOf(one) - multiplierOf(other)
  );
}

function sharesOfWeek(shifts, limitMinutes) {
  const shares = [];
  let minutesLeft = limitMinutes;
  for (const shift of [...shifts].sort(compareForCounting)) {
    const withinLimit = Math.min(regularMinutesOf(shift), minutesLeft);
    const minutes = regularMinutesOf(shift) - withinLimit;
    minutesLeft -= withinLimit;
    if (minutes > 0) shares.push({ date: shift.date, minutes, pay: premiumFor(shift, minutes) });
  }
  return shares;
}

// What the range's shifts earn on top of their own pay for passing the weekly limit, or null if
// none does. It takes every shift, since the range's first week may begin before the range.
export function weeklyOvertimeIn(range, allShifts, settings) {
  const limitMinutes = settings.weeklyLimitMinutes;
  if (!limitMinutes) return null;

  const counted = shiftsInRange(allShifts, {
    from: weekOf(range.from, settings).from,
    to: range.to,
  });
  const shares = groupByPeriod(counted, 'weekly', settings)
    .flatMap((week) => sharesOfWeek(week.shifts, limitMinutes))
    .filter((share) => share.date >= range.from);
  if (shares.length === 0) return null;

  return {
    limitMinutes,
    minutes: sumBy(shares, (share) => share.minutes),
    pay: totalPayOf(shares),
  };
}
