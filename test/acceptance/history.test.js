import { fireEvent, screen } from '@testing-library/react-native';
import { buildShift, DAY } from '../builders';
import { launch, settle } from '../launch';
import { isWrite } from '../storage';
import { openTab, pick, shiftRows, swipe, tap } from '../user';

async function openHistoryOfOneShift(options) {
  const phone = await launch({ shifts: [buildShift()], ...options });
  await openTab('History');
  return phone;
}

test('a filter that matches nothing says so', async () => {
  await openHistoryOfOneShift();

  await pick('From', '2027-02-01');

  expect(screen.getByText('No shifts in this range')).toBeOnTheScreen();
});

test('Clear brings every shift back', async () => {
  await openHistoryOfOneShift();
  await pick('From', '2027-02-01');

  await tap('Clear');

  expect(shiftRows()).toHaveLength(1);
});

test('a backwards filter says how to fix it', async () => {
  await openHistoryOfOneShift();

  await pick('From', '2027-02-01');
  await pick('To', '2027-01-01');

  expect(screen.getByText('Choose a From date on or before the To date.')).toBeOnTheScreen();
});

test('a swipe that is not confirmed deletes nothing', async () => {
  await openHistoryOfOneShift();

  await swipe(shiftRows()[0]);
  await tap('Cancel');

  expect(shiftRows()).toHaveLength(1);
});

test('a screen reader can delete a row without swiping', async () => {
  await openHistoryOfOneShift();

  fireEvent(shiftRows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await settle();
  await tap('Delete');

  expect(shiftRows()).toHaveLength(0);
});

test('a failed delete shows the error toast and keeps the row', async () => {
  const { storage } = await openHistoryOfOneShift();
  storage.failWhen(isWrite);

  await swipe(shiftRows()[0]);
  await tap('Delete');

  expect(screen.getByRole('alert', { name: /Could not delete/ })).toBeOnTheScreen();
  expect(shiftRows()).toHaveLength(1);
});

test('a row keeps the type name that it was saved with', async () => {
  await openHistoryOfOneShift({ shiftTypes: [{ ...DAY, name: 'Early' }] });

  expect(shiftRows()[0]).toHaveAccessibleName(/^Day shift on/);
});
