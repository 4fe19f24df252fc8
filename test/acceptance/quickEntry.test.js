import { screen } from '@testing-library/react-native';
import { buildNightShift, buildShift, THURSDAY, TUESDAY, WEDNESDAY } from '../builders';
import { launch } from '../launch';
import { newestStoredShift } from '../storage';
import { button, choose, labelled, shiftRows, startShift, tap } from '../user';

describe('a usual shift', () => {
  test('is logged in two taps, rest included', async () => {
    const { storage } = await launch({ shifts: [buildShift({ restMinutes: 30 })] });

    await tap('Day 08:00–16:00');
    await tap('Save');

    expect(await newestStoredShift(storage)).toMatchObject({ date: THURSDAY, workedMinutes: 450 });
  });

  test('that ran overnight is dated yesterday at 07:00', async () => {
    const { storage } = await launch({ now: `${THURSDAY}T07:00`, shifts: [buildNightShift()] });

    await tap('Night 22:00–06:00');
    await tap('Save');

    expect((await newestStoredShift(storage)).date).toBe(WEDNESDAY);
  });

  test('takes current rates', async () => {
    await launch({ shifts: [buildShift({ baseRateSnap: 7 })] });

    await tap('Day 08:00–16:00');

    expect(labelled('Pay: $80.00')).toBeOnTheScreen();
  });

  test('copies neither notes nor the holiday flag', async () => {
    const { storage } = await launch({ shifts: [buildShift({ notes: 'Once', isHoliday: true })] });

    await tap('Day 08:00–16:00');
    await tap('Save');

    expect(await newestStoredShift(storage)).toMatchObject({ notes: '', isHoliday: false });
  });
});

describe('a new shift', () => {
  beforeEach(() => launch({ shifts: [buildShift(), buildNightShift({ date: TUESDAY })] }));

  test('opens on today', async () => {
    await tap('Add shift');

    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  });

  test('opens with the last shift’s type and times', async () => {
    await tap('Add shift');

    expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
    expect(button('Start time: 22:00')).toBeOnTheScreen();
  });

  test('says when it would be tonight’s and not last night’s', async () => {
    await tap('Add shift');

    expect(screen.getByText(/^This shift has not started yet/)).toBeOnTheScreen();
  });

  test('takes the last times of the type chosen', async () => {
    await startShift({ shiftType: 'Day' });

    expect(button('Start time: 08:00')).toBeOnTheScreen();
  });

  test('keeps times that the user set when the type changes', async () => {
    await startShift({ start: '21:00' });

    await choose('Day');

    expect(button('Start time: 21:00')).toBeOnTheScreen();
  });

  test('moves to yesterday in one tap', async () => {
    await tap('Add shift');

    await choose('Yesterday');

    expect(button('Date: Wed, Jan 13, 2027')).toBeOnTheScreen();
  });
});

describe('this week', () => {
  test('marks today', async () => {
    await launch();

    expect(button('Today, Thursday, January 14, 2027: no shift')).toBeOnTheScreen();
  });

  test('logs a forgotten shift in two taps', async () => {
    const { storage } = await launch({ shifts: [buildShift()] });

    await tap('Tuesday, January 12, 2027: no shift');
    await tap('Save');

    expect(await newestStoredShift(storage)).toMatchObject({ date: TUESDAY, endTime: '16:00' });
  });

  test('opens a worked day’s shift', async () => {
    await launch({ shifts: [buildShift({ notes: 'Ward 4' })] });

    await tap('Monday, January 11, 2027: Day, 8 h');

    expect(labelled('Notes')).toHaveDisplayValue('Ward 4');
  });

  test('opens History on a day with several shifts', async () => {
    await launch({ shifts: [buildShift(), buildNightShift(), buildShift({ date: TUESDAY })] });

    await tap('Monday, January 11, 2027: Night, Day, 16 h');

    expect(shiftRows()).toHaveLength(2);
  });
});
