import { plusMonths } from './dates';
import { subtractMoney } from './money';
import { monthOf } from './periods';
import { shiftsInRange } from './timeline';
import { totalsOf } from './totals';

function comparison(current, previous, change) {
  return { current, previous, change, percent: previous === 0 ? null : (change / previous) * 100 };
}

const compareMinutes = (current, previous) => comparison(current, previous, current - previous);
const compareMoney = (current, previous) =>
  comparison(current, previous, subtractMoney(current, previous));

export function compareMonths(shifts, today) {
  const months = { current: monthOf(today), previous: monthOf(plusMonths(today, -1)) };
  const current = totalsOf(shiftsInRange(shifts, months.current));
  const previous = totalsOf(shiftsInRange(shifts, months.previous));
  return {
    months,
    workedMinutes: compareMinutes(current.workedMinutes, previous.workedMinutes),
    overtimeMinutes: compareMinutes(current.overtimeMinutes, previous.overtimeMinutes),
    pay: compareMoney(current.pay, previous.pay),
  };
}
