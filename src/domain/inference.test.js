import { buildShift, TUESDAY } from '../../test/builders';
import { inferShiftTypes } from './inference';

const standardOf = (shifts) => inferShiftTypes(shifts)[0].standardMinutes;

test('a type’s rate and rest come from its newest shift', () => {
  const shifts = [buildShift(), buildShift({ date: TUESDAY, baseRateSnap: 11, restMinutes: 30 })];

  expect(inferShiftTypes(shifts)).toMatchObject([{ baseRate: 11, defaultRestMinutes: 30 }]);
});

test('standard hours come from the newest shift with overtime', () => {
  const shifts = [
    buildShift({ standardMinutesSnap: 420 }),
    buildShift({ date: TUESDAY, endTime: '12:00' }),
  ];

  expect(standardOf(shifts)).toBe(420);
});

test('a newer, longer shift without overtime proves that standard hours rose', () => {
  const longDay = buildShift({ date: TUESDAY, endTime: '20:00', standardMinutesSnap: 720 });

  expect(standardOf([buildShift({ endTime: '17:00' }), longDay])).toBe(720);
});

test('with no overtime, standard hours are the longest shift', () => {
  expect(standardOf([buildShift({ endTime: '20:00', standardMinutesSnap: 1440 })])).toBe(720);
});

test('with no overtime, standard hours are at least 8', () => {
  expect(standardOf([buildShift({ endTime: '12:00' })])).toBe(480);
});
