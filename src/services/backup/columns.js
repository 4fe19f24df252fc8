// The backup's columns in order, each with the shift field that it holds.
export const FIELDS = {
  id: 'id',
  date: 'date',
  start: 'startTime',
  end: 'endTime',
  crossesMidnight: 'crossesMidnight',
  type: 'shiftTypeName',
  restMinutes: 'restMinutes',
  holiday: 'isHoliday',
  notes: 'notes',
  workedMinutes: 'workedMinutes',
  overtimeMinutes: 'overtimeMinutes',
  baseRate: 'baseRateSnap',
  overtimeRate: 'overtimeRateSnap',
  sundayMult: 'sundayMultSnap',
  holidayMult: 'holidayMultSnap',
  interval: 'intervalSnap',
  pay: 'pay',
};

export const COLUMNS = Object.keys(FIELDS);
