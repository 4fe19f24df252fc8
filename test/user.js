// What a user does and sees, found by role, label and text.
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fakePickFile, fileHolding } from './fakes/fakeFiles';
import { fakePicker } from './fakes/fakePicker';
import { settle } from './launch';

export const button = (name) => screen.getByRole('button', { name });
export const labelled = (label) => screen.getByLabelText(label);
export const shiftRows = () => screen.queryAllByRole('button', { name: / shift on / });

export async function press(element) {
  fireEvent.press(element);
  await settle();
}

export const tap = (name) => press(button(name));
export const choose = (name) => press(screen.getByRole('radio', { name }));
export const toggle = (name) => press(screen.getByRole('switch', { name }));
export const openTab = (name) => press(labelled(name));

export async function type(label, text) {
  fireEvent.changeText(labelled(label), text);
  await settle();
}

export async function pick(label, value) {
  const field = new RegExp(`^${label}:`);
  if (Platform.OS === 'android') {
    fakePicker.openDialog.mockResolvedValueOnce(value);
    await tap(field);
    return;
  }
  await tap(field);
  await type('Wheel', value);
  await tap('Done');
}

export async function swipe(row) {
  fireEvent(row, 'swipeableWillOpen');
  await settle();
}

export async function finishSetup({ dayRate = '10', overtimeRate = '15' } = {}) {
  await type('Day: Hourly rate', dayRate);
  await type('Overtime rate', overtimeRate);
  await tap('Save');
}

async function fillShift({ shiftType, date, start, end, rest, notes }) {
  if (shiftType) await choose(shiftType);
  if (date) await pick('Date', date);
  if (start) await pick('Start time', start);
  if (end) await pick('End time', end);
  if (rest) await type('Rest (minutes)', rest);
  if (notes) await type('Notes', notes);
}

export async function startShift(fields) {
  await tap('Add shift');
  await fillShift(fields);
}

export async function logShift(fields) {
  await startShift(fields);
  await tap('Save');
}

export async function openNewestShift() {
  await openTab('History');
  await press(shiftRows()[0]);
}

export async function openSetting(name) {
  await openTab('Settings');
  await tap(name);
}

export async function pickBackup(buttonName, content) {
  fakePickFile.mockResolvedValueOnce(fileHolding(content));
  await tap(buttonName);
}

export async function startImport(content) {
  await openTab('Settings');
  await pickBackup(/^Import CSV/, content);
}

export const confirmImport = () => tap(/^Import \d+ shifts?$/);

export async function deleteAllData() {
  await openSetting('Delete all data');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete');
}

export async function moveToNewPhone({ sharedFiles }) {
  await openSetting(/^Export CSV/);
  await deleteAllData();
  await pickBackup('Restore from a backup', sharedFiles.at(-1).text);
  await tap('Save');
  await confirmImport();
}
