import { Big } from 'big.js';
import { MINUTES_PER_HOUR } from './duration';

const CENTS_PER_UNIT = 100;

// Floating point would be a cent off on about one shift in forty. Dividing last keeps every
// earlier step exact.
export function payFor(stretches, multiplier) {
  let rateMinutes = new Big(0);
  for (const { minutes, rate } of stretches) {
    rateMinutes = rateMinutes.plus(new Big(rate).times(minutes));
  }
  return rateMinutes.times(multiplier).div(MINUTES_PER_HOUR).round(2, Big.roundHalfUp).toNumber();
}

export function rateAbove(rate, baseRate) {
  return Math.max(0, new Big(rate).minus(baseRate).toNumber());
}

export function sumMoney(amounts) {
  let cents = 0;
  for (const amount of amounts) {
    cents += Math.round(amount * CENTS_PER_UNIT);
  }
  return cents / CENTS_PER_UNIT;
}

export function subtractMoney(amount, deduction) {
  return sumMoney([amount, -deduction]);
}
