import { registerRootComponent } from 'expo';
import { App } from '../App';
import { devAdapters } from './devAdapters';

registerRootComponent(() => <App adapters={devAdapters} />);
