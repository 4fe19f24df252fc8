import { Directory, File, Paths } from 'expo-file-system';

// Exports go in the cache because that is the only private folder that Android can share from.
const EXPORTS_FOLDER = 'Exports';

// expo-print leaves a report in its own folder if the app is closed half way.
const FOLDERS_WITH_USER_DATA = [EXPORTS_FOLDER, 'Print'];

export function vacantExport(name) {
  const folder = new Directory(Paths.cache, EXPORTS_FOLDER);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  if (file.exists) file.delete();
  return file;
}

export const cacheFiles = {
  async writeText(name, text) {
    const file = vacantExport(name);
    file.create();
    file.write(text);
    return file.uri;
  },

  async clear() {
    for (const name of FOLDERS_WITH_USER_DATA) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
