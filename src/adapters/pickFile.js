import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

// Resolves to null if the user cancels. The picker leaves a copy in the cache, which `discard`
// deletes.
export async function pickFile() {
  // Android labels CSV files with several types, and greys out any that were not asked for.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;

  const [{ name, uri }] = assets;
  const copy = new File(uri);
  return { name, size: copy.size, readBytes: () => copy.bytes(), discard: () => copy.delete() };
}
