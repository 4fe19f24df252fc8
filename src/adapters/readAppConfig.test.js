import Constants from 'expo-constants';
import { readAppConfig } from './readAppConfig';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test.each([
  ['https://stats.example/v1', 'https://stats.example/v1'],
  ['http://stats.example/v1', ''],
  [undefined, ''],
])('the analytics URL %s is read as %j', (analyticsUrl, read) => {
  Constants.expoConfig.extra = { analyticsUrl };

  expect(readAppConfig().analyticsUrl).toBe(read);
});
