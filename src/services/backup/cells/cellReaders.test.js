import { csvOf, previewOf } from '../../../../test/backups';

function readColumn(column, field, texts, delimiter = ';') {
  const rows = texts.map((text) => ({ [column]: text }));
  const { newRows, invalidRows } = previewOf(csvOf(rows, delimiter));
  return [...newRows.map((row) => row[field]), ...invalidRows.map((row) => row.problem.code)];
}

describe('dates', () => {
  const datesIn = (...texts) => readColumn('date', 'date', texts);

  test('a day past the 12th proves that days come first', () => {
    expect(datesIn('02/11/2026', '26/11/2026')).toEqual(['2026-11-02', '2026-11-26']);
  });

  test('a day past the 12th proves that months come first', () => {
    expect(datesIn('11/2/26', '11/26/26')).toEqual(['2026-11-02', '2026-11-26']);
  });

  test('an order that nothing proves is not guessed', () => {
    expect(datesIn('02/11/2026')).toEqual(['ambiguousDate']);
  });

  test('a file that mixes both orders proves neither', () => {
    expect(datesIn('26/11/2026', '11/27/2026', '02/11/2026').at(-1)).toBe('ambiguousDate');
  });
});

describe('numbers', () => {
  const ratesIn = (texts, delimiter) => readColumn('baseRate', 'baseRateSnap', texts, delimiter);

  test.each([
    ['16,15', 16.15],
    ['16,125', 16.125],
    ['1.250,50', 1250.5],
    ['$1,250.50', 1250.5],
    ['1 250,5 €', 1250.5],
  ])('%s is %d', (text, number) => {
    expect(ratesIn([text])).toEqual([number]);
  });

  test('a decimal comma elsewhere proves that 5.000 is five thousand', () => {
    expect(ratesIn(['5.000', '1,5'])).toEqual([5000, 1.5]);
  });

  test('5.000 between semicolons is not guessed', () => {
    expect(ratesIn(['5.000'])).toEqual(['ambiguousNumber']);
  });

  test('16.125 between commas has the format’s own decimal point', () => {
    expect(ratesIn(['16.125'], ',')).toEqual([16.125]);
  });
});

test.each([
  ['8:00', '08:00'],
  ['08:00:00', '08:00'],
  ['8:00 PM', '20:00'],
  ['12:30:00 AM', '00:30'],
  ['12:30:00 p. m.', '12:30'],
  ['13:00 PM', 'notATime'],
  ['08:00:30', 'notATime'],
])('the time %s reads as %s', (text, reading) => {
  expect(readColumn('start', 'startTime', [text])).toEqual([reading]);
});

test.each([
  ['TRUE', true],
  ['VERDADERO', true],
  ['1', true],
  ['FALSO', false],
  ['', false],
  ['maybe', 'notAFlag'],
])('the flag %j reads as %s', (text, reading) => {
  expect(readColumn('holiday', 'isHoliday', [text])).toEqual([reading]);
});
