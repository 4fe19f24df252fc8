import { csvOf, HEADER } from '../../../test/backups';
import { readTable } from './readTable';

const ROWS = [{ notes: 'Año nuevo' }, { type: 'Night' }];
const CLEAN = csvOf(ROWS);

const textsOf = (csvText) => readTable(csvText).rows.map((row) => row.texts);

function withEachLine(change) {
  return CLEAN.split('\n')
    .map((line) => change(line.split(',')).join(','))
    .join('\n');
}

test.each([
  ['semicolons', csvOf(ROWS, ';')],
  ['tabs', csvOf(ROWS, '\t')],
  ['a title', `"My shifts,,\n\n${CLEAN}`],
  ['empty rows', CLEAN.replaceAll('\n', '\n,,,\n\n')],
  ['a byte-order mark and quotes', `\uFEFF${withEachLine((cells) => cells.map((c) => `"${c}"`))}`],
  ['its columns reversed', withEachLine((cells) => cells.reverse())],
  ['an extra column', withEachLine((cells) => ['extra', ...cells])],
  ['a space after each comma', CLEAN.replaceAll(',', ', ')],
  ['headings in another case and spacing', CLEAN.replace('baseRate', 'BASE RATE')],
  ['its header repeated', `${CLEAN}\n${HEADER}`],
])('a file with %s reads like a clean one', (_name, csvText) => {
  expect(textsOf(csvText)).toEqual(textsOf(CLEAN));
});

test('a title counts towards the line numbers', () => {
  expect(readTable(`My shifts\r\n\r\n${CLEAN}`).rows[0].line).toBe(4);
});

test.each([
  ['an empty file', ''],
  ['another table', 'name,amount\nRent,800'],
  ['a header that lacks a column', HEADER.replace(',pay', '')],
  ['one endless line', 'x'.repeat(5000000)],
])('%s is not a backup', (_name, csvText) => {
  expect(() => readTable(csvText)).toThrow('Not a shift backup file');
});

test('more than 50,000 rows are refused', () => {
  expect(() => readTable(HEADER + '\nx'.repeat(50001))).toThrow('too many rows');
});
