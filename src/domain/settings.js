export const INTERVALS = [15, 30, 60];

// Stored settings may lack these, and then take these values.
export const OPTIONAL_SETTINGS = {
  lastBackupDate: null,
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
