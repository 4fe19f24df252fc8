import { PAY_MONTH_START_DAY, WEEKLY_HOURS } from '../validation/limits';
import { accept, combine, isBlank } from '../validation/readings';
import {
  readHoursAsMinutes,
  readNumber,
  writeMinutesAsHours,
  writeNumber,
} from '../validation/typedNumbers';

export function fillPayslipOptionsForm(settings, decimalMark) {
  const { homePeriod, payMonthStartDay, intervalMinutes, weeklyLimitMinutes } = settings;
  return {
    homePeriod,
    payMonthStartDay: writeNumber(payMonthStartDay, decimalMark),
    intervalMinutes,
    weeklyHours: weeklyLimitMinutes ? writeMinutesAsHours(weeklyLimitMinutes, decimalMark) : '',
  };
}

function readStartDay({ homePeriod, payMonthStartDay }, decimalMark) {
  if (homePeriod !== 'payMonth') return accept(null);
  return readNumber(payMonthStartDay, PAY_MONTH_START_DAY, decimalMark);
}

function readWeeklyLimit(typed, decimalMark) {
  return isBlank(typed) ? accept(null) : readHoursAsMinutes(typed, WEEKLY_HOURS, decimalMark);
}

export function validatePayslipOptionsForm(form, decimalMark) {
  const { values, problems } = combine({
    homePeriod: accept(form.homePeriod),
    payMonthStartDay: readStartDay(form, decimalMark),
    intervalMinutes: accept(form.intervalMinutes),
    weeklyHours: readWeeklyLimit(form.weeklyHours, decimalMark),
  });
  const { weeklyHours: weeklyLimitMinutes, ...settings } = values;
  return { values: { ...settings, weeklyLimitMinutes }, problems };
}
