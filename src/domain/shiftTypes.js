import { KIND_BY_FIRST_NAME } from '../i18n/firstTypeNames';

export const FIRST_KINDS = ['day', 'night', 'mixed', 'special'];
export const KINDS = [...FIRST_KINDS, 'custom'];
export const DEFAULT_STANDARD_MINUTES = 480;

export function createShiftType(fields) {
  return {
    name: '',
    kind: 'custom',
    baseRate: null,
    overtimeRate: null,
    standardMinutes: DEFAULT_STANDARD_MINUTES,
    defaultRestMinutes: 0,
    archived: false,
    ...fields,
  };
}

const plainForm = (name) => name.trim().normalize('NFKC').toLowerCase();
const KIND_BY_PLAIN_NAME = new Map(
  [...KIND_BY_FIRST_NAME].map(([name, kind]) => [plainForm(name), kind]),
);

// Two names with the same key are the same name. That includes Day and Día, so that a backup finds
// its types whatever the language.
export function nameKey(name) {
  const plain = plainForm(name);
  return KIND_BY_PLAIN_NAME.get(plain) ?? plain;
}

export function indexByName(shiftTypes) {
  return new Map(shiftTypes.map((shiftType) => [nameKey(shiftType.name), shiftType]));
}

export function findShiftType(shiftTypes, id) {
  return shiftTypes.find((shiftType) => shiftType.id === id);
}

export function kindOf({ shiftTypeId }, shiftTypes) {
  return findShiftType(shiftTypes, shiftTypeId).kind;
}

export function activeTypes(shiftTypes) {
  return shiftTypes.filter((shiftType) => !shiftType.archived);
}

export function typesOfferedFor(savedShift, shiftTypes) {
  return shiftTypes.filter(({ id, archived }) => !archived || id === savedShift?.shiftTypeId);
}

export function isLastActiveType(shiftType, shiftTypes) {
  return activeTypes(shiftTypes).every((active) => active.id === shiftType.id);
}

export function isTypeInUse(shiftType, shifts) {
  return shifts.some((shift) => shift.shiftTypeId === shiftType.id);
}

export function overtimeRateOf(shiftType, settings) {
  return shiftType.overtimeRate ?? settings.overtimeRate;
}
