import { isRealDate } from '../dates';
import { lastTimesOf } from '../habits';
import { checkLength, checkRestFits, MAX_NOTES_LENGTH, REST_MINUTES } from '../validation/limits';
import { accept, combine, refuse } from '../validation/readings';
import { readNumberOr } from '../validation/typedNumbers';

export function startShiftForm(date, { shiftType, startTime, endTime, restMinutes }) {
  return {
    date,
    startTime,
    endTime,
    shiftTypeId: shiftType.id,
    shiftTypeName: shiftType.name,
    restMinutes: String(restMinutes),
    isHoliday: false,
    notes: '',
    areTimesChosen: false,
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
    areTimesChosen: true,
    isRestChosen: true,
    usesCurrentRates: false,
  };
}

// A type brings its last times and its own rest, but never over what the user chose.
export function withShiftType(form, shiftType, shifts) {
  const times = form.areTimesChosen ? null : lastTimesOf(shiftType, shifts);
  return {
    ...form,
    ...times,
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
