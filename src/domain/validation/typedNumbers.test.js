import { RATE, REST_MINUTES, STANDARD_HOURS } from './limits';
import { readHoursAsMinutes, readNumber, writeMinutesAsHours, writeNumber } from './typedNumbers';

test.each([
  ['12,50', '.', 12.5],
  ['12.50', ',', 12.5],
  ['16.125', '.', 16.125],
  ['16,125', ',', 16.125],
  ['55,1088', '.', 55.1088],
  [' 12 ', '.', 12],
  ['.5', '.', 0.5],
  ['12.', '.', 12],
  ['0', '.', 0],
])('"%s" on a phone whose mark is "%s" reads as %d', (text, mark, value) => {
  expect(readNumber(text, RATE, mark)).toEqual({ value });
});

test.each([
  ['5,000', '.', 'thousandsSeparator'],
  ['5.000', ',', 'thousandsSeparator'],
  ['5 000', ',', 'thousandsSeparator'],
  ['1,234.50', '.', 'thousandsSeparator'],
  ['', '.', 'numberMissing'],
  ['$12', '.', 'notANumber'],
  ['1e3', '.', 'notANumber'],
  ['-1', '.', 'outOfRange'],
  ['100000.01', '.', 'outOfRange'],
  ['1.23456', '.', 'tooManyDecimals'],
])('"%s" on a phone whose mark is "%s" is refused as %s', (text, mark, code) => {
  expect(readNumber(text, RATE, mark).problem.code).toBe(code);
});

test('minutes must be whole', () => {
  expect(readNumber('1.5', REST_MINUTES, '.').problem.code).toBe('notWhole');
});

test('a form is filled with the phone’s own mark', () => {
  expect(writeNumber(16.125, ',')).toBe('16,125');
});

test('every number of minutes in a day survives being shown as hours', () => {
  for (let minutes = 0; minutes <= 1440; minutes += 1) {
    const text = writeMinutesAsHours(minutes, '.');

    expect(readHoursAsMinutes(text, STANDARD_HOURS, '.').value).toBe(minutes);
  }
});
