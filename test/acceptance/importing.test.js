import { fireEvent, screen } from '@testing-library/react-native';
import { csvOf } from '../backups';
import { launch, settle } from '../launch';
import { shownAfterRestart } from '../storage';
import { button, confirmImport, labelled, openSetting, startImport, tap } from '../user';

const ON_CALL = { type: 'On call', baseRate: '45', pay: '360' };
const THREE_HUNDRED_SHIFTS = csvOf(Array(300).fill(ON_CALL));

test('the preview lists an invalid row by line, column and reason', async () => {
  await launch();

  await startImport(csvOf([{}, { start: '25:00' }]));

  expect(screen.getByText('Line 3, column “start”')).toBeOnTheScreen();
  expect(screen.getByText('Use a time from 00:00 to 23:59.')).toBeOnTheScreen();
});

test('the preview names the types that it will create', async () => {
  await launch();

  await startImport(csvOf([ON_CALL]));

  expect(labelled('On call: $45.00/h')).toBeOnTheScreen();
});

test('leaving the preview changes nothing', async () => {
  const { storage } = await launch();
  const before = storage.contents();
  await startImport(csvOf([ON_CALL]));

  await tap('Back');

  expect(storage.contents()).toEqual(before);
});

test('a double tap imports once', async () => {
  const { storage } = await launch();
  await startImport(csvOf([ON_CALL]));

  fireEvent.press(button('Import 1 shift'));
  fireEvent.press(button('Import 1 shift'));
  await settle();

  expect((await shownAfterRestart(storage)).shiftTypes).toHaveLength(3);
});

test('a slow import shows its progress', async () => {
  const { storage } = await launch();
  const { setItem } = storage;
  storage.setItem = (key, text) =>
    key === 'shifts.2' ? new Promise(() => {}) : setItem(key, text);
  await startImport(THREE_HUNDRED_SHIFTS);

  await confirmImport();

  expect(screen.getByText('250 of 300 added')).toBeOnTheScreen();
});

describe('an import that is cut short', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await launch());
    await startImport(THREE_HUNDRED_SHIFTS);
    storage.failWhen(({ key }) => key === 'shifts.2');
    await confirmImport();
    storage.stopFailing();
  });

  test('says how many rows were added', () => {
    expect(screen.getByText('250 of 300 added. Import again to add the rest.')).toBeOnTheScreen();
  });

  test('adds the rest when it is run again', async () => {
    await tap('Import 50 shifts');

    expect((await shownAfterRestart(storage)).shifts).toHaveLength(300);
  });
});

test('cancelling the picker says nothing', async () => {
  await launch();

  await openSetting(/^Import CSV/);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a picker that fails shows a toast', async () => {
  const { pickFile } = await launch();
  pickFile.mockRejectedValueOnce(new Error('No picker'));

  await openSetting(/^Import CSV/);

  expect(screen.getByText(/^Could not read the file/)).toBeOnTheScreen();
});
