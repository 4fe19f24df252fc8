import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { File } from 'expo-file-system';
import Share from 'react-native-share';
import '../../index';
import { settle } from '../launch';
import { finishSetup, logShift, openSetting } from '../user';

// Only the native side is replaced here. The adapters are the real ones.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  await AsyncStorage.clear();
  jest.useFakeTimers();
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  await settle();
  await finishSetup();
  await logShift({ notes: 'First day' });
});

test('the production entry stores a shift in AsyncStorage', async () => {
  expect(JSON.parse(await AsyncStorage.getItem('shifts'))).toMatchObject([{ pay: 80 }]);
});

test('the production entry shares a backup from the cache', async () => {
  await openSetting(/^Export CSV/);

  const [{ url }] = Share.open.mock.lastCall;
  expect(await new File(url).text()).toContain('First day');
});
