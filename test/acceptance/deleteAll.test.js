import { buildShift, buildShifts } from '../builders';
import { launch } from '../launch';
import { button, deleteAllData, labelled, openSetting, type } from '../user';

test('Delete stays off until DELETE is typed', async () => {
  await launch();
  await openSetting('Delete all data');

  await type('Type DELETE to confirm', 'DELET');

  expect(button('Delete')).toBeDisabled();
});

test('deleting all data returns to First launch', async () => {
  await launch();

  await deleteAllData();

  expect(labelled('Day: Hourly rate')).toHaveDisplayValue('');
});

test('deleting all data leaves nothing in storage', async () => {
  const { storage } = await launch({ shifts: buildShifts(251) });

  await deleteAllData();

  expect(storage.contents()).toEqual({});
});

test('deleting all data takes cached exports with it', async () => {
  const { cache } = await launch({ shifts: [buildShift()] });
  await openSetting(/^Export CSV/);

  await deleteAllData();

  expect(cache.size).toBe(0);
});
