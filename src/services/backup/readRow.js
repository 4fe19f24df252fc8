import { endsNextDay } from '../../domain/duration';
import { checkRestFits } from '../../domain/validation/limits';
import { isBlank, refuse } from '../../domain/validation/readings';
import { COLUMNS, FIELDS } from './columns';

// Gives { shift }, or the row's first mistake as { column, problem }.
export function readRow({ texts, hasStrayCells }, cellReaders) {
  // A comma typed into a note moves every later cell along by one.
  if (hasStrayCells) return { column: 'notes', ...refuse('strayCells') };

  const shift = {};
  for (const column of COLUMNS) {
    const text = texts[column];
    if (column !== 'notes' && isBlank(text)) return { column, ...refuse('emptyCell') };
    const { value, problem } = cellReaders[column](text);
    if (problem) return { column, problem };
    shift[FIELDS[column]] = value;
  }

  const rest = checkRestFits(shift.restMinutes, shift);
  if (rest.problem) return { column: 'restMinutes', ...rest };
  if (shift.overtimeMinutes > shift.workedMinutes) {
    return { column: 'overtimeMinutes', ...refuse('overtimePastWorked') };
  }
  return { shift: { ...shift, crossesMidnight: endsNextDay(shift) } };
}
