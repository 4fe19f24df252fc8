import { endsNextDay } from '../../domain/duration';
import { checkRestFits } from '../../domain/validation/limits';
import { isBlank, refuse } from '../../domain/validation/readings';
import { COLUMNS, FIELDS } from './columns';

const MAY_BE_EMPTY = ['crossesMidnight', 'holiday', 'notes'];

// Gives { shift }, or the row's first mistake as { column, problem }.
export function readRow({ texts, hasStrayCells }, cellReaders) {
  // A comma typed into a cell moves every later cell along by one.
  if (hasStrayCells) return refuse('strayCells');

  const shift = {};
  for (const column of COLUMNS) {
    const text = texts[column];
    if (isBlank(text) && !MAY_BE_EMPTY.includes(column)) return { column, ...refuse('emptyCell') };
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
