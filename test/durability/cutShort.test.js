import { screen } from '@testing-library/react-native';
import { csvOf } from '../backups';
import { buildShifts } from '../builders';
import { launch, launchFreshInstall, restart } from '../launch';
import { failWriteNumber, shownAfterRestart } from '../storage';
import { button, confirmImport, deleteAllData, finishSetup, startImport } from '../user';

async function cutShortAndRestart(app, write, job) {
  failWriteNumber(app.storage, write);
  await job();
  expect(screen.getByText(/^Could not/)).toBeOnTheScreen();
  await restart(app);
}

test.each([1, 2])('setup cut short at write %d can be done again', async (write) => {
  await cutShortAndRestart(await launchFreshInstall(), write, finishSetup);

  await finishSetup();

  expect(button('Add shift')).toBeOnTheScreen();
});

test.each([1, 2, 3, 4])('an import cut short at write %d can be done again', async (write) => {
  async function importBackup() {
    await startImport(csvOf(Array(500).fill({ type: 'On call' })));
    await confirmImport();
  }
  const app = await launch({ shifts: buildShifts(10) });
  await cutShortAndRestart(app, write, importBackup);

  await importBackup();

  const { shifts, shiftTypes } = await shownAfterRestart(app.storage);
  expect(shifts).toHaveLength(510);
  expect(shiftTypes.map((shiftType) => shiftType.name)).toEqual(['Day', 'Night', 'On call']);
});

test.each([1, 2, 3])('deleting all cut short at write %d can be done again', async (write) => {
  const app = await launch({ shifts: buildShifts(251) });
  await cutShortAndRestart(app, write, deleteAllData);

  await deleteAllData();

  expect(app.storage.contents()).toEqual({});
});

test('deleting all cut short at its last write is finished by the next setup', async () => {
  const app = await launch({ shifts: buildShifts(251) });
  await cutShortAndRestart(app, 4, deleteAllData);

  await finishSetup({ dayRate: '20' });

  const { shiftTypes } = await shownAfterRestart(app.storage);
  expect(shiftTypes.map((shiftType) => shiftType.baseRate)).toEqual([20, 20, 20, 20]);
});
