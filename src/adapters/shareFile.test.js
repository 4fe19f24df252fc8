import Share from 'react-native-share';
import { shareFile } from './shareFile';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { uri: 'file:///cache/backup.csv', mimeType: 'text/csv' };

test('choosing an app gives true', async () => {
  Share.open.mockResolvedValue({ success: true });

  expect(await shareFile(FILE)).toBe(true);
});

test('closing the sheet gives false', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  expect(await shareFile(FILE)).toBe(false);
});

test('cancelling iOS’s save-to-Files picker gives false', async () => {
  Share.open.mockRejectedValue(Object.assign(new Error('Cancelled'), { code: 'CANCELLED' }));

  expect(await shareFile(FILE)).toBe(false);
});

test('a failure rejects', async () => {
  Share.open.mockRejectedValue(new Error('No app found'));

  await expect(shareFile(FILE)).rejects.toThrow('No app found');
});
