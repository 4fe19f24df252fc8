import { Platform } from 'react-native';
import { phoneAdapters } from '../src/adapters/phoneAdapters';
import { browserStandIns } from './browser/standIns';
import { expoGoStandIns } from './expoGoStandIns';

export const devAdapters = {
  ...phoneAdapters,
  ...(Platform.OS === 'web' ? browserStandIns : expoGoStandIns),
};
