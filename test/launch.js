import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../App';
import { createMemoryStorage } from '../dev/memoryStorage';
import { THURSDAY } from './builders';
import { createFakeAdapters } from './fakes/fakeAdapters';
import { storageHolding } from './storage';

const LONGER_THAN_A_TRANSITION_MS = 700;

export function settle() {
  return act(() => jest.advanceTimersByTimeAsync(LONGER_THAN_A_TRANSITION_MS));
}

// Starts the app on a Thursday evening, set up with Day at 10/h, Night at 12/h and overtime at 15/h.
export async function launch({ now = `${THURSDAY}T18:00`, phoneLocale, storage, ...data } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  AppState.addEventListener.mockClear();
  const adapters = createFakeAdapters({ storage: storage ?? storageHolding(data), phoneLocale });
  render(<App adapters={adapters} />);
  await settle();
  return adapters;
}

export function launchFreshInstall(options) {
  return launch({ storage: createMemoryStorage(), ...options });
}

export function restart({ storage }, options) {
  screen.unmount();
  return launch({ storage, ...options });
}

export async function returnToAppAt(now) {
  jest.setSystemTime(new Date(now));
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener('active')));
  await settle();
}
