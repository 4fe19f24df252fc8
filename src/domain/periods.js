// A period, like a range, is { from, to } and includes both ends.
import {
  DAYS_PER_WEEK,
  daysBetween,
  firstOfWeek,
  lastOfMonth,
  plusDays,
  plusMonths,
  withDayOfMonth,
} from './dates';

export const CALENDAR_KINDS = ['weekly', 'biweekly', 'monthly'];
export const PAY_PERIOD_KINDS = ['semimonthly', 'payMonth'];
export const PERIOD_KINDS = [...CALENDAR_KINDS, ...PAY_PERIOD_KINDS];

const DAYS_PER_FORTNIGHT = 2 * DAYS_PER_WEEK;
const DAYS_IN_FIRST_HALF = 15;

function daysFrom(from, length) {
  return { from, to: plusDays(from, length - 1) };
}

export function weekOf(date, { weekStart }) {
  return daysFrom(firstOfWeek(date, weekStart), DAYS_PER_WEEK);
}

function fortnightOf(date, { biweeklyAnchor }) {
  const blocks = Math.floor(daysBetween(biweeklyAnchor, date) / DAYS_PER_FORTNIGHT);
  return daysFrom(plusDays(biweeklyAnchor, blocks * DAYS_PER_FORTNIGHT), DAYS_PER_FORTNIGHT);
}

export function monthOf(date) {
  return { from: withDayOfMonth(date, 1), to: lastOfMonth(date) };
}

function halfMonthOf(date) {
  const firstHalf = daysFrom(withDayOfMonth(date, 1), DAYS_IN_FIRST_HALF);
  if (date <= firstHalf.to) return firstHalf;
  return { from: plusDays(firstHalf.to, 1), to: lastOfMonth(date) };
}

function payMonthOf(date, { payMonthStartDay }) {
  const startThisMonth = withDayOfMonth(date, payMonthStartDay);
  const from = date < startThisMonth ? plusMonths(startThisMonth, -1) : startThisMonth;
  return { from, to: plusDays(plusMonths(from, 1), -1) };
}

const PERIOD_FINDERS = {
  weekly: weekOf,
  biweekly: fortnightOf,
  monthly: monthOf,
  semimonthly: halfMonthOf,
  payMonth: payMonthOf,
};

export function periodOf(date, kind, settings) {
  return PERIOD_FINDERS[kind](date, settings);
}

// Oldest first, ending with the period that holds the date.
export function periodsUpTo(date, count, kind, settings) {
  const periods = [periodOf(date, kind, settings)];
  while (periods.length < count) {
    periods.unshift(periodOf(plusDays(periods[0].from, -1), kind, settings));
  }
  return periods;
}

// Takes shifts newest first, and gives the periods that hold any in the same order.
export function groupByPeriod(shifts, kind, settings, maxGroups = Infinity) {
  const groups = [];
  let group = null;
  for (const shift of shifts) {
    if (!group || shift.date < group.period.from) {
      if (groups.length === maxGroups) break;
      group = { period: periodOf(shift.date, kind, settings), shifts: [] };
      groups.push(group);
    }
    group.shifts.push(shift);
  }
  return groups;
}
