import Constants from 'expo-constants';

export function readAppConfig() {
  const { version, extra } = Constants.expoConfig;
  const url = extra?.analyticsUrl ?? '';
  return { appVersion: version, analyticsUrl: url.startsWith('https://') ? url : '' };
}
