import { screen, within } from '@testing-library/react-native';
import { buildNightShift, DAY, NIGHT } from '../builders';
import { launch } from '../launch';
import { button, labelled, openSetting, openTab, startShift, tap, type } from '../user';

const WITH_NIGHT_ARCHIVED = [DAY, { ...NIGHT, archived: true }];

test('a new type prices a shift with its own rate, standard hours and rest', async () => {
  await launch();

  await openSetting('Add shift type');
  await type('Name', 'Short day');
  await type('Hourly rate', '20');
  await type('Standard hours', '6.5');
  await type('Usual rest (minutes)', '30');
  await tap('Save');
  await openTab('Home');
  await startShift({ shiftType: 'Short day' });

  expect(labelled('Pay: $145.00')).toBeOnTheScreen();
});

test('an archived type is not offered for a new shift', async () => {
  await launch();

  await openSetting(/^Night:/);
  await tap('Archive');
  await openTab('Home');
  await tap('Add shift');

  expect(within(labelled('Shift type')).getByRole('radio')).toHaveAccessibleName('Day');
});

test('an archived type can be restored', async () => {
  await launch({ shiftTypes: WITH_NIGHT_ARCHIVED });

  await openSetting('Night: Archived');
  await tap('Restore');

  expect(button('Night: $12.00/h, then $15.00/h after 8 h')).toBeOnTheScreen();
});

test('an unused type can be deleted', async () => {
  await launch();

  await openSetting(/^Night:/);
  await tap('Delete');
  await tap('Delete');

  expect(button(/ after 8 h$/)).toHaveAccessibleName(/^Day:/);
});

test('a type that shifts use can only be archived', async () => {
  await launch({ shifts: [buildNightShift()] });

  await openSetting(/^Night:/);

  expect(button(/Archive|Delete/)).toHaveAccessibleName('Archive');
});

test('the last active type can be neither archived nor deleted', async () => {
  await launch({ shiftTypes: WITH_NIGHT_ARCHIVED });

  await openSetting(/^Day:/);

  expect(screen.getByText(/This is your only active type/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Archive|Delete/ })).not.toBeOnTheScreen();
});
