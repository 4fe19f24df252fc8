import { withoutId } from '../domain/lists';
import { newestFirst, withShift } from '../domain/timeline';

export const NOT_OPENED = { status: 'opening', settings: null, shiftTypes: [], shifts: [] };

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
    case 'shiftStored':
      return { ...state, shifts: withShift(state.shifts, event.shift) };
    case 'shiftRemoved':
      return { ...state, shifts: withoutId(state.shifts, event.id) };
    case 'pagesChanged':
      return { ...state, shifts: newestFirst(event.shifts) };
    default:
      throw new Error(`Unknown event: ${event.type}`);
  }
}
