import { inferShiftTypes } from './inference';
import { indexByName, nameKey } from './shiftTypes';
import { newestFirst } from './timeline';

// The first types, filled in from the shifts that bear their names, then a custom type for each
// other name.
function restoreTypes(shifts, firstTypes) {
  const unclaimed = indexByName(inferShiftTypes(shifts));
  const restored = [];

  for (const firstType of firstTypes) {
    const { id, kind, name } = firstType;
    const key = nameKey(name);
    if (unclaimed.has(key)) restored.push({ ...unclaimed.get(key), id, kind, name });
    else restored.push({ ...firstType, baseRate: kind === 'day' ? shifts[0].baseRateSnap : null });
    unclaimed.delete(key);
  }
  return [...restored, ...unclaimed.values()];
}

// A different overtime rate may only date from before a raise. It is the type's own if the general
// rate was already being paid by then.
function ownOvertimeRate(shiftType, generalRate, shifts) {
  const key = nameKey(shiftType.name);
  const latest = shifts.find((shift) => nameKey(shift.shiftTypeName) === key);
  if (!latest || latest.overtimeRateSnap === generalRate) return null;

  const wasPaidAlongside = shifts.some(
    (shift) => shift.overtimeRateSnap === generalRate && shift.date < latest.date,
  );
  return wasPaidAlongside ? latest.overtimeRateSnap : null;
}

// What First launch can fill in from a backup's shifts. `firstTypes` begins with Day.
export function restoreSetup(backedUpShifts, firstTypes) {
  const shifts = newestFirst(backedUpShifts);
  const [newest] = shifts;
  const shiftTypes = restoreTypes(shifts, firstTypes);
  const dayOvertimeRate = ownOvertimeRate(shiftTypes[0], newest.overtimeRateSnap, shifts);
  const overtimeRate = dayOvertimeRate ?? newest.overtimeRateSnap;

  return {
    settings: {
      overtimeRate,
      sundayMultiplier: newest.sundayMultSnap,
      holidayMultiplier: newest.holidayMultSnap,
      intervalMinutes: newest.intervalSnap,
    },
    shiftTypes: shiftTypes.map((shiftType) => ({
      ...shiftType,
      overtimeRate: ownOvertimeRate(shiftType, overtimeRate, shifts),
    })),
  };
}
