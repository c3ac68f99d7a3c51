import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { createDeviceServices } from './src/services/createDeviceServices';

registerRootComponent(createApp(createDeviceServices()));
