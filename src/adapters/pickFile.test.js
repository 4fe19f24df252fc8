import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { pickFile } from './pickFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function letUserPick(text) {
  const file = new File(Paths.cache, 'a.csv');
  file.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'a.csv', uri: file.uri }],
  });
  return file;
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

test('discarding deletes iOS’s copy, and never Android’s original', async () => {
  const file = letUserPick('abc');

  (await pickFile()).discard();

  expect(file.exists).toBe(Platform.select({ ios: false, android: true }));
});
