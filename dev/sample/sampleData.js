import { firstOfWeek, plusDays, WEEK_START } from '../../src/domain/dates';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createShiftType } from '../../src/domain/shiftTypes';
import { priceAtCurrentRates } from '../../src/domain/snapshots';

const sampleId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

const [DAY, NIGHT, MIXED, SPECIAL] = [
  { kind: 'day', name: 'Day', baseRate: 21.5, defaultRestMinutes: 30 },
  { kind: 'night', name: 'Night', baseRate: 25.75 },
  { kind: 'mixed', name: 'Mixed', baseRate: 23, defaultRestMinutes: 30 },
  { kind: 'special', name: 'Special', baseRate: 28 },
].map((fields, index) => createShiftType({ id: sampleId(`a${index}`), ...fields }));

const EARLY = { type: DAY, startTime: '07:00', endTime: '15:30', lateEndTime: '17:30' };
const LATE = { type: MIXED, startTime: '14:00', endTime: '22:00', lateEndTime: '23:45' };
const OVERNIGHT = { type: NIGHT, startTime: '22:00', endTime: '06:00', lateEndTime: '07:30' };
const TRAINING = { type: SPECIAL, startTime: '09:00', endTime: '13:00', lateEndTime: '14:00' };

// A ward nurse's rota, read backwards from yesterday. Null is a day off.
const ROTA = [OVERNIGHT, EARLY, EARLY, LATE, null, null, OVERNIGHT, LATE, null];
const HOLIDAYS = ['01-01', '05-01', '07-04', '12-25', '12-26'];
const NOTES = ['Covered for Sam', 'Late handover', 'Ward 4 was short-staffed'];

function sampleShift({ number, date, plan, settings }) {
  const ranLate = number % 5 === 1;
  const entry = {
    id: sampleId(number),
    date,
    startTime: plan.startTime,
    endTime: ranLate ? plan.lateEndTime : plan.endTime,
    shiftTypeId: plan.type.id,
    shiftTypeName: plan.type.name,
    restMinutes: plan.type.defaultRestMinutes,
    isHoliday: HOLIDAYS.some((holiday) => date.endsWith(holiday)),
    notes: ranLate ? NOTES[number % NOTES.length] : '',
    createdAt: `${date}T12:00:00.000Z`,
    updatedAt: `${date}T12:00:00.000Z`,
  };
  return priceAtCurrentRates(entry, plan.type, settings);
}

export function createSampleData({ today, count }) {
  const settings = {
    ...DEFAULT_SETTINGS,
    weekStart: WEEK_START.monday,
    biweeklyAnchor: firstOfWeek(today, WEEK_START.monday),
    overtimeRate: 32.25,
    sundayMultiplier: 1.5,
    holidayMultiplier: 2,
  };

  const shifts = [];
  for (let daysAgo = 1; shifts.length < count; daysAgo += 1) {
    const plan = daysAgo % 31 === 0 ? TRAINING : ROTA[(daysAgo - 1) % ROTA.length];
    const date = plusDays(today, -daysAgo);
    if (plan) shifts.push(sampleShift({ number: shifts.length, date, plan, settings }));
  }
  return { settings, shiftTypes: [DAY, NIGHT, MIXED, SPECIAL], shifts: shifts.reverse() };
}
