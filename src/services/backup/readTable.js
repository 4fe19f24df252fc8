import { isBlank } from '../../domain/validation/readings';
import { BackupError } from './BackupError';
import { COLUMNS } from './columns';
import { parseCsv } from './parseCsv';

const DELIMITERS = [',', ';', '\t'];
const MAX_ROWS = 50000;

// Room for any title above the header, without searching the whole of a file that has none.
const HEADER_SEARCH_LENGTH = 50000;
const LINE_WITH_ITS_END = /[^\r\n]*(\r\n|\r|\n|$)/g;

const lettersOf = (name) => name.toLowerCase().replace(/[\s"_-]/g, '');

function findColumns(headerCells) {
  const names = headerCells.map(lettersOf);
  const indexes = COLUMNS.map((column) => names.indexOf(lettersOf(column)));
  return indexes.includes(-1) ? null : indexes;
}

function findHeader(csvText) {
  const lines = csvText.slice(0, HEADER_SEARCH_LENGTH).match(LINE_WITH_ITS_END);
  let offset = 0;
  for (const [index, text] of lines.entries()) {
    const delimiter = DELIMITERS.find((candidate) => findColumns(text.split(candidate)));
    if (delimiter) return { delimiter, offset, line: index + 1 };
    offset += text.length;
  }
  throw new BackupError('notABackup');
}

function readLayout(headerCells) {
  const indexes = findColumns(headerCells);
  if (!indexes) throw new BackupError('notABackup');
  return {
    indexes,
    width: headerCells.length,
    // Spaces around a note are part of it, unless the file pads its cells.
    isPadded: headerCells.slice(1).every((cell) => cell.startsWith(' ')),
  };
}

function toRow({ line, cells }, { indexes, width, isPadded }) {
  const texts = {};
  COLUMNS.forEach((column, place) => {
    const text = cells[indexes[place]] ?? '';
    texts[column] = isPadded && cells[1]?.startsWith(' ') ? text.trim() : text;
  });
  return { line, texts, hasStrayCells: !cells.slice(width).every(isBlank) };
}

// Finds the backup's table in a file that a spreadsheet may have saved again. Gives each row's
// texts by column.
export function readTable(fileText) {
  const csvText = fileText.replace(/^\uFEFF/, '');
  const { delimiter, offset, line } = findHeader(csvText);
  const records = parseCsv(csvText.slice(offset), delimiter, line);
  const layout = readLayout(records.next().value.cells);

  const rows = [];
  for (const record of records) {
    if (record.cells.every(isBlank)) continue;
    const row = toRow(record, layout);
    const repeatsHeader = lettersOf(row.texts.date) === 'date';
    if (!repeatsHeader) rows.push(row);
    if (rows.length > MAX_ROWS) throw new BackupError('tooManyRows', { max: MAX_ROWS });
  }
  return { rows, delimiter };
}
