/** @jest-environment node */
import { execSync } from 'node:child_process';

// The native settings that a build would get, with every config plugin applied.
const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { android, ios } = config._internal.modResults;

test('Android asks for no permission but INTERNET', () => {
  const entries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
  const kept = entries.filter((entry) => entry['tools:node'] !== 'remove');

  expect(kept).toEqual([{ 'android:name': 'android.permission.INTERNET' }]);
});

test('Android’s database may grow past 6 MB', () => {
  const size = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');

  expect(size.value).toBe('256');
});

test.each([
  ['colors', '#1565C0'],
  ['colorsNight', '#90CAF9'],
])('the accent in Android’s %s is %s', (file, color) => {
  expect(android[file].resources.color).toContainEqual({ $: { name: 'colorAccent' }, _: color });
});

test('iOS keeps the data in the phone’s backup', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});
