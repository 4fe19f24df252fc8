import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { vacantExport } from './cacheFiles';

// Android would otherwise enlarge the text by the phone's font size, and overflow each page.
const ACTUAL_SIZE = 100;

export async function printPdf(name, { html, paper }) {
  const { width, height } = paper;
  const printed = await printToFileAsync({ html, width, height, textZoom: ACTUAL_SIZE });
  const target = vacantExport(name);
  await new File(printed.uri).move(target);
  return target.uri;
}
