import * as fc from 'fast-check';
import { shiftWithin } from '../../test/arbitraries';
import {
  buildNightShift,
  buildSettings,
  buildShift,
  buildShifts,
  MONDAY,
  SUNDAY,
} from '../../test/builders';
import { payslipFor } from './payslip';
import { newestFirst } from './timeline';

const payslipOf = (shifts) =>
  payslipFor({ from: MONDAY, to: SUNDAY }, newestFirst(shifts), buildSettings());
const anyWeek = fc.array(shiftWithin(7));

test('shifts of one type, rate and multiplier share a line', () => {
  expect(payslipOf(buildShifts(2)).lines).toMatchObject([{ minutes: 960, rate: 10, pay: 160 }]);
});

test.each([
  ['type', buildNightShift({ baseRateSnap: 10 })],
  ['rate', buildShift({ baseRateSnap: 11 })],
  ['multiplier', buildShift({ date: SUNDAY, sundayMultSnap: 2 })],
])('another %s has a line of its own', (_difference, other) => {
  expect(payslipOf([buildShift(), other]).lines).toHaveLength(2);
});

test('overtime follows its type’s regular hours', () => {
  expect(payslipOf([buildShift({ endTime: '18:00' })]).lines).toMatchObject([
    { isOvertime: false, pay: 80 },
    { isOvertime: true, pay: 30 },
  ]);
});

test('imported pay that the formula does not give goes into the remainder', () => {
  expect(payslipOf([buildShift({ pay: 75 })])).toMatchObject({ remainder: -5, total: 75 });
});

test('rounding leaves at most half a cent for each shift and each line', () => {
  fc.assert(
    fc.property(anyWeek, (shifts) => {
      const { lines, remainder } = payslipOf(shifts);

      expect(Math.abs(remainder)).toBeLessThanOrEqual((shifts.length + lines.length) * 0.005);
    }),
  );
});
