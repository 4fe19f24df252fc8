import { isBlank } from '../../domain/validation/readings';
import { BackupError } from './BackupError';

const LINE_END = /\r\n|\r|\n/;
const OPENING_QUOTE = / *"/y;

// Far longer than any row of a backup, whose longest cell is a note of 500 characters.
const MAX_RECORD_LENGTH = 100000;

// Yields each record as { line, cells }, where `line` is the line on which the record starts.
export function* parseCsv(text, delimiter, firstLine = 1) {
  const restOfCell = new RegExp(`[^${delimiter}\\r\\n]{0,${MAX_RECORD_LENGTH}}`, 'y');
  let position = 0;
  let line = firstLine;

  function take(pattern) {
    pattern.lastIndex = position;
    const taken = pattern.exec(text)?.[0] ?? '';
    position += taken.length;
    return taken;
  }

  function findClosingQuote() {
    let index = text.indexOf('"', position);
    while (index !== -1 && text[index + 1] === '"') index = text.indexOf('"', index + 2);
    return index;
  }

  function readQuotedCell() {
    const end = findClosingQuote();
    if (end === -1) throw new BackupError('unclosedQuote', { line });
    const content = text.slice(position, end);
    position = end + 1;

    const textAfter = take(restOfCell);
    if (isBlank(textAfter)) {
      line += content.split(LINE_END).length - 1;
      return content.replaceAll('""', '"');
    }
    // The cell was not quoted after all. If it ran over a line end, it has swallowed rows.
    if (LINE_END.test(content)) throw new BackupError('unclosedQuote', { line });
    return `"${content}"${textAfter}`;
  }

  function readRecord() {
    const record = { line, cells: [] };
    const limit = position + MAX_RECORD_LENGTH;
    let separator = delimiter;
    while (separator === delimiter) {
      record.cells.push(take(OPENING_QUOTE) ? readQuotedCell() : take(restOfCell));
      if (position >= limit) throw new BackupError('lineTooLong', { line: record.line });
      separator = text[position];
      position += text.startsWith('\r\n', position) ? 2 : 1;
    }
    line += 1;
    return record;
  }

  while (position < text.length) yield readRecord();
}
