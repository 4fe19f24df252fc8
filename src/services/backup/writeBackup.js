import { oldestFirst } from '../../domain/timeline';
import { COLUMNS, FIELDS } from './columns';
import { guardText } from './formulaGuard';

// Without it Excel does not take the file for UTF-8, and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet may split on a semicolon or a tab too, and may trim a bare cell.
const NEEDS_QUOTES = /[",;\t\r\n]|^\s|\s$/;

function writeCell(value) {
  const text = guardText(String(value));
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

function writeRow(shift) {
  const values = { ...shift, pay: shift.pay.toFixed(2) };
  return COLUMNS.map((column) => writeCell(values[FIELDS[column]])).join(',');
}

export function writeBackup(shifts) {
  const lines = [COLUMNS.join(','), ...oldestFirst(shifts).map(writeRow)];
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
