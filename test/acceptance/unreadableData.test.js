import { screen } from '@testing-library/react-native';
import { launch } from '../launch';
import { storageHolding } from '../storage';
import { labelled, tap, type } from '../user';

const CUT_OFF_PAGE = '[{"id":"a","date":"2027-01-11","sta';

async function launchWithCutOffPage() {
  const storage = storageHolding();
  await storage.setItem('shifts', CUT_OFF_PAGE);
  return launch({ storage });
}

test('a damaged page is reported, not shown as an empty history', async () => {
  await launchWithCutOffPage();

  expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
});

test('whatever text could be read can be shared', async () => {
  const { sharedFiles } = await launchWithCutOffPage();

  await tap('Share readable data');

  expect(sharedFiles[0].text).toContain(`shifts\n${CUT_OFF_PAGE}`);
});

test('deleting all data is the way out, to First launch', async () => {
  const { storage } = await launchWithCutOffPage();

  await tap('Delete all data');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete');

  expect(labelled('Day: Hourly rate')).toBeOnTheScreen();
  expect(storage.contents()).toEqual({});
});
