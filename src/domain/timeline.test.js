import { buildNightShift, buildShift, TUESDAY } from '../../test/builders';
import { findOverlap, newestFirst, withShift } from './timeline';

test('a night overlaps an early start on the next day', () => {
  const early = buildShift({ date: TUESDAY, startTime: '05:59' });

  expect(findOverlap(buildNightShift(), [early])).toBe(early);
});

test('ends that touch do not overlap', () => {
  const early = buildShift({ date: TUESDAY, startTime: '06:00' });

  expect(findOverlap(early, [buildNightShift()])).toBeUndefined();
});

test('a shift being edited does not overlap its saved self', () => {
  const shift = buildShift();

  expect(findOverlap({ ...shift, endTime: '17:00' }, [shift])).toBeUndefined();
});

test('shifts on one day are ordered by their start', () => {
  const day = buildShift();
  const night = buildNightShift();

  expect(newestFirst([day, night])).toEqual([night, day]);
});

test.each([
  ['2027-01-30', 0],
  ['2027-01-15', 1],
  ['2027-01-01', 2],
])('a shift on %s takes place %d among those of the 20th and the 10th', (date, place) => {
  const shifts = [buildShift({ date: '2027-01-20' }), buildShift({ date: '2027-01-10' })];
  const shift = buildShift({ date });

  expect(withShift(shifts, shift).indexOf(shift)).toBe(place);
});
