import { screen } from '@testing-library/react-native';
import { buildNightShift, buildShift, buildShiftsOn, SUNDAY } from '../builders';
import { launch } from '../launch';
import { choose, labelled, openTab, pick } from '../user';

test('a period’s card holds every figure', async () => {
  await launch({ shifts: [buildShift({ endTime: '18:00' }), buildNightShift({ date: SUNDAY })] });

  await openTab('Summaries');

  expect(screen.getByText('2 shifts')).toBeOnTheScreen();
  expect(labelled('Regular hours: 16 h')).toBeOnTheScreen();
  expect(labelled('Overtime hours: 2 h')).toBeOnTheScreen();
  expect(labelled('Of which Sunday/holiday: 8 h')).toBeOnTheScreen();
  expect(labelled('Day, 10 h: $110.00')).toBeOnTheScreen();
  expect(labelled('Night, 8 h: $96.00')).toBeOnTheScreen();
  expect(labelled('Pay: $206.00')).toBeOnTheScreen();
});

test.each([
  ['Weekly', 'Jan 11 – Jan 17, 2027', 'Dec 28, 2026 – Jan 3, 2027'],
  ['Bi-weekly', 'Jan 11 – Jan 24, 2027', 'Dec 28, 2026 – Jan 10, 2027'],
  ['Monthly', 'January 2027', 'December 2026'],
])('%s lists its periods newest first', async (mode, newer, older) => {
  await launch({ shifts: buildShiftsOn(['2026-12-30', '2027-01-12']) });
  await openTab('Summaries');

  await choose(mode);

  const [first, second] = screen.getAllByRole('heading', { name: /202\d$/ });
  expect(first).toHaveTextContent(newer);
  expect(second).toHaveTextContent(older);
});

describe('Range', () => {
  beforeEach(async () => {
    await launch({ shifts: buildShiftsOn(['2027-01-05', '2027-01-06']) });
    await openTab('Summaries');
    await choose('Range');
  });

  test('includes a shift on its last day and none after', async () => {
    await pick('To', '2027-01-05');

    expect(screen.getByText('1 shift')).toBeOnTheScreen();
  });

  test('refuses more than 366 days', async () => {
    await pick('From', '2025-01-01');

    expect(screen.getByText('Choose a range of 366 days or fewer.')).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  beforeEach(async () => {
    await launch({ shifts: [buildShift({ endTime: '18:00' })] });
    await openTab('Summaries');
  });

  test('has twelve bars, empty periods included', () => {
    expect(screen.getAllByRole('img', { name: / regular, / })).toHaveLength(12);
  });

  test('speaks each bar’s period and hours', () => {
    expect(labelled('Jan 11 – Jan 17, 2027: 8 h regular, 2 h overtime')).toBeOnTheScreen();
  });
});
