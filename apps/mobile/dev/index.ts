import { createCharacterLibrary } from '@inkgrid/core';
import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { createApp } from '../src/createApp';
import { createAppStore } from '../src/features/appState/createAppStore';
import { selectProfiles } from '../src/features/profiles/profilesSlice';
import type { AppServices } from '../src/services/appServices';
import { createDevServices } from './createDevServices';
import { devOptions } from './devOptions';
import { createFakeClock } from './fakes/fakeClock';
import { addSampleProfiles } from './sampleProfiles';

/** Fills an empty installation, and leaves any other alone. */
async function storeSampleProfiles(services: AppServices): Promise<void> {
  const now = services.clock.now();
  const clock = createFakeClock(now, services.clock.getUtcOffsetMinutes(now));
  const { store, flush } = createAppStore({ ...services, clock });
  await flush();
  if (selectProfiles(store.getState()).length > 0) return;
  await addSampleProfiles(store.dispatch, clock, createCharacterLibrary(services.assetReader.readText));
  await flush();
}

const App = lazy(async () => {
  const services = createDevServices();
  if (devOptions.has('sample')) await storeSampleProfiles(services);
  return { default: createApp(services) };
});

registerRootComponent(() => createElement(Suspense, null, createElement(App)));
