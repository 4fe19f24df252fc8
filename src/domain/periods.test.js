import * as fc from 'fast-check';
import { dateWithin } from '../../test/arbitraries';
import { buildShift, MONDAY, TUESDAY } from '../../test/builders';
import { plusDays } from './dates';
import { groupByPeriod, PERIOD_KINDS, periodOf } from './periods';
import { datesIn } from './ranges';

test.each([
  ['2027-02-15', { from: '2027-02-01', to: '2027-02-15' }],
  ['2028-02-16', { from: '2028-02-16', to: '2028-02-29' }],
])('twice a month, %s is in %j', (date, period) => {
  expect(periodOf(date, 'semimonthly')).toEqual(period);
});

test.each([
  ['2027-01-20', { from: '2026-12-21', to: '2027-01-20' }],
  ['2027-01-21', { from: '2027-01-21', to: '2027-02-20' }],
])('in months from the 21st, %s is in %j', (date, period) => {
  expect(periodOf(date, 'payMonth', { payMonthStartDay: 21 })).toEqual(period);
});

test.each(PERIOD_KINDS)('%s periods cover every date exactly once', (kind) => {
  const anySettings = fc.record({
    weekStart: fc.constantFrom(1, 7),
    biweeklyAnchor: dateWithin(1500),
    payMonthStartDay: fc.integer({ min: 2, max: 28 }),
  });

  fc.assert(
    fc.property(dateWithin(1500), anySettings, (date, settings) => {
      const period = periodOf(date, kind, settings);

      expect(datesIn(period)).toContain(date);
      for (const day of datesIn(period)) expect(periodOf(day, kind, settings)).toEqual(period);
      expect(periodOf(plusDays(period.to, 1), kind, settings).from).toBe(plusDays(period.to, 1));
    }),
  );
});

test('a limit on groups keeps the newest period whole and leaves out the older', () => {
  const january = [buildShift({ date: TUESDAY }), buildShift({ date: MONDAY })];
  const december = [buildShift({ date: '2026-12-31' })];

  const groups = groupByPeriod([...january, ...december], 'monthly', {}, 1);

  expect(groups.map((group) => group.shifts)).toEqual([january]);
});
