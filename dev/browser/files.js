import { getDocumentAsync } from 'expo-document-picker';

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

// A page cannot make a PDF, so the preview gives the report's HTML, to open and print.
export function keepReportHtml(name, { html }) {
  return cacheFiles.writeText(`${name}.html`, html);
}

export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;

  const [{ name, size, uri, file }] = assets;
  return {
    name,
    size,
    readBytes: () => file.arrayBuffer(),
    discard: () => URL.revokeObjectURL(uri),
  };
}
