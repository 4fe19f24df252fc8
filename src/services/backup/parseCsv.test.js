import * as fc from 'fast-check';
import { awkwardText } from '../../../test/arbitraries';
import { parseCsv } from './parseCsv';

const parse = (text) => [...parseCsv(text, ',')];
const cellsOf = (text) => parse(text).map((record) => record.cells);

test('a quoted cell holds commas, quotes and line ends', () => {
  expect(cellsOf('a,"b, ""c""\r\nd",')).toEqual([['a', 'b, "c"\r\nd', '']]);
});

test.each(['\n', '\r\n', '\r'])('%j ends a record', (lineEnd) => {
  expect(cellsOf(`a${lineEnd}b${lineEnd}`)).toEqual([['a'], ['b']]);
});

test.each(['a 2" pipe', '"Big" day'])('the quotes in the bare cell %s are text', (cell) => {
  expect(cellsOf(`${cell},b`)).toEqual([[cell, 'b']]);
});

test('a record is numbered by the line on which it starts', () => {
  expect(parse('"a\nb"\nc').map((record) => record.line)).toEqual([1, 3]);
});

test('a quote that never closes is refused by its line', () => {
  expect(() => parse('a\n"b\nc')).toThrow('A quotation mark on line 2 is not closed');
});

test('an unclosed quote does not swallow the rows up to the next one', () => {
  expect(() => parse('a,"b,1\nc,"d",2')).toThrow('A quotation mark on line 1 is not closed');
});

test.each(['x', ','])('an endless line of %j is refused', (character) => {
  expect(() => parse(character.repeat(5000000))).toThrow('Line 1 is too long');
});

test('any text ends in rows or a clear error', () => {
  function outcomeOf(text) {
    try {
      return cellsOf(text).every((cells) => cells.length > 0) ? 'rows' : 'empty record';
    } catch (error) {
      return error.problem?.code;
    }
  }

  fc.assert(
    fc.property(awkwardText, (text) => {
      expect(['rows', 'unclosedQuote']).toContain(outcomeOf(text));
    }),
    { numRuns: 1000 },
  );
});
