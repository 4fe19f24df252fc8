import { indexByName, nameKey } from '../../domain/shiftTypes';

// Turns a confirmed preview into records to store. An earlier try may have made some of its types.
export function prepareImport({ newRows, newTypes }, { shiftTypes, newId, now }) {
  const savedByName = indexByName(shiftTypes);
  const addedTypes = newTypes
    .filter((shiftType) => !savedByName.has(nameKey(shiftType.name)))
    .map((shiftType) => ({ ...shiftType, id: newId() }));
  const typesByName = indexByName([...shiftTypes, ...addedTypes]);

  const shifts = newRows.map((row) => ({
    ...row,
    shiftTypeId: typesByName.get(nameKey(row.shiftTypeName)).id,
    createdAt: now,
    updatedAt: now,
  }));
  return { addedTypes, shifts };
}
