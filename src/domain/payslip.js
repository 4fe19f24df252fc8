import { regularMinutesOf } from './duration';
import { groupBy, sumBy } from './lists';
import { payFor, subtractMoney, sumMoney } from './money';
import { multiplierOf } from './pay';
import { shiftsInRange } from './timeline';
import { groupByType, totalPayOf } from './totals';
import { weeklyOvertimeIn } from './weeklyOvertime';

function stretchesOf(shift) {
  const multiplier = multiplierOf(shift);
  return [
    { isOvertime: false, rate: shift.baseRateSnap, multiplier, minutes: regularMinutesOf(shift) },
    { isOvertime: true, rate: shift.overtimeRateSnap, multiplier, minutes: shift.overtimeMinutes },
  ].filter((stretch) => stretch.minutes > 0);
}

function compareLines(one, other) {
  return (
    Number(one.isOvertime) - Number(other.isOvertime) ||
    one.multiplier - other.multiplier ||
    one.rate - other.rate
  );
}

function linesOfType({ shiftTypeId, shiftTypeName, shifts }) {
  const keyOf = ({ isOvertime, rate, multiplier }) =>
    `${shiftTypeId} ${isOvertime} ${rate} ${multiplier}`;

  return groupBy(shifts.flatMap(stretchesOf), keyOf)
    .map((alike) => {
      const line = { ...alike[0], minutes: sumBy(alike, (stretch) => stretch.minutes) };
      const pay = payFor([line], line.multiplier);
      return { ...line, key: keyOf(line), shiftTypeName, pay };
    })
    .sort(compareLines);
}

export function totalBeforeTax(shiftsPay, weeklyOvertime) {
  return sumMoney([shiftsPay, weeklyOvertime?.pay ?? 0]);
}

// A range's pay, set out as a payslip does. Each shift was rounded to the cent by itself, and an
// imported one may not follow the formula, so `remainder` is what the lines leave of their pay.
export function payslipFor(range, allShifts, settings) {
  const shifts = shiftsInRange(allShifts, range);
  const lines = groupByType(shifts).flatMap(linesOfType);
  const shiftsPay = totalPayOf(shifts);
  const weeklyOvertime = weeklyOvertimeIn(range, allShifts, settings);

  return {
    lines,
    remainder: subtractMoney(shiftsPay, totalPayOf(lines)),
    shiftsPay,
    weeklyOvertime,
    total: totalBeforeTax(shiftsPay, weeklyOvertime),
  };
}

export function compareWithGross(payslip, grossPay) {
  const difference = subtractMoney(grossPay, payslip.total);
  if (difference === 0) return { verdict: 'matches', amount: 0 };
  return { verdict: difference < 0 ? 'short' : 'over', amount: Math.abs(difference) };
}
