export const SETTINGS_KEY = 'settings';
export const SHIFT_TYPES_KEY = 'shiftTypes';

// Android cannot read back a value over about 2 MB, so shifts are stored in pages. It also makes
// saving a shift one small, atomic write, however long the history is.
export const PAGE_SIZE = 250;

export function pageKey(index) {
  return index === 0 ? 'shifts' : `shifts.${index + 1}`;
}
