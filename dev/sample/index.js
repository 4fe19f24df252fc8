import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { localDate } from '../../src/domain/dates';
import { devAdapters } from '../devAdapters';
import { createMemoryStorage } from '../memoryStorage';
import { toStoredTexts } from '../storedTexts';
import { createSampleData } from './sampleData';

const SHIFTS_IN_A_YEAR = 245;

// In memory, so that the sample never touches what `npm run dev` has stored.
const sample = createSampleData({ today: localDate(new Date()), count: SHIFTS_IN_A_YEAR });
const adapters = { ...devAdapters, storage: createMemoryStorage(toStoredTexts(sample)) };

registerRootComponent(() => <App adapters={adapters} />);
