import { screen } from '@testing-library/react-native';
import { buildNightShift, buildShift, buildShifts } from '../builders';
import { launch } from '../launch';
import { choose, labelled, openSetting, openTab, tap } from '../user';

async function exportRange() {
  await openTab('Summaries');
  await choose('Range');
  await tap(/^Export PDF/);
}

const exportCsv = () => openSetting(/^Export CSV/);

test('check 9: a range’s PDF goes to the share sheet with the screen’s total', async () => {
  const quarterHours = buildShifts(2, { endTime: '08:15', baseRateSnap: 27.5 });
  const outside = buildShift({ date: '2026-12-31' });
  const { sharedFiles } = await launch({ shifts: [...quarterHours, buildNightShift(), outside] });

  await exportRange();

  expect(labelled('Pay: $109.76')).toBeOnTheScreen();
  expect(sharedFiles).toMatchObject([
    { mimeType: 'application/pdf', text: expect.stringContaining('>$109.76<') },
  ]);
});

test('a period’s PDF is named after its dates', async () => {
  const { sharedFiles } = await launch({ shifts: [buildShift()] });
  await openTab('Summaries');

  await tap('Export PDF: Jan 11 – Jan 17, 2027');

  expect(sharedFiles[0].name).toBe('clockpenny-2027-01-11-to-2027-01-17.pdf');
});

test('a PDF that cannot be printed shows a toast', async () => {
  const { printPdf } = await launch({ shifts: [buildShift()] });
  printPdf.mockRejectedValueOnce(new Error('No printer'));

  await exportRange();

  expect(screen.getByText(/^Could not export the file/)).toBeOnTheScreen();
});

describe.each([
  ['PDF', exportRange],
  ['CSV', exportCsv],
])('exporting a %s', (_format, exportFile) => {
  test('of no shifts says so', async () => {
    await launch();

    await exportFile();

    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  });

  test('says nothing when the share is cancelled', async () => {
    const { shareFile } = await launch({ shifts: [buildShift()] });
    shareFile.mockResolvedValueOnce(false);

    await exportFile();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('shows a toast when the share fails', async () => {
    const { shareFile } = await launch({ shifts: [buildShift()] });
    shareFile.mockRejectedValueOnce(new Error('No app'));

    await exportFile();

    expect(screen.getByText(/^Could not export the file/)).toBeOnTheScreen();
  });
});

test('Settings shows when a backup was last exported', async () => {
  await launch({ shifts: [buildShift()] });

  await exportCsv();

  expect(screen.getByText('Last exported Jan 14, 2027')).toBeOnTheScreen();
});

test('a cancelled share does not count as a backup', async () => {
  const { shareFile } = await launch({ shifts: [buildShift()] });
  shareFile.mockResolvedValueOnce(false);

  await exportCsv();

  expect(screen.getByText('No backup exported yet')).toBeOnTheScreen();
});
