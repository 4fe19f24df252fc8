import { screen } from '@testing-library/react-native';
import { buildShift } from '../builders';
import { launch, launchFreshInstall, restart } from '../launch';
import { isWrite, storageHolding } from '../storage';
import { choose, finishSetup, labelled, startShift, tap, type } from '../user';

test('asks for exactly two numbers', async () => {
  await launchFreshInstall();

  await tap('Save');

  expect(screen.getAllByRole('alert', { name: 'Enter a number.' })).toHaveLength(2);
});

test('a type left blank shows the Day rate as its placeholder', async () => {
  await launchFreshInstall();

  await type('Day: Hourly rate', '11');

  expect(labelled('Night: Hourly rate')).toHaveProp('placeholder', '11');
});

test('a type left blank pays the Day rate', async () => {
  await launchFreshInstall();
  await finishSetup({ dayRate: '11' });

  await startShift({ shiftType: 'Special' });

  expect(labelled('Pay: $88.00')).toBeOnTheScreen();
});

test('a rate typed as 12,50 pays 100.00 for 8 h', async () => {
  await launchFreshInstall();
  await finishSetup({ dayRate: '12,50' });

  await tap('Add shift');

  expect(labelled('Pay: $100.00')).toBeOnTheScreen();
});

test('a custom type added here can be worked', async () => {
  await launchFreshInstall();

  await tap('Add shift type');
  await type('Name', 'On call');
  await type('On call: Hourly rate', '4');
  await finishSetup();
  await startShift({ shiftType: 'On call' });

  expect(labelled('Pay: $32.00')).toBeOnTheScreen();
});

test('the chosen home period is the one that Home shows', async () => {
  await launchFreshInstall();

  await choose('Bi-weekly');
  await finishSetup();

  expect(screen.getByText('Jan 11 – Jan 24, 2027')).toBeOnTheScreen();
});

test('a failed write keeps what was typed', async () => {
  const { storage } = await launchFreshInstall();
  storage.failWhen(isWrite);

  await finishSetup({ dayRate: '11' });

  expect(screen.getByRole('alert', { name: /Could not save/ })).toBeOnTheScreen();
  expect(labelled('Day: Hourly rate')).toHaveDisplayValue('11');
});

test('is not shown again after a restart', async () => {
  const phone = await launchFreshInstall();
  await finishSetup();

  await restart(phone);

  expect(screen.getByText('No shifts yet — add your first one')).toBeOnTheScreen();
});

test('keeps shifts that outlived their settings', async () => {
  const storage = storageHolding({ shifts: [buildShift()] });
  await storage.removeItem('settings');
  const phone = await launch({ storage });

  await finishSetup();
  await restart(phone);

  expect(labelled('Shifts: 1')).toBeOnTheScreen();
});
