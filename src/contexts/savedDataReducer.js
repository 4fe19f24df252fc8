import { newestFirst } from '../domain/timeline';

export const NOT_OPENED = { status: 'opening', settings: null, shiftTypes: [], shifts: [] };

function withoutIds(shifts, ids) {
  const unwanted = new Set(ids);
  return shifts.filter((shift) => !unwanted.has(shift.id));
}

// Keeps `shifts` newest first, which the rest of the app relies on.
export function savedDataReducer(state, event) {
  switch (event.type) {
    case 'opened':
      return {
        status: 'ready',
        settings: event.settings,
        shiftTypes: event.shiftTypes,
        shifts: newestFirst(event.shifts),
      };
    case 'foundUnreadable':
      return { ...NOT_OPENED, status: 'unreadable', readableText: event.readableText };
    case 'settingsStored':
      return { ...state, settings: event.settings };
    case 'shiftTypesStored':
      return { ...state, shiftTypes: event.shiftTypes };
    case 'shiftsStored': {
      const ids = event.shifts.map((shift) => shift.id);
      return { ...state, shifts: newestFirst([...withoutIds(state.shifts, ids), ...event.shifts]) };
    }
    case 'shiftsRemoved':
      return { ...state, shifts: withoutIds(state.shifts, event.ids) };
    default:
      throw new Error(`Unknown event: ${event.type}`);
  }
}
