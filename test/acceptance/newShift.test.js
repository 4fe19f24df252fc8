import { fireEvent, screen } from '@testing-library/react-native';
import { buildNightShift, WEDNESDAY } from '../builders';
import { launch, restart, settle } from '../launch';
import { isWrite } from '../storage';
import { button, labelled, logShift, startShift, tap } from '../user';

test('opens on today', async () => {
  await launch({ now: '2026-01-26T08:00' });

  await tap('Add shift');

  expect(button('Date: Mon, Jan 26, 2026')).toBeOnTheScreen();
});

test('the preview says when rounding changed the time', async () => {
  await launch({ settings: { intervalMinutes: 30 } });

  await startShift({ start: '08:00', end: '12:10' });

  expect(screen.getByText('4 h 10 min rounded to 4 h')).toBeOnTheScreen();
});

test('saving returns to Home with a toast', async () => {
  await launch();

  await logShift({});

  expect(labelled('Shifts: 1')).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Shift saved' })).toBeOnTheScreen();
});

test('Save tapped twice during a slow write makes one shift', async () => {
  const phone = await launch();
  await tap('Add shift');
  const save = button('Save');

  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  await restart(phone);

  expect(labelled('Shifts: 1')).toBeOnTheScreen();
});

test('rest as long as the shift is refused, with the most that fits', async () => {
  await launch();

  await logShift({ start: '08:00', end: '09:00', rest: '60' });

  expect(
    screen.getByText('Rest must be shorter than the shift: 59 min at most.'),
  ).toBeOnTheScreen();
});

test('notes over 500 characters are refused, with their length', async () => {
  await launch();

  await logShift({ notes: 'x'.repeat(501) });

  expect(screen.getByText('Use 500 characters or fewer. This has 501.')).toBeOnTheScreen();
});

describe('equal start and end times', () => {
  beforeEach(async () => {
    await launch();
    await logShift({ start: '08:00', end: '08:00' });
  });

  test('are saved as 24 h once confirmed', async () => {
    await tap('Save 24 h');

    expect(labelled('Hours: 24 h')).toBeOnTheScreen();
  });

  test('leave the editor open when not confirmed', async () => {
    await tap('Cancel');

    expect(button('End time: 08:00')).toBeOnTheScreen();
  });
});

describe('a shift that overlaps last night’s', () => {
  beforeEach(async () => {
    await launch({ shifts: [buildNightShift({ date: WEDNESDAY })] });
    await startShift({ start: '05:00', end: '13:00' });
  });

  test('gets a warning that names the other', () => {
    expect(screen.getByText('Overlaps your Night shift on Jan 13, 22:00–06:00')).toBeOnTheScreen();
  });

  test('can still be saved', async () => {
    await tap('Save');

    expect(labelled('Shifts: 2')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await launch());
    storage.failWhen(isWrite);
    await logShift({ notes: 'Ward 4' });
  });

  test('shows the error toast and keeps the form', () => {
    expect(screen.getByRole('alert', { name: /Could not save/ })).toBeOnTheScreen();
    expect(labelled('Notes')).toHaveDisplayValue('Ward 4');
  });

  test('adds nothing to Home', async () => {
    await tap('Back');
    await tap('Discard');

    expect(labelled('Shifts: 0')).toBeOnTheScreen();
  });

  test('can be tried again', async () => {
    storage.stopFailing();

    await tap('Save');

    expect(labelled('Shifts: 1')).toBeOnTheScreen();
  });
});

test('leaving a changed form asks first', async () => {
  await launch();
  await startShift({ notes: 'Ward 4' });

  await tap('Back');
  await tap('Keep editing');

  expect(labelled('Notes')).toHaveDisplayValue('Ward 4');
});

test('leaving an untouched form does not ask', async () => {
  await launch();
  await tap('Add shift');

  await tap('Back');

  expect(labelled('Shifts: 0')).toBeOnTheScreen();
});
