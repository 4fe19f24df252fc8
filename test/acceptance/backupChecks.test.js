import { screen } from '@testing-library/react-native';
import { plusDays } from '../../src/domain/dates';
import { asBackedUp } from '../backups';
import { buildShift, MONDAY } from '../builders';
import { launch } from '../launch';
import { shownAfterRestart } from '../storage';
import {
  confirmImport,
  deleteAllData,
  finishSetup,
  labelled,
  openSetting,
  startImport,
  tap,
} from '../user';

const TWENTY_SHIFTS = Array.from({ length: 20 }, (_, daysAgo) =>
  buildShift({ date: plusDays(MONDAY, -daysAgo), baseRateSnap: 16.15, endTime: '17:30' }),
);

async function launchAndExport() {
  const { storage, sharedFiles } = await launch({ shifts: TWENTY_SHIFTS });
  await openSetting(/^Export CSV/);
  return { storage, backup: sharedFiles[0].text };
}

test('check 10: a backup brings back 20 shifts with their pay after all data is deleted', async () => {
  const { storage, backup } = await launchAndExport();
  await deleteAllData();
  await finishSetup({ dayRate: '99' });

  await startImport(backup);
  expect(labelled('New: 20')).toBeOnTheScreen();
  await confirmImport();

  const { shifts } = await shownAfterRestart(storage);
  expect(shifts.map(asBackedUp)).toEqual(TWENTY_SHIFTS.map(asBackedUp));
});

test('check 11: a backup of shifts that are already there adds none', async () => {
  const { storage, backup } = await launchAndExport();
  const before = storage.contents();

  await startImport(backup);
  expect(labelled('Duplicates: 20')).toBeOnTheScreen();
  await tap('Done');

  expect(storage.contents()).toEqual(before);
});

test('check 12: a file with the wrong header is refused and changes nothing', async () => {
  const { storage } = await launch({ shifts: TWENTY_SHIFTS });
  const before = storage.contents();

  await startImport('name,amount\nRent,800');

  expect(screen.getByText('Not a shift backup file')).toBeOnTheScreen();
  expect(storage.contents()).toEqual(before);
});
