import { buildNightShift, buildShift, TUESDAY } from '../../test/builders';
import { findOverlap, newestFirst } from './timeline';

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
