import { nameKey } from '../shiftTypes';
import {
  checkName,
  MAX_TYPE_NAME_LENGTH,
  RATE,
  REST_MINUTES,
  STANDARD_HOURS,
} from '../validation/limits';
import { combine, refuse } from '../validation/readings';
import {
  readHoursAsMinutes,
  readNumber,
  readNumberOr,
  writeMinutesAsHours,
  writeNumber,
} from '../validation/typedNumbers';

export function fillShiftTypeForm({ standardMinutes, ...shiftType }, decimalMark) {
  return {
    ...shiftType,
    baseRate: writeNumber(shiftType.baseRate, decimalMark),
    overtimeRate: writeNumber(shiftType.overtimeRate, decimalMark),
    standardHours: writeMinutesAsHours(standardMinutes, decimalMark),
    defaultRestMinutes: String(shiftType.defaultRestMinutes),
  };
}

function readUniqueName(typed, otherTypes) {
  const name = checkName(typed, MAX_TYPE_NAME_LENGTH);
  const namesake = otherTypes.find((other) => nameKey(other.name) === nameKey(typed));
  if (name.problem || !namesake) return name;
  return refuse(namesake.archived ? 'nameArchived' : 'nameTaken');
}

export function validateShiftTypeForm(form, otherTypes, decimalMark) {
  const { values, problems } = combine({
    name: readUniqueName(form.name, otherTypes),
    baseRate: readNumber(form.baseRate, RATE, decimalMark),
    overtimeRate: readNumberOr(null, form.overtimeRate, RATE, decimalMark),
    standardHours: readHoursAsMinutes(form.standardHours, STANDARD_HOURS, decimalMark),
    defaultRestMinutes: readNumberOr(0, form.defaultRestMinutes, REST_MINUTES, decimalMark),
  });
  const { standardHours: standardMinutes, ...shiftType } = { ...form, ...values };
  return { values: { ...shiftType, standardMinutes }, problems };
}
