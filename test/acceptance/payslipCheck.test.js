import { screen } from '@testing-library/react-native';
import { buildDaysOf, buildNightShift, buildShift, buildShifts, SUNDAY } from '../builders';
import { launch } from '../launch';
import { labelled, openTab, tap, type } from '../user';

async function checkPayslipOf(shifts) {
  await launch({ shifts });
  await tap('Payslip check');
}

test.each([
  ['Night, regular: 8 h × $12.00 = $96.00', [buildNightShift()]],
  [
    'Day, regular, Sunday/holiday: 8 h × $10.00 × 1.5 = $120.00',
    [buildShift({ date: SUNDAY, sundayMultSnap: 1.5 })],
  ],
  [
    'Day, regular: 5 h 37 min × $10.00 = $56.17',
    [buildShift({ endTime: '13:37', intervalSnap: 1 })],
  ],
  [
    'Rounding and other differences: +$0.01',
    buildShifts(2, { endTime: '08:15', baseRateSnap: 27.5 }),
  ],
  ['Total before tax: $80.00', [buildShift()]],
])('it has the line "%s"', async (line, shifts) => {
  await checkPayslipOf(shifts);

  expect(labelled(line)).toBeOnTheScreen();
});

test.each([
  ['80', 'Matches'],
  ['79,99', 'Short by $0.01'],
  ['92.50', 'Over by $12.50'],
  ['1,080.00', /^Leave out any thousands separator/],
])('a gross pay of %s against 80.00 reads "%s"', async (grossPay, verdict) => {
  await checkPayslipOf([buildShift()]);

  await type('Gross pay', grossPay);

  expect(screen.getByText(verdict)).toBeOnTheScreen();
});

test('it opens on a past period from Summaries', async () => {
  await launch({ shifts: [buildShift({ date: '2026-12-01' })] });
  await openTab('Summaries');

  await tap(/^Payslip check: Nov 30/);

  expect(labelled('Expected before tax, Nov 30 – Dec 6, 2026: $80.00')).toBeOnTheScreen();
});

describe('48 h in a week with a 40 h limit', () => {
  const launchLongWeek = () =>
    launch({ settings: { weeklyLimitMinutes: 2400 }, shifts: buildDaysOf([8, 8, 8, 8, 8, 8]) });

  test('matches a payslip that includes the weekly overtime', async () => {
    await launchLongWeek();
    await tap('Payslip check');

    await type('Gross pay', '520');

    expect(screen.getByText('Matches')).toBeOnTheScreen();
  });

  test('has its line in the PDF, under the shifts’ total', async () => {
    const { sharedFiles } = await launchLongWeek();
    await openTab('Summaries');

    await tap(/^Export PDF/);

    expect(sharedFiles[0].text).toMatch(
      /Pay for shifts.*\$480\.00.*over 40 h.*\$40\.00.*\$520\.00/,
    );
  });
});
