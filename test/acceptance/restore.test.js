import { screen } from '@testing-library/react-native';
import { asBackedUp, csvOf } from '../backups';
import { buildNightShift, buildShift } from '../builders';
import { launch, launchFreshInstall } from '../launch';
import { newestStoredShift, shownAfterRestart } from '../storage';
import { choose, labelled, logShift, moveToNewPhone, pickBackup, tap } from '../user';

const RATES = { overtimeRateSnap: 24.5, sundayMultSnap: 1.5, intervalSnap: 30 };
const SHIFTS = [
  buildNightShift({
    ...RATES,
    date: '2027-01-03',
    endTime: '06:40',
    restMinutes: 30,
    baseRateSnap: 17.15,
    standardMinutesSnap: 420,
  }),
  buildShift({ date: '2027-01-02', notes: 'Ward 4' }),
];

const restoreFrom = (csvText) => pickBackup('Restore from a backup', csvText);

test('a restore brings back the same history', async () => {
  const app = await launch({ shifts: SHIFTS });

  await moveToNewPhone(app);

  const { shifts } = await shownAfterRestart(app.storage);
  expect(shifts.map(asBackedUp)).toEqual(SHIFTS.map(asBackedUp));
});

test('after a restore, the newest shift pays the same a week later with no rate typed', async () => {
  const app = await launch({ shifts: SHIFTS });
  await moveToNewPhone(app);

  await logShift({ date: '2027-01-10' });

  expect(await newestStoredShift(app.storage)).toMatchObject({ date: '2027-01-10', pay: 216.83 });
});

test('the form shows a backup’s own type, filled in', async () => {
  await launchFreshInstall();

  await restoreFrom(csvOf([{ type: 'On call', baseRate: '45' }]));

  expect(labelled('On call: Hourly rate')).toHaveDisplayValue('45');
});

test('the form says what a backup does not hold', async () => {
  await launchFreshInstall();

  await restoreFrom(csvOf([{}]));

  expect(screen.getByText(/does not hold your currency, periods/)).toBeOnTheScreen();
});

test('nothing is stored until the form is saved', async () => {
  const { storage } = await launchFreshInstall();

  await restoreFrom(csvOf([{}]));

  expect(storage.contents()).toEqual({});
});

test('a backup with no readable row says why', async () => {
  await launchFreshInstall();

  await restoreFrom(csvOf([{ date: '02/11/2026' }]));

  expect(screen.getByText(/Line 2, column “date”: The day and the month/)).toBeOnTheScreen();
});

test('bi-weekly periods start on the week start chosen in the form', async () => {
  const { storage } = await launchFreshInstall();
  await restoreFrom(csvOf([{}]));

  await choose('Sunday');
  await tap('Save');

  expect((await shownAfterRestart(storage)).settings.biweeklyAnchor).toBe('2027-01-10');
});

test('a type that the backup uses cannot be renamed, since import matches it by name', async () => {
  await launchFreshInstall();

  await restoreFrom(csvOf([{ type: 'On call' }]));

  expect(screen.queryByLabelText('Name')).toBeNull();
});
