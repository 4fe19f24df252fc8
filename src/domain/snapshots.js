import { calculateShift, haveSameFigures } from './pay';
import { overtimeRateOf } from './shiftTypes';

function snapshotRates(shiftType, settings) {
  return {
    baseRateSnap: shiftType.baseRate,
    overtimeRateSnap: overtimeRateOf(shiftType, settings),
    sundayMultSnap: settings.sundayMultiplier,
    holidayMultSnap: settings.holidayMultiplier,
    intervalSnap: settings.intervalMinutes,
    standardMinutesSnap: shiftType.standardMinutes,
  };
}

export function hasCurrentRates(shift, shiftType, settings) {
  const current = snapshotRates(shiftType, settings);
  return Object.keys(current).every((field) => shift[field] === current[field]);
}

// An entry is what the user fills in: date, times, type, rest, holiday and notes.
export function priceAtCurrentRates(entry, shiftType, settings) {
  const shift = { ...entry, ...snapshotRates(shiftType, settings) };
  return { ...shift, ...calculateShift(shift) };
}

export function priceAtSavedRates(entry, savedShift) {
  const shift = { ...savedShift, ...entry };
  const figures = calculateShift(shift);

  // An imported shift may hold figures that the formula would not give. They stand until an edit
  // changes what the formula gives.
  if (haveSameFigures(figures, calculateShift(savedShift))) {
    return { ...shift, crossesMidnight: figures.crossesMidnight };
  }
  return { ...shift, ...figures };
}
