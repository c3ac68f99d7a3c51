import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '../../src/createApp';
import { createAppStore } from '../../src/features/appState/createAppStore';
import { createProfile } from '../../src/features/profiles/profileThunks';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createTestServices } from './createTestServices';

const DEFAULT_PROFILE = { name: 'Lin', system: '6-3', grade: 2 };

/** Advances the fake timers, and lets the loads and writes that are due finish. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on `services`. Calling it again is a relaunch. */
export async function launchApp(services) {
  jest.useFakeTimers();
  const App = createApp(services);
  render(<App />);
  await advanceTime();
  await advanceTime();
}

/**
 * Starts the whole app, in English, and returns its services. `profile` is null for a fresh install;
 * `prepare(dispatch, services)` stores more beforehand, through the app's thunks.
 */
export async function renderApp({ profile = DEFAULT_PROFILE, prepare, services: overrides } = {}) {
  jest.useRealTimers();
  const services = { ...createTestServices(), ...overrides };
  const { store, flush } = createAppStore(services);
  await flush();
  if (profile) store.dispatch(createProfile(profile));
  await flush();
  await prepare?.(store.dispatch, services);
  await flush();
  await launchApp(services);
  return services;
}

/** The store that the next launch would load. It works on a copy of the storage. */
export async function loadStoredStore(services) {
  await advanceTime();
  const keyValueStorage = createMemoryStorage(services.keyValueStorage.values);
  const { store, flush } = createAppStore({ ...services, keyValueStorage });
  await Promise.all([flush(), advanceTime()]);
  return store;
}

/** Presses the control with this accessibility label, a string or a pattern. */
export async function pressControl(label) {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Goes from Home to the Character screen, through Search. */
export async function openCharacter(code) {
  await pressControl('Search characters or pinyin');
  await enterText('Search', code);
  await pressControl(new RegExp(`^${code},`));
}
