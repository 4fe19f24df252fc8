import { accept, refuse } from '../../../domain/validation/readings';

// Spreadsheets write dates and numbers in rival conventions, and 03/11/2026 or 1.250 fits two.
// A text that fits only one proves which the file uses; nothing else is guessed.
//
// A convention maps a text to its value, or to null. Gives a Map from each text to its reading.
export function readByProvenConvention(texts, { conventions, ifUnproven, unreadable, ambiguous }) {
  const fitsByText = new Map();
  const proven = new Set();
  for (const text of new Set(texts)) {
    const fits = conventions.filter((read) => read(text) !== null);
    if (fits.length === 1) proven.add(fits[0]);
    fitsByText.set(text, fits);
  }
  if (proven.size === 0 && ifUnproven) proven.add(ifUnproven);
  const [readAsProven] = proven;

  function readText(text, fits) {
    if (fits.length === 0) return refuse(unreadable);
    const values = fits.map((read) => read(text));
    if (values.every((value) => value === values[0])) return accept(values[0]);
    return proven.size === 1 ? accept(readAsProven(text)) : refuse(ambiguous, { text });
  }

  return new Map([...fitsByText].map(([text, fits]) => [text, readText(text, fits)]));
}
