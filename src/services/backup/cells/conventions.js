import { accept, refuse } from '../../../domain/validation/readings';

// Spreadsheets write dates and numbers in rival conventions, and 03/11/2026 or 1.250 fits two.
// A text that fits only one proves which the file uses; nothing else is guessed.
//
// A convention maps a text to its value, or to null. Gives a Map from each text to its reading.
export function readByProvenConvention(texts, { conventions, ifUnproven, unreadable, ambiguous }) {
  const valuesByText = new Map();
  const proven = new Set();
  for (const text of new Set(texts)) {
    const readings = conventions.map((read) => read(text));
    const values = readings.filter((value) => value !== null);
    if (values.length === 1) proven.add(conventions[readings.indexOf(values[0])]);
    valuesByText.set(text, values);
  }
  if (proven.size === 0 && ifUnproven) proven.add(ifUnproven);
  const [readAsProven] = proven;

  function readText(text, values) {
    if (values.length === 0) return refuse(unreadable);
    if (values.every((value) => value === values[0])) return accept(values[0]);
    return proven.size === 1 ? accept(readAsProven(text)) : refuse(ambiguous, { text });
  }

  return new Map([...valuesByText].map(([text, values]) => [text, readText(text, values)]));
}
