import { screen } from '@testing-library/react-native';
import { buildShift, buildShifts } from '../builders';
import { launch, returnToAppAt } from '../launch';
import { labelled } from '../user';

test('adds up stored cents: two 15-minute shifts at 27.50 make 13.76', async () => {
  await launch({ shifts: buildShifts(2, { endTime: '08:15', baseRateSnap: 27.5 }) });

  expect(labelled(/^This week.*: \$13\.76$/)).toBeOnTheScreen();
});

test('shows a dash for the percentage when last month was 0', async () => {
  await launch({ shifts: [buildShift()] });

  expect(screen.getByText('+$80.00 (—)')).toBeOnTheScreen();
});

test('moves on to the new week when the app returns to the foreground', async () => {
  await launch();

  await returnToAppAt('2027-01-18T07:00');

  expect(screen.getByText('Jan 18 – Jan 24, 2027')).toBeOnTheScreen();
});
