import { screen } from '@testing-library/react-native';
import * as monthComparison from '../../src/domain/monthComparison';
import { csvOf } from '../backups';
import { buildShift } from '../builders';
import { launch, launchFreshInstall } from '../launch';
import {
  confirmImport,
  finishSetup,
  logShift,
  openSetting,
  openTab,
  startImport,
  tap,
  toggle,
} from '../user';

const launchOptedIn = () =>
  launch({ settings: { analyticsEnabled: true }, shifts: [buildShift()] });

test('nothing is tracked until the user turns the switch on', async () => {
  const { analytics } = await launchFreshInstall();
  await finishSetup();

  await logShift({});

  expect(analytics.calls).toEqual([]);
});

test('once turned on at First launch, a saved shift is tracked by name alone', async () => {
  const { analytics } = await launchFreshInstall();
  await toggle('Usage statistics');
  await finishSetup();

  await logShift({ notes: 'Private' });

  expect(analytics.calls).toEqual([{ event: 'shift_saved' }]);
});

test('a PDF export is tracked with its count', async () => {
  const { analytics } = await launchOptedIn();
  await openTab('Summaries');

  await tap(/^Export PDF/);

  expect(analytics.calls).toEqual([{ event: 'pdf_exported', props: { shifts: 1 } }]);
});

test('a CSV export is tracked with its count', async () => {
  const { analytics } = await launchOptedIn();

  await openSetting(/^Export CSV/);

  expect(analytics.calls).toEqual([{ event: 'csv_exported', props: { shifts: 1 } }]);
});

test('an import is tracked with its counts', async () => {
  const { analytics } = await launchOptedIn();
  await startImport(csvOf([{}, { date: 'soon' }]));

  await confirmImport();

  expect(analytics.calls).toEqual([
    { event: 'csv_imported', props: { added: 1, duplicates: 0, invalid: 1 } },
  ]);
});

test('turning the switch off drops what is unsent', async () => {
  const { analytics } = await launchOptedIn();
  const dropUnsent = jest.spyOn(analytics, 'dropUnsent');
  await openTab('Settings');

  await toggle('Usage statistics');

  expect(dropUnsent).toHaveBeenCalled();
});

test.each([
  [true, 1],
  [false, 0],
])('with the switch %s, an uncaught error makes %d reports', async (analyticsEnabled, count) => {
  const { analytics, watchForCrashes } = await launch({ settings: { analyticsEnabled } });
  const [report] = watchForCrashes.mock.lastCall;

  await report(new Error('Oops'));

  expect(analytics.calls).toHaveLength(count);
});

describe('an error in the first render', () => {
  const error = new Error('Oops');
  let spies;

  beforeEach(() => {
    spies = [
      jest.spyOn(console, 'error').mockImplementation(),
      jest.spyOn(monthComparison, 'compareMonths').mockImplementation(() => {
        throw error;
      }),
    ];
  });

  afterEach(() => spies.forEach((spy) => spy.mockRestore()));

  test('is recorded', async () => {
    const { analytics } = await launchOptedIn();

    expect(analytics.calls).toEqual([{ error }]);
  });

  test('shows a way to try again', async () => {
    await launchOptedIn();

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
