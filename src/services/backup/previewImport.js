import { inferShiftTypes, inferStandardMinutes } from '../../domain/inference';
import { calculateShift, haveSameFigures } from '../../domain/pay';
import { indexByName, nameKey } from '../../domain/shiftTypes';
import { createCellReaders } from './cells/cellReaders';
import { readRow } from './readRow';
import { readTable } from './readTable';

// Throws a BackupError if the file as a whole cannot be read.
export function readBackup(csvText, savedShifts) {
  const table = readTable(csvText);
  const cellReaders = createCellReaders(table);
  const knownIds = new Set(savedShifts.map((shift) => shift.id));
  const sorted = { unseenRows: [], duplicateRows: [], invalidRows: [] };

  for (const row of table.rows) {
    const { line } = row;
    const { shift, column, problem } = readRow(row, cellReaders);
    if (problem) {
      sorted.invalidRows.push({ line, column, problem });
    } else if (knownIds.has(shift.id)) {
      sorted.duplicateRows.push({ line, id: shift.id });
    } else {
      knownIds.add(shift.id);
      sorted.unseenRows.push({ line, shift });
    }
  }
  return sorted;
}

function findNewTypes(shifts, shiftTypes) {
  const typesByName = indexByName(shiftTypes);
  return inferShiftTypes(shifts.filter((shift) => !typesByName.has(nameKey(shift.shiftTypeName))));
}

export function previewRows({ unseenRows, duplicateRows, invalidRows }, shiftTypes) {
  const unseenShifts = unseenRows.map((row) => row.shift);
  const newTypes = findNewTypes(unseenShifts, shiftTypes);
  const typesByName = indexByName([...shiftTypes, ...newTypes]);

  const newRows = [];
  const mismatchedLines = [];
  for (const { line, shift } of unseenRows) {
    const shiftType = typesByName.get(nameKey(shift.shiftTypeName));
    const row = { ...shift, standardMinutesSnap: inferStandardMinutes(shift, shiftType) };
    if (!haveSameFigures(row, calculateShift(row))) mismatchedLines.push(line);
    newRows.push(row);
  }
  return { newRows, duplicateRows, invalidRows, mismatchedLines, newTypes };
}

// Says what importing a file would do, and changes nothing.
export function previewImport(csvText, { shifts, shiftTypes }) {
  return previewRows(readBackup(csvText, shifts), shiftTypes);
}
