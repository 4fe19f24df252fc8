import { buildSettings, buildShift, DAY, SUNDAY, TUESDAY } from '../../test/builders';
import { hasCurrentRates, priceAtSavedRates } from './snapshots';

test('an edit uses the standard hours that the shift was saved with', () => {
  const saved = buildShift({ endTime: '18:00', restMinutes: 60 });

  expect(priceAtSavedRates({ restMinutes: 45 }, saved)).toMatchObject({
    workedMinutes: 555,
    overtimeMinutes: 75,
    pay: 98.75,
  });
});

test('editing the note twice does not apply a multiplier again', () => {
  const saved = buildShift({ date: SUNDAY, endTime: '09:00', sundayMultSnap: 2 });

  const once = priceAtSavedRates({ notes: 'one' }, saved);
  const twice = priceAtSavedRates({ notes: 'two' }, once);

  expect([once.pay, twice.pay]).toEqual([20, 20]);
});

test('pay that was imported as written survives an edit outside the formula', () => {
  expect(priceAtSavedRates({ date: TUESDAY, notes: 'Moved' }, buildShift({ pay: 77 })).pay).toBe(
    77,
  );
});

test('pay that was imported as written is worked out again when the hours change', () => {
  expect(priceAtSavedRates({ endTime: '12:00' }, buildShift({ pay: 77 })).pay).toBe(40);
});

test('a change of standard hours alone makes a shift’s rates old', () => {
  expect(hasCurrentRates(buildShift(), { ...DAY, standardMinutes: 420 }, buildSettings())).toBe(
    false,
  );
});
