import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../dev/memoryStorage';
import { toStoredTexts } from '../dev/storedTexts';
import { NOT_OPENED, savedDataReducer } from '../src/contexts/savedDataReducer';
import { prepareImport } from '../src/services/backup/prepareImport';
import { previewImport } from '../src/services/backup/previewImport';
import { createStore } from '../src/services/storage/store';
import { buildSettings, DAY, NIGHT } from './builders';

export function storageHolding({ settings, shiftTypes = [DAY, NIGHT], shifts = [] } = {}) {
  return createMemoryStorage(
    toStoredTexts({ settings: buildSettings(settings), shiftTypes, shifts }),
  );
}

// Opens storage as a launch does, without the screens. `shown()` is what they would be given.
export async function openStore(storage) {
  let state = NOT_OPENED;
  const store = createStore(storage, (event) => {
    state = savedDataReducer(state, event);
  });
  await store.open();
  return { store, shown: () => state };
}

export async function shownAfterRestart(storage) {
  return (await openStore(storage)).shown();
}

export const isWrite = ({ call }) => call !== 'getItem';

export async function newestStoredShift(storage) {
  return (await shownAfterRestart(storage)).shifts[0];
}

// Makes one coming write fail, counting from 1. Gives a function that says whether it has.
export function failWriteNumber(storage, number) {
  let count = 0;
  storage.failWhen((made) => {
    if (isWrite(made)) count += 1;
    return isWrite(made) && count === number;
  });
  return () => number > 0 && count >= number;
}

export function importInto({ store, shown }, csvText) {
  const preview = previewImport(csvText, shown());
  const now = new Date().toISOString();
  return store.importShifts(prepareImport(preview, { ...shown(), newId: randomUUID, now }));
}
