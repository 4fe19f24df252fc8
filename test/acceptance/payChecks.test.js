import { screen } from '@testing-library/react-native';
import { buildShift, buildShiftsOn, MONDAY, SUNDAY, TUESDAY } from '../builders';
import { launch, launchFreshInstall } from '../launch';
import {
  finishSetup,
  labelled,
  logShift,
  openNewestShift,
  openSetting,
  openTab,
  pick,
  shiftRows,
  startShift,
  swipe,
  tap,
  toggle,
  type,
} from '../user';

test('check 1: finishing setup leads to a Home of zeros', async () => {
  await launchFreshInstall();

  await finishSetup({ dayRate: '10', overtimeRate: '15' });

  expect(labelled('Shifts: 0')).toBeOnTheScreen();
  expect(labelled('Hours: 0 h')).toBeOnTheScreen();
  expect(labelled('This week, Jan 11 – Jan 17, 2027: $0.00')).toBeOnTheScreen();
});

test('check 2: 08:00–18:00 with an hour of rest is 9 h, 1 h overtime and 95.00', async () => {
  await launch();

  await logShift({ date: MONDAY, start: '08:00', end: '18:00', rest: '60' });
  await openTab('History');

  expect(shiftRows()[0]).toHaveAccessibleName(
    'Day shift on Monday, January 11, 2027, from 08:00 to 18:00, 9 h with 1 h overtime, $95.00',
  );
});

describe('check 3: a night from 22:00 to 06:00', () => {
  const night = { shiftType: 'Night', date: MONDAY, start: '22:00', end: '06:00' };

  test('says that it ends next day', async () => {
    await launch();

    await startShift(night);

    expect(screen.getByText('Ends next day')).toBeOnTheScreen();
  });

  test('is listed under its start date as 8 h and 96.00', async () => {
    await launch();

    await logShift(night);
    await openTab('History');

    expect(shiftRows()[0]).toHaveAccessibleName(
      'Night shift on Monday, January 11, 2027, from 22:00 to 06:00, 8 h with 0 h overtime, $96.00',
    );
  });
});

describe('check 4: four hours on a Sunday', () => {
  beforeEach(async () => {
    await launch({ settings: { sundayMultiplier: 1.5, holidayMultiplier: 2 } });
    await logShift({ date: SUNDAY, start: '09:00', end: '13:00' });
  });

  test('pay 60.00 at ×1.5', () => {
    expect(labelled(/^This week.*: \$60\.00$/)).toBeOnTheScreen();
  });

  test('pay 80.00 once marked as a holiday at ×2', async () => {
    await openNewestShift();
    await toggle('Holiday');
    await tap('Save');

    expect(shiftRows()[0]).toHaveTextContent(/Holiday\$80\.00/);
  });
});

test.each([
  ['12:10', '4 h'],
  ['12:15', '4.5 h'],
])('check 5: at a 30-minute interval, 08:00–%s shows %s', async (end, worked) => {
  await launch({ settings: { intervalMinutes: 30 } });

  await startShift({ start: '08:00', end });

  expect(labelled(`Worked: ${worked}`)).toBeOnTheScreen();
});

test('check 6: a new Day rate applies to new shifts only', async () => {
  await launch();
  await logShift({ date: MONDAY, start: '08:00', end: '16:00' });

  await openSetting(/^Day:/);
  await type('Hourly rate', '20');
  await tap('Save');
  await openTab('Home');
  await logShift({ date: TUESDAY, start: '08:00', end: '16:00' });
  await openTab('History');

  const [newShift, oldShift] = shiftRows();
  expect(newShift).toHaveTextContent(/\$160\.00/);
  expect(oldShift).toHaveTextContent(/\$80\.00/);
});

test('check 7: Home compares this month with the last', async () => {
  await launch({
    shifts: [
      buildShift({ date: '2026-12-15', endTime: '17:00' }),
      buildShift({ endTime: '18:00' }),
    ],
  });

  expect(labelled('Hours: January 10 h, December 9 h, change +1 h (+11.1%)')).toBeOnTheScreen();
  expect(labelled('Overtime: January 2 h, December 1 h, change +1 h (+100%)')).toBeOnTheScreen();
  expect(
    labelled('Pay: January $110.00, December $95.00, change +$15.00 (+15.8%)'),
  ).toBeOnTheScreen();
});

describe('check 8: three months of History filtered to one', () => {
  beforeEach(async () => {
    await launch({
      shifts: buildShiftsOn(['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01']),
    });
    await openTab('History');
    await pick('From', '2026-12-01');
    await pick('To', '2026-12-31');
  });

  test('shows only that month’s shifts', () => {
    expect(shiftRows()).toHaveLength(2);
    expect(labelled('December 2026: 16 h, $160.00')).toBeOnTheScreen();
  });

  test('loses a swiped and confirmed shift from its list and totals', async () => {
    await swipe(shiftRows()[0]);
    await tap('Delete');

    expect(shiftRows()).toHaveLength(1);
    expect(labelled('December 2026: 8 h, $80.00')).toBeOnTheScreen();
  });
});
