import { File, Paths } from 'expo-file-system';
import { cacheFiles } from './cacheFiles';

test('exporting twice under one name keeps the newer text', async () => {
  await cacheFiles.writeText('backup.csv', 'old');

  const uri = await cacheFiles.writeText('backup.csv', 'new');

  expect(await new File(uri).text()).toBe('new');
});

test('a full disk rejects', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left');
  });

  await expect(cacheFiles.writeText('backup.csv', 'text')).rejects.toThrow('No space left');
});

test.each(['Exports', 'Print'])('clearing deletes files in %s', async (folder) => {
  const file = new File(Paths.cache, folder, 'left-behind');
  file.create({ intermediates: true });

  await cacheFiles.clear();

  expect(file.exists).toBe(false);
});
