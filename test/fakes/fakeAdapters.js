import { randomUUID } from 'node:crypto';
import { createFakeAnalytics } from '../../dev/fakeAnalytics';
import { US_PHONE } from '../builders';
import { createFakeFiles } from './fakeFiles';
import { fakePicker } from './fakePicker';

export function createFakeAdapters({ storage, phoneLocale }) {
  return {
    storage,
    newId: randomUUID,
    appVersion: '1.2.3',
    applyAppearance: jest.fn(),
    hideSplash: jest.fn(),
    analytics: createFakeAnalytics(),
    watchForCrashes: jest.fn(),
    dateTimePicker: fakePicker,
    readPhoneLocale: () => ({ ...US_PHONE, ...phoneLocale }),
    ...createFakeFiles(),
  };
}
