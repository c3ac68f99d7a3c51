import type { AppServices } from '../src/services/appServices';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { isBrowser } from './devOptions';

export function createDevServices(): AppServices {
  return { ...createDeviceServices(), ...(isBrowser && createBrowserServices()) };
}
