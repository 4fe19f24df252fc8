import { US_PHONE } from '../../test/builders';
import { createLocale } from './locale';

function formatOn(phone, language = 'en') {
  return createLocale({ phoneLocale: { ...US_PHONE, ...phone }, language, currencySymbol: '$' })
    .format;
}

test('an amount is the symbol, then two decimals', () => {
  expect(formatOn().money(1183.2)).toBe('$1,183.20');
});

test('an amount uses the phone’s separators', () => {
  expect(formatOn({ decimalMark: ',', groupMark: '.' }).money(12345678)).toBe('$12.345.678,00');
});

test('a rate keeps its four decimals', () => {
  expect(formatOn().rate(55.1088)).toBe('$55.1088');
});

test.each([
  [0, '0 h'],
  [270, '4.5 h'],
  [465, '7.75 h'],
  [337, '5.62 h'],
])('%i minutes show as %s', (minutes, text) => {
  expect(formatOn().hours(minutes)).toBe(text);
});

test.each([
  ['00:30', '12:30 AM'],
  ['22:00', '10:00 PM'],
])('on a 12-hour phone, %s shows as %s', (time, text) => {
  expect(formatOn({ uses24HourClock: false }).time(time)).toBe(text);
});
