// Damaged text can still be valid JSON. These checks tell it from what the app stores.
import { isRealDate, WEEK_START } from '../../domain/dates';
import { TIME_PATTERN } from '../../domain/duration';
import { PERIOD_KINDS } from '../../domain/periods';
import { APPEARANCES, INTERVALS } from '../../domain/settings';
import { activeTypes, KINDS } from '../../domain/shiftTypes';

const isText = (value) => typeof value === 'string';
const isFlag = (value) => typeof value === 'boolean';
const isAmount = (value) => typeof value === 'number' && value >= 0;
const isDate = (value) => isText(value) && isRealDate(value);
const isTime = (value) => isText(value) && TIME_PATTERN.test(value);
const oneOf = (choices) => (value) => choices.includes(value);
const optional = (check) => (value) => value === undefined || value === null || check(value);
const listOf = (isItem) => (value) => Array.isArray(value) && value.every(isItem);

function recordOf(checks) {
  const fields = Object.keys(checks);
  return (value) => value !== null && fields.every((field) => checks[field](value[field]));
}

export const isSettings = recordOf({
  currencySymbol: isText,
  intervalMinutes: oneOf(INTERVALS),
  overtimeRate: isAmount,
  sundayMultiplier: isAmount,
  holidayMultiplier: isAmount,
  homePeriod: oneOf(PERIOD_KINDS),
  weekStart: oneOf(Object.values(WEEK_START)),
  biweeklyAnchor: isDate,
  analyticsEnabled: isFlag,
  appearance: oneOf([...APPEARANCES, undefined]),
  language: optional(isText),
  lastBackupDate: optional(isDate),
  payMonthStartDay: optional(isAmount),
  weeklyLimitMinutes: optional(isAmount),
});

const isShiftType = recordOf({
  id: isText,
  name: isText,
  kind: oneOf(KINDS),
  baseRate: isAmount,
  overtimeRate: optional(isAmount),
  standardMinutes: isAmount,
  defaultRestMinutes: isAmount,
  archived: isFlag,
});

const isShift = recordOf({
  id: isText,
  date: isDate,
  startTime: isTime,
  endTime: isTime,
  crossesMidnight: isFlag,
  shiftTypeId: isText,
  shiftTypeName: isText,
  restMinutes: isAmount,
  isHoliday: isFlag,
  notes: isText,
  workedMinutes: isAmount,
  overtimeMinutes: isAmount,
  baseRateSnap: isAmount,
  overtimeRateSnap: isAmount,
  sundayMultSnap: isAmount,
  holidayMultSnap: isAmount,
  intervalSnap: oneOf(INTERVALS),
  standardMinutesSnap: isAmount,
  pay: isAmount,
  createdAt: isText,
  updatedAt: isText,
});

export const isShiftTypeList = (value) =>
  listOf(isShiftType)(value) && activeTypes(value).length > 0;

export const isShiftPage = listOf(isShift);

// Types are written first and removed last, so nothing can rightly be stored without its types.
export function fitTogether({ settings, shiftTypes, pages }) {
  if (settings && shiftTypes.length === 0) return false;
  const typeIds = new Set(shiftTypes.map((shiftType) => shiftType.id));
  return pages.every((page) => page.every((shift) => typeIds.has(shift.shiftTypeId)));
}
