// A cache and a share sheet. `sharedFiles` lists what the user sent, for tests to read.
export function createFakeFiles() {
  const cache = new Map();
  const sharedFiles = [];

  async function writeText(name, text) {
    const uri = `file:///cache/${name}`;
    cache.set(uri, { name, text });
    return uri;
  }

  return {
    cache,
    sharedFiles,
    cacheFiles: { writeText, clear: async () => cache.clear() },
    shareFile: jest.fn(async ({ uri, mimeType }) => {
      sharedFiles.push({ ...cache.get(uri), mimeType });
      return true;
    }),
  };
}
