// A cache, a printer, a file picker and a share sheet. `sharedFiles` lists what the user sent, for
// tests to read. A "PDF" holds its report's HTML.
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
    printPdf: jest.fn((name, { html }) => writeText(name, html)),
    pickFile: fakePickFile,
    shareFile: jest.fn(async ({ uri, mimeType }) => {
      sharedFiles.push({ ...cache.get(uri), mimeType });
      return true;
    }),
  };
}

// The user cancels unless a test queues a file.
export const fakePickFile = jest.fn(async () => null);

export function fileHolding(content) {
  const bytes = Uint8Array.from(Buffer.from(content));
  return {
    name: 'backup.csv',
    size: bytes.length,
    readBytes: jest.fn(async () => bytes),
    discard: jest.fn(),
  };
}
