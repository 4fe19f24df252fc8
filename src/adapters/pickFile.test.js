import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { pickFile } from './pickFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function letUserPick(text) {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'a.csv', uri: copy.uri }],
  });
  return copy;
}

test('a cancel gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFile()).toBeNull();
});

test('a failure rejects', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Picking in progress'));

  await expect(pickFile()).rejects.toThrow('Picking in progress');
});

test('the size comes from the file, since the picker may not give one', async () => {
  letUserPick('abc');

  expect((await pickFile()).size).toBe(3);
});

test('discarding deletes the picker’s copy', async () => {
  const copy = letUserPick('abc');

  (await pickFile()).discard();

  expect(copy.exists).toBe(false);
});
