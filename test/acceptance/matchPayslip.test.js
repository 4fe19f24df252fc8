import { screen } from '@testing-library/react-native';
import { asBackedUp } from '../backups';
import { buildDaysOf, buildShift, DAY, NIGHT } from '../builders';
import { launch } from '../launch';
import { shownAfterRestart } from '../storage';
import {
  button,
  choose,
  labelled,
  logShift,
  moveToNewPhone,
  openSetting,
  openTab,
  startShift,
  tap,
  type,
} from '../user';

const openOptions = () => openSetting(/^Match my payslip/);

async function turnEveryOptionOn() {
  await openOptions();
  await type('Weekly limit (hours)', '40');
  await choose('Month from a set day');
  await type('Starts on day', '21');
  await choose('By the minute');
  await tap('Save');
  await openTab('Home');
}

test('by the minute, 06:00–11:37 at 17.15 pays 96.33', async () => {
  await launch({ shiftTypes: [{ ...DAY, baseRate: 17.15 }] });
  await turnEveryOptionOn();

  await startShift({ start: '06:00', end: '11:37' });

  expect(labelled('Pay: $96.33')).toBeOnTheScreen();
});

test('a type’s own overtime rate replaces the general one', async () => {
  await launch();
  await openSetting(/^Night:/);
  await type('Overtime rate', '21');
  await tap('Save');
  await openTab('Home');

  await startShift({ shiftType: 'Night', start: '20:00', end: '06:00' });

  expect(labelled('Pay: $138.00')).toBeOnTheScreen();
});

test('a pay month becomes the home period', async () => {
  await launch();

  await turnEveryOptionOn();

  expect(labelled('This pay period, Dec 21, 2026 – Jan 20, 2027: $0.00')).toBeOnTheScreen();
});

test('a pay month cannot start after the 28th', async () => {
  await launch();
  await openOptions();
  await choose('Month from a set day');

  await type('Starts on day', '29');
  await tap('Save');

  expect(screen.getByText('Use a number from 2 to 28.')).toBeOnTheScreen();
});

test('Summaries offers the home period as "Pay period"', async () => {
  await launch({ settings: { homePeriod: 'semimonthly' }, shifts: [buildShift()] });

  await openTab('Summaries');

  expect(screen.getByRole('radio', { name: 'Pay period' })).toBeChecked();
  expect(screen.getByRole('heading', { name: 'Jan 1 – Jan 15, 2027' })).toBeOnTheScreen();
});

test('Home shows weekly overtime as a line of its own', async () => {
  await launch({ shifts: buildDaysOf([8, 8, 8, 8, 8, 8]) });

  await turnEveryOptionOn();

  expect(labelled(/^This pay period.*: \$480\.00$/)).toBeOnTheScreen();
  expect(screen.getByText('Weekly overtime (over 40 h): 8 h, +$40.00')).toBeOnTheScreen();
});

test('turning the options on alters no saved shift', async () => {
  const { storage } = await launch({ shifts: [buildShift({ endTime: '16:07' })] });
  const before = storage.contents().shifts;

  await turnEveryOptionOn();

  expect(storage.contents().shifts).toBe(before);
});

describe('a move to a new phone with every option on', () => {
  let app;

  beforeEach(async () => {
    const shiftTypes = [DAY, { ...NIGHT, overtimeRate: 21 }];
    app = await launch({ shiftTypes, shifts: buildDaysOf([15, 15, 15]) });
    await turnEveryOptionOn();
    await logShift({ shiftType: 'Night', start: '17:03', end: '03:14' });
  });

  test('gives every shift the same pay', async () => {
    const before = await shownAfterRestart(app.storage);

    await moveToNewPhone(app);

    const after = await shownAfterRestart(app.storage);
    expect(after.shifts.map(asBackedUp)).toEqual(before.shifts.map(asBackedUp));
  });

  test('picks up pay by the minute', async () => {
    await moveToNewPhone(app);

    await openTab('Settings');
    expect(button('Hour interval: By the minute')).toBeOnTheScreen();
  });
});
