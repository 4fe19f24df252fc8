import { buildShift, SUNDAY } from '../../test/builders';
import { totalsByType, totalsOf } from './totals';

test('pay adds up without floating-point drift', () => {
  expect(totalsOf([buildShift({ pay: 0.1 }), buildShift({ pay: 0.2 })]).pay).toBe(0.3);
});

test('a holiday on a Sunday counts once in the Sunday/holiday hours', () => {
  expect(totalsOf([buildShift({ date: SUNDAY, isHoliday: true })]).sundayOrHolidayMinutes).toBe(
    480,
  );
});

test('a renamed type stays one group, under its newest name', () => {
  const shifts = [buildShift({ shiftTypeName: 'Early' }), buildShift({ shiftTypeName: 'Day' })];

  expect(totalsByType(shifts)).toMatchObject([{ shiftTypeName: 'Early', pay: 160 }]);
});
