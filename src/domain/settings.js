import { firstOfWeek } from './dates';

export const INTERVALS = [15, 30, 60];

export function defaultSettings({ today, weekStart }) {
  return {
    currencySymbol: '$',
    intervalMinutes: 15,
    overtimeRate: null,
    sundayMultiplier: 1,
    holidayMultiplier: 1,
    homePeriod: 'weekly',
    weekStart,
    biweeklyAnchor: firstOfWeek(today, weekStart),
    analyticsEnabled: false,
    lastBackupDate: null,
  };
}
