import { previewImport } from '../src/services/backup/previewImport';
import { DAY, MONDAY, NIGHT } from './builders';

// Written out, so that a change to the format fails a test.
export const HEADER =
  'id,date,start,end,crossesMidnight,type,restMinutes,holiday,notes,workedMinutes,overtimeMinutes,baseRate,overtimeRate,sundayMult,holidayMult,interval,pay';

const DAY_SHIFT_CELLS = {
  date: MONDAY,
  start: '08:00',
  end: '16:00',
  crossesMidnight: 'false',
  type: 'Day',
  restMinutes: '0',
  holiday: 'false',
  notes: '',
  workedMinutes: '480',
  overtimeMinutes: '0',
  baseRate: '10',
  overtimeRate: '15',
  sundayMult: '1',
  holidayMult: '1',
  interval: '15',
  pay: '80',
};

// A backup with one line for each of `rows`, which give the cells that differ from a plain day.
export function csvOf(rows, delimiter = ',') {
  const lines = rows.map((cells, index) =>
    Object.values({ id: `row-${index + 1}`, ...DAY_SHIFT_CELLS, ...cells }).join(delimiter),
  );
  return [HEADER.replaceAll(',', delimiter), ...lines].join('\n');
}

export function previewOf(csvText, saved) {
  return previewImport(csvText, { shifts: [], shiftTypes: [DAY, NIGHT], ...saved });
}

// A shift without the fields that a backup has no column for.
export function asBackedUp({ shiftTypeId, standardMinutesSnap, createdAt, updatedAt, ...fields }) {
  return fields;
}
