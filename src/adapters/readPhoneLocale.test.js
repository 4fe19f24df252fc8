import { getCalendars, getLocales } from 'expo-localization';
import { readPhoneLocale } from './readPhoneLocale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

function readPhoneWith({ firstWeekday = null }) {
  getLocales.mockReturnValue([{ decimalSeparator: null, digitGroupingSeparator: null }]);
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday }]);
  return readPhoneLocale();
}

test('the phone’s weekday 1 is Sunday, which the settings call 7', () => {
  expect(readPhoneWith({ firstWeekday: 1 }).weekStart).toBe(7);
});

test('a phone that reports nothing gets a point, a 24 hour clock and Monday', () => {
  expect(readPhoneWith({})).toMatchObject({
    decimalMark: '.',
    uses24HourClock: true,
    weekStart: 1,
  });
});
