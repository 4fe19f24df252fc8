const namesByUrl = new Map();

export const cacheFiles = {
  async writeText(name, text) {
    const url = URL.createObjectURL(new Blob([text]));
    namesByUrl.set(url, name);
    return url;
  },

  async clear() {
    for (const url of namesByUrl.keys()) URL.revokeObjectURL(url);
    namesByUrl.clear();
  },
};

export async function downloadFile({ uri }) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = namesByUrl.get(uri);
  link.click();
  return true;
}
