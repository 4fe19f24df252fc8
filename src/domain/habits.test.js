import {
  buildNightShift,
  buildShift,
  buildShifts,
  DAY,
  NIGHT,
  THURSDAY,
  WEDNESDAY,
} from '../../test/builders';
import { latestHabit, likelyDateOf, usualHabits } from './habits';

const ARCHIVED_NIGHT = { ...NIGHT, archived: true };

const usualEndsOf = (shifts) => usualHabits(shifts, [DAY]).map((habit) => habit.endTime);

test('the latest habit is the shift logged last, not the one dated last', () => {
  const shifts = [buildShift({ date: THURSDAY }), buildNightShift({ createdAt: '2027-01-15' })];

  expect(latestHabit(shifts, [DAY, NIGHT])).toMatchObject({ shiftType: NIGHT, endTime: '06:00' });
});

test('an archived type is not the latest habit', () => {
  expect(latestHabit([buildNightShift()], [DAY, ARCHIVED_NIGHT]).shiftType).toBe(DAY);
});

test('the usual shifts are the three commonest, the newer first in a tie', () => {
  const shifts = ['12:00', '13:00', '14:00', '15:00', '15:00'].map((endTime) =>
    buildShift({ endTime }),
  );

  expect(usualEndsOf(shifts)).toEqual(['15:00', '12:00', '13:00']);
});

test('an old rota is no longer usual', () => {
  const shifts = [...buildShifts(40), ...buildShifts(100, { endTime: '12:00' })];

  expect(usualEndsOf(shifts)).toEqual(['16:00']);
});

test('one skipped break does not change a usual shift’s rest', () => {
  const shifts = [buildShift(), ...buildShifts(2, { restMinutes: 30 })];

  expect(usualHabits(shifts, [DAY])).toMatchObject([{ restMinutes: 30 }]);
});

test('an archived type is not usual', () => {
  expect(usualHabits([buildNightShift()], [DAY, ARCHIVED_NIGHT])).toEqual([]);
});

test.each([
  ['22:00', '06:00', '21:59', WEDNESDAY],
  ['22:00', '06:00', '22:00', THURSDAY],
  ['08:00', '16:00', '07:00', THURSDAY],
])('%s–%s logged on Thursday at %s is dated %s', (startTime, endTime, time, date) => {
  expect(likelyDateOf({ startTime, endTime }, { date: THURSDAY, time })).toBe(date);
});
