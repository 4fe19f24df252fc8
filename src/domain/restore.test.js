import { buildNightShift, buildShift, DAY, NIGHT, TUESDAY, WEDNESDAY } from '../../test/builders';
import { restoreSetup } from './restore';

const restore = (shifts) => restoreSetup(shifts, [DAY, NIGHT]);

test('the general rates come from the newest shift', () => {
  const rates = { overtimeRateSnap: 20, sundayMultSnap: 1.5, holidayMultSnap: 2, intervalSnap: 30 };

  expect(restore([buildShift(), buildShift({ date: TUESDAY, ...rates })]).settings).toEqual({
    overtimeRate: 20,
    sundayMultiplier: 1.5,
    holidayMultiplier: 2,
    intervalMinutes: 30,
  });
});

test('with no Day shift, Day takes the newest shift’s rate', () => {
  expect(restore([buildNightShift()]).shiftTypes[0]).toMatchObject({ name: 'Day', baseRate: 12 });
});

test('a first type named in two languages is one type, at its newest rate', () => {
  const shifts = [
    buildShift(),
    buildShift({ date: TUESDAY, shiftTypeName: 'Día', baseRateSnap: 20 }),
  ];

  expect(restore(shifts).shiftTypes).toMatchObject([
    { name: 'Day', baseRate: 20 },
    { name: 'Night' },
  ]);
});

test('an overtime rate paid on nights both before and after a day is Night’s own', () => {
  const shifts = [
    buildNightShift({ overtimeRateSnap: 21 }),
    buildShift({ date: TUESDAY }),
    buildNightShift({ date: WEDNESDAY, overtimeRateSnap: 21 }),
  ];

  expect(restore(shifts)).toMatchObject({
    settings: { overtimeRate: 15 },
    shiftTypes: [{ overtimeRate: null }, { overtimeRate: 21 }],
  });
});

test('an overtime rate from before a raise is no type’s own', () => {
  expect(
    restore([buildShift(), buildNightShift({ date: TUESDAY, overtimeRateSnap: 16 })]),
  ).toMatchObject({
    settings: { overtimeRate: 16 },
    shiftTypes: [{ overtimeRate: null }, { overtimeRate: null }],
  });
});
