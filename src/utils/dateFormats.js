import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Any day on which no clock changed will do for showing a time.
const PLAIN_DAY = '2001-01-10';

// These always begin a line, where even a Spanish day or month takes a capital.
const CAPITALISED = ['dayAndDate', 'weekdayAndDay', 'weekday', 'monthAndYear', 'monthInitial'];

export function createDateFormats({ uses24HourClock, dateLocale, t }) {
  function write(text, pattern) {
    const written = format(parseISO(text), t(`datePatterns.${pattern}`), { locale: dateLocale });
    return CAPITALISED.includes(pattern) ? written[0].toUpperCase() + written.slice(1) : written;
  }

  const time = (text) => (uses24HourClock ? text : write(`${PLAIN_DAY}T${text}`, 'twelveHourTime'));

  const shortTime = (text) => (uses24HourClock ? text : time(text).replace(':00', ''));

  function range({ from, to }) {
    if (from === to) return write(from, 'date');
    const isOneYear = parseISO(from).getFullYear() === parseISO(to).getFullYear();
    return `${write(from, isOneYear ? 'dayAndMonth' : 'date')} – ${write(to, 'date')}`;
  }

  return {
    date: (date, pattern = 'date') => write(date, pattern),
    time,
    times: ({ startTime, endTime }) => `${time(startTime)}–${time(endTime)}`,
    shortTimes: ({ startTime, endTime }) => `${shortTime(startTime)}–${shortTime(endTime)}`,
    range,
  };
}
