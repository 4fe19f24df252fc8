import { pageKey, PAGE_SIZE, SETTINGS_KEY, SHIFT_TYPES_KEY } from '../src/services/storage/keys';

// The text under each storage key for this data, to start a storage from.
export function toStoredTexts({ settings, shiftTypes, shifts }) {
  const texts = {
    [SETTINGS_KEY]: JSON.stringify(settings),
    [SHIFT_TYPES_KEY]: JSON.stringify(shiftTypes),
  };
  for (let index = 0; index * PAGE_SIZE < shifts.length; index += 1) {
    texts[pageKey(index)] = JSON.stringify(
      shifts.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE),
    );
  }
  return texts;
}
