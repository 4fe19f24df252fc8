import { fileHolding } from '../../../test/fakes/fakeFiles';
import { readPickedFile } from './readPickedFile';

test.each(['latin1', 'utf16le'])('%s text is refused, with what to do', async (encoding) => {
  const file = fileHolding(Buffer.from('Año', encoding));

  await expect(readPickedFile(file)).rejects.toThrow('CSV UTF-8');
});

test('a binary file is refused', async () => {
  const startOfAPng = [0x89, 0x50, 0x4e, 0x47];

  await expect(readPickedFile(fileHolding(startOfAPng))).rejects.toThrow('not UTF-8 text');
});

test('a file over 20 MB is refused before it is read', async () => {
  const file = { ...fileHolding(''), size: 21 * 1024 * 1024 };

  await expect(readPickedFile(file)).rejects.toThrow('up to 20 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('the picker’s copy is discarded even when reading fails', async () => {
  const file = fileHolding('');
  file.readBytes.mockRejectedValue(new Error('No access'));

  await expect(readPickedFile(file)).rejects.toThrow('No access');
  expect(file.discard).toHaveBeenCalled();
});
