import type { AppServices } from '../src/services/appServices';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { devOptions, isBrowser } from './devOptions';
import { createFakeDefinitionSource } from './fakes/fakeDefinitionSource';

export function createDevServices(): AppServices {
  const definitionOutcome = devOptions.get('definition');
  return {
    ...createDeviceServices(),
    ...(isBrowser && createBrowserServices()),
    ...(definitionOutcome && { definitionSource: createFakeDefinitionSource(definitionOutcome) }),
  };
}
