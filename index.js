import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from './App';
import { phoneAdapters } from './src/adapters/phoneAdapters';
import { readAppConfig } from './src/adapters/readAppConfig';
import { shareFile } from './src/adapters/shareFile';
import { watchForCrashes } from './src/adapters/watchForCrashes';
import { createAnalytics } from './src/services/analytics/createAnalytics';

const { analyticsUrl, appVersion } = readAppConfig();
const analytics = createAnalytics({ url: analyticsUrl, appVersion, platform: Platform.OS });
const adapters = { ...phoneAdapters, shareFile, analytics, watchForCrashes };

registerRootComponent(() => <App adapters={adapters} />);
