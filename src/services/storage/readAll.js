import { OPTIONAL_SETTINGS } from '../../domain/settings';
import { pageKey, SETTINGS_KEY, SHIFT_TYPES_KEY } from './keys';
import { fitTogether, isSettings, isShiftPage, isShiftTypeList } from './shapes';

// Storage that rejects every read never reports a missing page, so the search needs an end.
// This many pages hold four centuries of work.
const MAX_DAMAGED_PAGES = 400;

// iOS reads a page whose file is lost as missing. Looking further tells that gap from the end.
const MISSING_PAGES_AT_THE_END = 4;

async function readEntry(storage, key, hasRightShape) {
  let text = null;
  try {
    text = await storage.getItem(key);
    if (text === null) return { key, isMissing: true };
    const value = JSON.parse(text);
    return hasRightShape(value) ? { key, text, value } : { key, text, isDamaged: true };
  } catch {
    return { key, text, isDamaged: true };
  }
}

async function readPages(storage) {
  const pages = [];
  let damagedCount = 0;
  let missingInARow = 0;
  while (damagedCount < MAX_DAMAGED_PAGES && missingInARow < MISSING_PAGES_AT_THE_END) {
    const page = await readEntry(storage, pageKey(pages.length), isShiftPage);
    missingInARow = page.isMissing ? missingInARow + 1 : 0;
    if (page.isDamaged) damagedCount += 1;
    pages.push(page);
  }
  return pages.slice(0, pages.length - missingInARow);
}

function joinReadableText(entries) {
  return entries
    .filter((entry) => entry.text)
    .map((entry) => `${entry.key}\n${entry.text}\n`)
    .join('\n');
}

export async function readAll(storage) {
  const settings = await readEntry(storage, SETTINGS_KEY, isSettings);
  const shiftTypes = await readEntry(storage, SHIFT_TYPES_KEY, isShiftTypeList);
  const pages = await readPages(storage);

  const entries = [settings, shiftTypes, ...pages];
  const stored = {
    settings: settings.value ? { ...OPTIONAL_SETTINGS, ...settings.value } : null,
    shiftTypes: shiftTypes.value ?? [],
    pages: pages.map((page) => page.value ?? []),
  };
  const hasGap = pages.some((page) => page.isMissing);
  if (hasGap || entries.some((entry) => entry.isDamaged) || !fitTogether(stored)) {
    return { stored, isWhole: false, readableText: joinReadableText(entries) };
  }
  return { stored, isWhole: true };
}
