import { withoutId } from '../../domain/lists';
import { pageKey, PAGE_SIZE, SETTINGS_KEY, SHIFT_TYPES_KEY } from './keys';
import { createQueue } from './queue';
import { readAll } from './readAll';

const holds = (records, id) => records.some((record) => record.id === id);

function withRecord(records, record) {
  if (!holds(records, record.id)) return [...records, record];
  return records.map((other) => (other.id === record.id ? record : other));
}

// The only code that writes to storage. It reports a change to `dispatch` only once it is
// written, so the screens show what is stored even when a longer change fails half way.
// Changes to several keys go in an order that is safe to cut short and to repeat.
export function createStore(storage, dispatch) {
  let stored = null;
  let isWritable = false;

  async function open() {
    const result = await readAll(storage);
    stored = result.stored;
    isWritable = result.isWhole;
    if (result.isWhole) reportOpened();
    else dispatch({ type: 'foundUnreadable', readableText: result.readableText });
  }

  function reportOpened() {
    const { settings, shiftTypes, pages } = stored;
    dispatch({ type: 'opened', settings, shiftTypes, shifts: pages.flat() });
  }

  // Once for a whole run of pages, since each report renders every open screen.
  function reportPages() {
    dispatch({ type: 'pagesChanged', shifts: stored.pages.flat() });
  }

  async function write(key, value) {
    if (!isWritable) throw new Error('Refusing to write over data that could not be read');
    await storage.setItem(key, JSON.stringify(value));
  }

  async function writeSettings(settings) {
    await write(SETTINGS_KEY, settings);
    stored.settings = settings;
    dispatch({ type: 'settingsStored', settings });
  }

  async function writeShiftTypes(shiftTypes) {
    await write(SHIFT_TYPES_KEY, shiftTypes);
    stored.shiftTypes = shiftTypes;
    dispatch({ type: 'shiftTypesStored', shiftTypes });
  }

  async function writePage(index, shifts) {
    await write(pageKey(index), shifts);
    stored.pages[index] = shifts;
  }

  function pageHolding(id) {
    const index = stored.pages.findIndex((page) => holds(page, id));
    return index === -1 ? null : { index, shifts: stored.pages[index] };
  }

  function pageWithRoom() {
    const index = stored.pages.length - 1;
    const shifts = stored.pages[index];
    return shifts && shifts.length < PAGE_SIZE
      ? { index, shifts }
      : { index: index + 1, shifts: [] };
  }

  async function finishSetup({ settings, shiftTypes }) {
    await writeShiftTypes(shiftTypes);
    await writeSettings(settings);
  }

  async function saveShift(shift) {
    const page = pageHolding(shift.id) ?? pageWithRoom();
    await writePage(page.index, withRecord(page.shifts, shift));
    dispatch({ type: 'shiftStored', shift });
  }

  async function deleteShift(id) {
    const page = pageHolding(id);
    if (!page) return;
    await writePage(page.index, withoutId(page.shifts, id));
    dispatch({ type: 'shiftRemoved', id });
  }

  // Skips shifts that are already stored, and tells `onProgress` how many of them all now are.
  async function importShifts({ addedTypes, shifts }, onProgress) {
    if (addedTypes.length > 0) await writeShiftTypes([...stored.shiftTypes, ...addedTypes]);

    const storedIds = new Set(stored.pages.flat().map((shift) => shift.id));
    const waiting = shifts.filter((shift) => !storedIds.has(shift.id));
    try {
      while (waiting.length > 0) {
        const page = pageWithRoom();
        const batch = waiting.splice(0, PAGE_SIZE - page.shifts.length);
        await writePage(page.index, [...page.shifts, ...batch]);
        onProgress?.(shifts.length - waiting.length);
      }
    } finally {
      reportPages();
    }
  }

  async function deleteAll() {
    try {
      while (stored.pages.length > 0) {
        await storage.removeItem(pageKey(stored.pages.length - 1));
        stored.pages.pop();
      }
    } finally {
      reportPages();
    }

    await storage.removeItem(SETTINGS_KEY);
    stored.settings = null;
    dispatch({ type: 'settingsStored', settings: null });

    await storage.removeItem(SHIFT_TYPES_KEY);
    stored.shiftTypes = [];
    isWritable = true;
    reportOpened();
  }

  const queued = createQueue();
  return {
    open: queued(open),
    finishSetup: queued(finishSetup),
    updateSettings: queued((changes) => writeSettings({ ...stored.settings, ...changes })),
    saveShiftType: queued((type) => writeShiftTypes(withRecord(stored.shiftTypes, type))),
    deleteShiftType: queued((id) => writeShiftTypes(withoutId(stored.shiftTypes, id))),
    saveShift: queued(saveShift),
    deleteShift: queued(deleteShift),
    importShifts: queued(importShifts),
    deleteAll: queued(deleteAll),
    currentSettings: () => stored?.settings,
  };
}
