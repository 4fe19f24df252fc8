import { isRealDate } from '../../../domain/dates';
import { readByProvenConvention } from './conventions';

const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})$/;
const MIDNIGHT = /[ T]0?0:00(:00)?$/;

function toDate(year, month, day) {
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isRealDate(date) ? date : null;
}

function readDate(cell, isDayFirst) {
  const text = cell.trim().replace(MIDNIGHT, '');
  const yearFirst = text.match(YEAR_FIRST);
  if (yearFirst) return toDate(...yearFirst.slice(1));

  const yearLast = text.match(YEAR_LAST);
  if (!yearLast) return null;
  const [, first, second, year] = yearLast;
  return isDayFirst ? toDate(year, second, first) : toDate(year, first, second);
}

const dayFirst = (text) => readDate(text, true);
const monthFirst = (text) => readDate(text, false);

export function readDates(texts) {
  return readByProvenConvention(texts, {
    conventions: [dayFirst, monthFirst],
    unreadable: 'notADate',
    ambiguous: 'ambiguousDate',
  });
}
