import { screen } from '@testing-library/react-native';
import { launch } from '../launch';
import { isWrite } from '../storage';
import {
  button,
  choose,
  labelled,
  openSetting,
  openTab,
  pick,
  startShift,
  tap,
  type,
} from '../user';

async function changeRate(row, field, text) {
  await openSetting(row);
  await type(field, text);
  await tap('Save');
}

test('a new overtime rate prices the next shift', async () => {
  await launch();

  await changeRate(/^Overtime rate/, 'Overtime rate', '30');
  await openTab('Home');
  await startShift({ start: '08:00', end: '17:00' });

  expect(labelled('Pay: $110.00')).toBeOnTheScreen();
});

test('a new currency symbol shows on amounts', async () => {
  await launch();

  await changeRate(/^Currency symbol/, 'Currency symbol', '€');

  expect(button('Overtime rate: €15.00/h')).toBeOnTheScreen();
});

test('a multiplier over 10 is refused under its field', async () => {
  await launch();

  await changeRate(/^Multipliers/, 'Sunday multiplier', '11');

  expect(screen.getByText('Use a number from 0 to 10.')).toBeOnTheScreen();
});

test('a week that starts on Sunday moves Home’s week', async () => {
  await launch();

  await openSetting(/^Week starts on/);
  await choose('Sunday');
  await openTab('Home');

  expect(screen.getByText('Jan 10 – Jan 16, 2027')).toBeOnTheScreen();
});

test('the bi-weekly start date moves Home’s two weeks', async () => {
  await launch({ settings: { homePeriod: 'biweekly' } });

  await openTab('Settings');
  await pick('Bi-weekly start date', '2027-01-04');
  await openTab('Home');

  expect(screen.getByText('Jan 4 – Jan 17, 2027')).toBeOnTheScreen();
});

test('a setting that fails to save keeps its old value', async () => {
  const { storage } = await launch();
  storage.failWhen(isWrite);

  await openSetting(/^Hour interval/);
  await choose('60 min');

  expect(screen.getByRole('alert', { name: /Could not save/ })).toBeOnTheScreen();
  expect(button('Hour interval: 15 min')).toBeOnTheScreen();
});
