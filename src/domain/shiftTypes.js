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

// Two names with the same key are the same name.
export function nameKey(name) {
  return name.trim().normalize('NFKC').toLowerCase();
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

// The first types that still bear a name the app gave them, each under its name from `nameOf`.
export function renamedFirstTypes(shiftTypes, { givenNamesOf, nameOf }) {
  const taken = indexByName(shiftTypes);
  return shiftTypes
    .filter(({ kind, name }) => FIRST_KINDS.includes(kind) && givenNamesOf(kind).includes(name))
    .map((shiftType) => ({ ...shiftType, name: nameOf(shiftType.kind) }))
    .filter(({ name }) => !taken.has(nameKey(name)));
}
