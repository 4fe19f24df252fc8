import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

// Resolves to null if the user cancels.
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({
    // Android labels CSV files with several types, and greys out any that were not asked for.
    type: '*/*',
    // A copy would be made in full before the file's size could be checked.
    copyToCacheDirectory: false,
  });
  if (canceled) return null;

  const [{ name, uri }] = assets;
  const file = new File(uri);

  // iOS always hands over a copy. Android hands over the user's own file, which must stay.
  function discard() {
    if (Platform.OS === 'ios') file.delete();
  }

  return { name, size: file.size, readBytes: () => file.bytes(), discard };
}
