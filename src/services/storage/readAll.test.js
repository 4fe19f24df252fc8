import { buildShift, buildShifts } from '../../../test/builders';
import { openStore, shownAfterRestart, storageHolding } from '../../../test/storage';

const twoPages = () => storageHolding({ shifts: buildShifts(251) });

const DAMAGES = [
  [
    'cannot be read',
    (storage, key) => storage.failWhen((made) => made.call === 'getItem' && made.key === key),
  ],
  ['is cut off', (storage, key) => storage.setItem(key, storage.contents()[key].slice(0, 40))],
  ['is empty text', (storage, key) => storage.setItem(key, '')],
  ['is JSON null', (storage, key) => storage.setItem(key, 'null')],
  ['is a bare object', (storage, key) => storage.setItem(key, '{}')],
  ['holds half a record', (storage, key) => storage.setItem(key, '[{"id":"a"}]')],
];

describe.each(['settings', 'shiftTypes', 'shifts', 'shifts.2'])('when "%s"', (key) => {
  describe.each(DAMAGES)('%s', (_description, damage) => {
    let storage;

    beforeEach(async () => {
      storage = twoPages();
      await damage(storage, key);
    });

    test('the data is unreadable, not empty', async () => {
      expect((await shownAfterRestart(storage)).status).toBe('unreadable');
    });

    test('nothing can be written', async () => {
      const before = storage.contents();
      const { store } = await openStore(storage);

      await expect(store.saveShift(buildShift())).rejects.toThrow('Refusing to write');

      expect(storage.contents()).toEqual(before);
    });

    test('deleting all data leaves no key behind', async () => {
      const { store } = await openStore(storage);

      await store.deleteAll();

      expect(storage.contents()).toEqual({});
    });
  });
});

test('storage that rejects every read is unreadable, not searched for ever', async () => {
  const storage = twoPages();
  storage.failWhen(() => true);

  expect((await shownAfterRestart(storage)).status).toBe('unreadable');
});

test('shifts whose types are gone are unreadable', async () => {
  const storage = twoPages();
  await storage.removeItem('shiftTypes');

  expect((await shownAfterRestart(storage)).status).toBe('unreadable');
});

test('5,000 shifts all open on storage that rejects reads over 2 MB', async () => {
  const storage = storageHolding({ shifts: buildShifts(5000) });

  expect((await shownAfterRestart(storage)).shifts).toHaveLength(5000);
});

test('settings that lack an optional field open with its default', async () => {
  const storage = storageHolding({ settings: { weeklyLimitMinutes: undefined } });

  expect((await shownAfterRestart(storage)).settings.weeklyLimitMinutes).toBeNull();
});

describe('when a page before the last is missing', () => {
  let storage;

  beforeEach(async () => {
    storage = twoPages();
    await storage.removeItem('shifts');
  });

  test('the data is unreadable, not shorter', async () => {
    expect((await shownAfterRestart(storage)).status).toBe('unreadable');
  });

  test('deleting all data removes the later pages too', async () => {
    await (await openStore(storage)).store.deleteAll();

    expect(storage.contents()).toEqual({});
  });
});
