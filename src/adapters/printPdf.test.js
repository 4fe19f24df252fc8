import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { printPdf } from './printPdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const A4 = { width: 595, height: 842 };

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'random-name.pdf');
    file.write(html);
    return { uri: file.uri };
  });
});

test('the PDF gets the name asked for', async () => {
  expect(await printPdf('january.pdf', { html: '', paper: A4 })).toMatch(/\/january\.pdf$/);
});

test('exporting twice under one name keeps the newer report', async () => {
  await printPdf('january.pdf', { html: 'old', paper: A4 });

  const uri = await printPdf('january.pdf', { html: 'new', paper: A4 });

  expect(await new File(uri).text()).toBe('new');
});

test('a failure rejects', async () => {
  printToFileAsync.mockRejectedValue(new Error('Could not print'));

  await expect(printPdf('a.pdf', { html: '', paper: A4 })).rejects.toThrow('Could not print');
});
