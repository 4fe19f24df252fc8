import { randomUUID } from 'node:crypto';
import { US_PHONE } from '../builders';
import { createFakeFiles } from './fakeFiles';
import { fakePicker } from './fakePicker';

export function createFakeAdapters({ storage, phoneLocale }) {
  return {
    storage,
    newId: randomUUID,
    dateTimePicker: fakePicker,
    readPhoneLocale: () => ({ ...US_PHONE, ...phoneLocale }),
    ...createFakeFiles(),
  };
}
