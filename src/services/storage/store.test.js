import { buildShift, buildShifts } from '../../../test/builders';
import { isWrite, openStore, shownAfterRestart, storageHolding } from '../../../test/storage';

async function openWith(shifts) {
  const storage = storageHolding({ shifts });
  const setItem = jest.spyOn(storage, 'setItem');
  const keysWritten = () => setItem.mock.calls.map(([key]) => key);
  return { storage, keysWritten, ...(await openStore(storage)) };
}

test('the first shift goes under the key "shifts"', async () => {
  const { store, storage } = await openWith([]);
  const shift = buildShift();

  await store.saveShift(shift);

  expect(JSON.parse(storage.contents().shifts)).toEqual([shift]);
});

test('the 251st shift starts a second page in one write', async () => {
  const { store, keysWritten } = await openWith(buildShifts(250));

  await store.saveShift(buildShift());

  expect(keysWritten()).toEqual(['shifts.2']);
});

test('an edit rewrites only the page that holds the shift', async () => {
  const shifts = buildShifts(600);
  const { store, keysWritten } = await openWith(shifts);

  await store.saveShift({ ...shifts[300], notes: 'Edited' });

  expect(keysWritten()).toEqual(['shifts.2']);
});

test('an emptied page stays, so that later pages are still found', async () => {
  const shifts = buildShifts(251);
  const { store, storage } = await openWith(shifts);

  for (const shift of shifts.slice(0, 250)) await store.deleteShift(shift.id);

  expect((await shownAfterRestart(storage)).shifts).toEqual([shifts[250]]);
});

test('saves that start together are both kept', async () => {
  const { store, storage } = await openWith([]);

  await Promise.all([store.saveShift(buildShift()), store.saveShift(buildShift())]);

  expect((await shownAfterRestart(storage)).shifts).toHaveLength(2);
});

test('settings changed together are both kept', async () => {
  const { store, shown } = await openWith([]);

  await Promise.all([
    store.updateSettings({ weekStart: 7 }),
    store.updateSettings({ intervalMinutes: 60 }),
  ]);

  expect(shown().settings).toMatchObject({ weekStart: 7, intervalMinutes: 60 });
});

test('a failed save does not ride along with the next one', async () => {
  const { store, storage } = await openWith([]);
  const kept = buildShift();
  storage.failWhen(isWrite);
  await expect(store.saveShift(buildShift())).rejects.toThrow('setItem failed');
  storage.stopFailing();

  await store.saveShift(kept);

  expect((await shownAfterRestart(storage)).shifts).toEqual([kept]);
});

test('deleting all removes pages from the last, then settings, then types', async () => {
  const { store, storage } = await openWith(buildShifts(251));
  const removeItem = jest.spyOn(storage, 'removeItem');

  await store.deleteAll();

  expect(removeItem.mock.calls.flat()).toEqual(['shifts.2', 'shifts', 'settings', 'shiftTypes']);
});
