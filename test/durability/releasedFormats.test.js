// The files in fixtures/ are as a released version wrote them. Never edit one: add a folder.
import { readFileSync } from 'node:fs';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { launch, launchFreshInstall } from '../launch';
import { confirmImport, labelled, openTab, pickBackup, tap } from '../user';

const fixture = (path) => readFileSync(`${__dirname}/fixtures/${path}`);

function launchOnStored(path) {
  const values = Object.entries(JSON.parse(fixture(path)));
  const texts = Object.fromEntries(values.map(([key, value]) => [key, JSON.stringify(value)]));
  return launch({ storage: createMemoryStorage(texts) });
}

test('data stored by 1.0.0 opens with its shifts', async () => {
  await launchOnStored('1.0.0/storage.json');

  await openTab('History');

  expect(labelled('January 2027: 22.62 h, €335.33')).toBeOnTheScreen();
});

test('data stored by 1.0.0 opens with its settings', async () => {
  await launchOnStored('1.0.0/storage.json');

  expect(labelled(/^This pay period, Dec 21, 2026 – Jan 20, 2027/)).toBeOnTheScreen();
});

test('a backup exported by 1.0.0 restores', async () => {
  await launchFreshInstall();

  await pickBackup('Restore from a backup', fixture('1.0.0/backup.csv'));
  await tap('Save');
  await confirmImport();

  await openTab('History');
  expect(labelled('January 2027: 22.62 h, $335.33')).toBeOnTheScreen();
});
