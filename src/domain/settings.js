import { PAY_PERIOD_KINDS } from './periods';

export const BY_THE_MINUTE = 1;
export const INTERVALS = [15, 30, 60, BY_THE_MINUTE];
export const APPEARANCES = ['system', 'light', 'dark'];

// Stored settings may lack these, and then take these values.
export const OPTIONAL_SETTINGS = {
  appearance: 'system',
  language: 'system',
  lastBackupDate: null,
  payMonthStartDay: null,
  weeklyLimitMinutes: null,
};

// First launch adds the week start and the bi-weekly start date.
export const DEFAULT_SETTINGS = {
  currencySymbol: '$',
  intervalMinutes: 15,
  overtimeRate: null,
  sundayMultiplier: 1,
  holidayMultiplier: 1,
  homePeriod: 'weekly',
  analyticsEnabled: false,
  ...OPTIONAL_SETTINGS,
};

export function isPayslipChoice(value) {
  return value === BY_THE_MINUTE || PAY_PERIOD_KINDS.includes(value);
}
