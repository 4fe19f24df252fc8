import { registerRootComponent } from 'expo';
import { App } from './App';
import { phoneAdapters } from './src/adapters/phoneAdapters';
import { shareFile } from './src/adapters/shareFile';

const adapters = { ...phoneAdapters, shareFile };

registerRootComponent(() => <App adapters={adapters} />);
