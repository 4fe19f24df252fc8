// A spreadsheet runs a cell that starts like a formula, unless an apostrophe comes first. Text that
// already starts with apostrophes gets one more too, so that import can always take one off.
const FORMULA_START = /^'*[=+\-@\t\r]/;

export function guardText(text) {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unguardText(text) {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
