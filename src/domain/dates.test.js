/** @jest-environment ./test/timeZoneEnvironment.js */
import { buildNightShift } from '../../test/builders';
import { daysBetween, fallsOnSunday, isRealDate, localDate, plusDays } from './dates';
import { compareMonths } from './monthComparison';
import { periodOf } from './periods';

const NIGHTS_THAT_CLOCKS_CHANGE = ['2026-03-07', '2026-04-04', '2026-10-03', '2026-10-31'];

test.each([
  ['Australia/Sydney', '2026-01-25T21:00:00Z'],
  ['America/Bogota', '2026-01-27T04:00:00Z'],
  ['America/New_York', '2026-01-27T04:00:00Z'],
])('in %s, %s is still or already 26 January', (zone, instant) => {
  global.setTimeZone(zone);

  expect(localDate(new Date(instant))).toBe('2026-01-26');
});

test.each(['2026-02-30', '2027-02-29', '2026-13-01', '26-01-01'])('%s is not a date', (text) => {
  expect(isRealDate(text)).toBe(false);
});

describe.each(['Australia/Sydney', 'America/Bogota', 'America/New_York'])('in %s', (zone) => {
  beforeEach(() => global.setTimeZone(zone));

  test.each(NIGHTS_THAT_CLOCKS_CHANGE)('22:00–06:00 on %s is 8 h', (date) => {
    expect(buildNightShift({ date }).workedMinutes).toBe(480);
  });

  test.each(NIGHTS_THAT_CLOCKS_CHANGE)('days are whole across the night of %s', (date) => {
    expect(daysBetween(date, plusDays(date, 2))).toBe(2);
  });

  test('Sunday is found by the date alone', () => {
    expect(['2027-01-16', '2027-01-17', '2027-01-18'].map(fallsOnSunday)).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('a Monday week runs across the new year', () => {
    expect(periodOf('2025-01-05', 'weekly', { weekStart: 1 })).toEqual({
      from: '2024-12-30',
      to: '2025-01-05',
    });
  });

  test('a Sunday week starts on its Sunday', () => {
    expect(periodOf('2025-01-05', 'weekly', { weekStart: 7 })).toEqual({
      from: '2025-01-05',
      to: '2025-01-11',
    });
  });

  test('bi-weekly blocks keep step across a clock change', () => {
    expect(periodOf('2026-04-13', 'biweekly', { biweeklyAnchor: '2026-01-05' })).toEqual({
      from: '2026-04-13',
      to: '2026-04-26',
    });
  });

  test('bi-weekly blocks run backwards from the anchor', () => {
    expect(periodOf('2026-01-04', 'biweekly', { biweeklyAnchor: '2026-01-05' })).toEqual({
      from: '2025-12-22',
      to: '2026-01-04',
    });
  });

  test('a leap February has 29 days', () => {
    expect(periodOf('2028-02-01', 'monthly')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  });

  test('29 March compares with February', () => {
    expect(compareMonths([], '2027-03-29').months.previous.from).toBe('2027-02-01');
  });

  test('a night that starts on 30 April counts whole in April', () => {
    const { workedMinutes } = compareMonths(
      [buildNightShift({ date: '2026-04-30' })],
      '2026-05-01',
    );

    expect(workedMinutes).toMatchObject({ previous: 480, current: 0 });
  });
});
