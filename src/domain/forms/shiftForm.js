import { isRealDate } from '../dates';
import { checkLength, checkRestFits, MAX_NOTES_LENGTH, REST_MINUTES } from '../validation/limits';
import { accept, combine, refuse } from '../validation/readings';
import { readNumberOr } from '../validation/typedNumbers';

const FIRST_TIMES = { startTime: '09:00', endTime: '17:00' };

export function startShiftForm(date, shiftType) {
  return {
    date,
    ...FIRST_TIMES,
    shiftTypeId: shiftType.id,
    shiftTypeName: shiftType.name,
    restMinutes: String(shiftType.defaultRestMinutes),
    isHoliday: false,
    notes: '',
    isRestChosen: false,
    usesCurrentRates: true,
  };
}

export function fillShiftForm(shift) {
  return {
    date: shift.date,
    startTime: shift.startTime,
    endTime: shift.endTime,
    shiftTypeId: shift.shiftTypeId,
    shiftTypeName: shift.shiftTypeName,
    restMinutes: String(shift.restMinutes),
    isHoliday: shift.isHoliday,
    notes: shift.notes,
    isRestChosen: true,
    usesCurrentRates: false,
  };
}

// A type brings its own rest, but never over one that the user chose.
export function withShiftType(form, shiftType) {
  return {
    ...form,
    shiftTypeId: shiftType.id,
    shiftTypeName: shiftType.name,
    restMinutes: form.isRestChosen ? form.restMinutes : String(shiftType.defaultRestMinutes),
  };
}

function readRest(form, decimalMark) {
  const rest = readNumberOr(0, form.restMinutes, REST_MINUTES, decimalMark);
  return rest.problem ? rest : checkRestFits(rest.value, form);
}

export function validateShiftForm(form, decimalMark) {
  return combine({
    date: isRealDate(form.date) ? accept(form.date) : refuse('notADate'),
    startTime: accept(form.startTime),
    endTime: accept(form.endTime),
    shiftTypeId: accept(form.shiftTypeId),
    shiftTypeName: accept(form.shiftTypeName),
    restMinutes: readRest(form, decimalMark),
    isHoliday: accept(form.isHoliday),
    notes: checkLength(form.notes, MAX_NOTES_LENGTH),
  });
}
