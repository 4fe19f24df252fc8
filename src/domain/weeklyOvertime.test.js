import * as fc from 'fast-check';
import { shiftWithin } from '../../test/arbitraries';
import {
  buildDaysOf,
  buildSettings,
  MONDAY,
  SUNDAY,
  THURSDAY,
  WEDNESDAY,
} from '../../test/builders';
import { payslipFor } from './payslip';
import { newestFirst } from './timeline';
import { totalsOf } from './totals';
import { weeklyOvertimeIn } from './weeklyOvertime';

const WEEK = { from: MONDAY, to: SUNDAY };
const FORTY_HOURS = buildSettings({ weeklyLimitMinutes: 2400 });
const WEEKLY_ONLY = { baseRateSnap: 12, overtimeRateSnap: 18, standardMinutesSnap: 1440 };

const overtimeIn = (range, shifts) => weeklyOvertimeIn(range, newestFirst(shifts), FORTY_HOURS);

test.each([[[12, 12, 12, 10]], [[8, 8, 8, 8, 8, 6]]])(
  '29 CFR 778.110(a): days of %j hours pay 588.00',
  (hours) => {
    const shifts = newestFirst(buildDaysOf(hours, WEEKLY_ONLY));

    expect(payslipFor(WEEK, shifts, FORTY_HOURS)).toMatchObject({
      shiftsPay: 552,
      weeklyOvertime: { pay: 36 },
      total: 588,
    });
  },
);

test('six 9 h days have 6 h of overtime by shift and 8 h by week', () => {
  const shifts = buildDaysOf([9, 9, 9, 9, 9, 9]);

  expect(totalsOf(shifts).overtimeMinutes).toBe(360);
  expect(overtimeIn(WEEK, shifts).minutes).toBe(480);
});

test('29 CFR 778.104: weeks of 30 h and 50 h are not averaged', () => {
  const shifts = buildDaysOf([10, 10, 10, 0, 0, 0, 0, 10, 10, 10, 10, 10], WEEKLY_ONLY);

  expect(overtimeIn({ from: MONDAY, to: '2027-01-24' }, shifts).minutes).toBe(600);
});

test('in a week that straddles two periods, it goes to the period of the shift past the limit', () => {
  const shifts = buildDaysOf([12, 12, 12, 10], WEEKLY_ONLY);

  expect(overtimeIn({ from: MONDAY, to: WEDNESDAY }, shifts)).toBeNull();
  expect(overtimeIn({ from: THURSDAY, to: SUNDAY }, shifts).pay).toBe(36);
});

test('it takes the multiplier of the shift past the limit', () => {
  const shifts = buildDaysOf([12, 12, 12, 0, 0, 0, 10], { ...WEEKLY_ONLY, sundayMultSnap: 2 });

  expect(overtimeIn(WEEK, shifts).pay).toBe(72);
});

test('an overtime rate below the base rate takes nothing away', () => {
  const shifts = buildDaysOf([12, 12, 12, 10], { ...WEEKLY_ONLY, overtimeRateSnap: 5 });

  expect(overtimeIn(WEEK, shifts).pay).toBe(0);
});

test('there is none until a limit is set', () => {
  const shifts = newestFirst(buildDaysOf([12, 12, 12, 10], WEEKLY_ONLY));

  expect(weeklyOvertimeIn(WEEK, shifts, buildSettings())).toBeNull();
});

test('a week’s pay does not depend on the order of entry, even of shifts that start together', () => {
  const startingTogether = shiftWithin(7).map((shift) => ({ ...shift, startTime: '08:00' }));
  const payOf = (shifts) => payslipFor(WEEK, newestFirst(shifts), FORTY_HOURS).total;

  fc.assert(
    fc.property(fc.array(startingTogether, { minLength: 8 }), (shifts) => {
      expect(payOf([...shifts].reverse())).toBe(payOf(shifts));
    }),
  );
});
