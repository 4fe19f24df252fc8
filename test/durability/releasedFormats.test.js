// The files in fixtures/ are as a released version wrote them. Never edit one: add a folder.
import { readFileSync } from 'node:fs';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { asBackedUp, previewOf } from '../backups';
import { launch } from '../launch';
import { shownAfterRestart } from '../storage';
import { labelled } from '../user';

const fixture = (path) => readFileSync(`${__dirname}/fixtures/${path}`, 'utf8');

function storageOf(values) {
  const texts = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  return createMemoryStorage(Object.fromEntries(texts));
}

describe('version 1.0.0', () => {
  const stored = JSON.parse(fixture('1.0.0/storage.json'));
  const shifts = [...stored.shifts, ...stored['shifts.3']];

  test('stored data opens with every field', async () => {
    expect(await shownAfterRestart(storageOf(stored))).toMatchObject({
      settings: stored.settings,
      shiftTypes: stored.shiftTypes,
      shifts: [...shifts].reverse(),
    });
  });

  test('stored data shows its pay on Home', async () => {
    await launch({ storage: storageOf(stored) });

    expect(labelled('This pay period, Dec 21, 2026 – Jan 20, 2027: €335.33')).toBeOnTheScreen();
  });

  test('a backup imports with every field', () => {
    const { newRows } = previewOf(fixture('1.0.0/backup.csv'));

    expect(newRows.map(asBackedUp)).toEqual(shifts.map(asBackedUp));
  });
});
