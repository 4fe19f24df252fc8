import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { applyAppearance } from './applyAppearance';
import { cacheFiles } from './cacheFiles';
import { openDialog, Wheel } from './dateTimePicker';
import { pickFile } from './pickFile';
import { printPdf } from './printPdf';
import { readAppConfig } from './readAppConfig';
import { readPhoneLocale } from './readPhoneLocale';
import { hideSplash } from './splash';

// The adapters that work in Expo Go as well as in a build of the app. An entry point adds the rest.
export const phoneAdapters = {
  storage: AsyncStorage,
  newId: randomUUID,
  appVersion: readAppConfig().appVersion,
  applyAppearance,
  cacheFiles,
  // Android has a dialog of its own. iOS has a view, which the app shows in a sheet.
  dateTimePicker: Platform.OS === 'android' ? { openDialog } : { Wheel },
  hideSplash,
  pickFile,
  printPdf,
  readPhoneLocale,
};
