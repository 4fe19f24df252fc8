import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { cacheFiles } from './cacheFiles';
import { dateTimePicker } from './dateTimePicker';
import { readPhoneLocale } from './readPhoneLocale';

// The adapters that work in Expo Go as well as in a build of the app. An entry point adds the rest.
export const phoneAdapters = {
  storage: AsyncStorage,
  newId: randomUUID,
  cacheFiles,
  dateTimePicker,
  readPhoneLocale,
};
