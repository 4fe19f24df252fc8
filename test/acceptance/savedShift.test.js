import { fireEvent, screen } from '@testing-library/react-native';
import { buildNightShift, buildShift, DAY, NIGHT } from '../builders';
import { launch, settle } from '../launch';
import { choose, labelled, openNewestShift, pick, shiftRows, tap } from '../user';

describe('a shift saved at 10/h, now that Day pays 20/h,', () => {
  beforeEach(async () => {
    await launch({ shiftTypes: [{ ...DAY, baseRate: 20 }], shifts: [buildShift()] });
    await openNewestShift();
  });

  test('keeps its rate through an edit', async () => {
    await pick('End time', '12:00');
    await tap('Save');

    expect(shiftRows()[0]).toHaveTextContent(/\$40\.00/);
  });

  test('shows its pay at both rates', () => {
    expect(labelled('At saved rates: $80.00')).toBeOnTheScreen();
    expect(labelled('At current rates: $160.00')).toBeOnTheScreen();
  });

  test('takes the new rate on "Apply current rates"', async () => {
    await tap('Apply current rates');
    await tap('Save');

    expect(shiftRows()[0]).toHaveTextContent(/\$160\.00/);
  });
});

describe('a shift saved at today’s rates', () => {
  beforeEach(async () => {
    await launch({ shifts: [buildShift()] });
    await openNewestShift();
  });

  test('is not offered "Apply current rates"', () => {
    expect(screen.queryByText('Apply current rates')).not.toBeOnTheScreen();
  });

  test.each([
    ['Apply current rates', 'Pay: $96.00'],
    ['Keep saved rates', 'Pay at saved rates: $80.00'],
  ])('changed to Night with "%s" shows %s', async (answer, pay) => {
    await choose('Night');
    await tap(answer);

    expect(labelled(pay)).toBeOnTheScreen();
  });

  test('keeps its type when the question about rates is closed unanswered', async () => {
    await choose('Night');

    fireEvent(screen.getByText('Which rates apply?'), 'accessibilityEscape');
    await settle();

    expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
  });

  test('is deleted from the editor after a confirmation', async () => {
    await tap('Delete');
    expect(screen.getByText('Delete this shift?')).toBeOnTheScreen();
    await tap('Delete');

    expect(screen.getByText('No shifts in this range')).toBeOnTheScreen();
  });
});

test('an archived type still shows in the editor of a shift that has it', async () => {
  await launch({ shiftTypes: [DAY, { ...NIGHT, archived: true }], shifts: [buildNightShift()] });

  await openNewestShift();

  expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
});
