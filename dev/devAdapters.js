import { Platform } from 'react-native';
import { phoneAdapters } from '../src/adapters/phoneAdapters';
import { browserStandIns } from './browser/standIns';
import { expoGoStandIns } from './expoGoStandIns';
import { createFakeAnalytics } from './fakeAnalytics';

export const devAdapters = {
  ...phoneAdapters,
  analytics: createFakeAnalytics(),
  // Leaves uncaught errors to React Native's own error screen.
  watchForCrashes() {},
  ...(Platform.OS === 'web' ? browserStandIns : expoGoStandIns),
};
