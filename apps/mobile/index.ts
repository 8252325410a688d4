import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { unavailableBilling } from './src/adapters/billing';
import { createDeviceServices } from './src/adapters/deviceServices';
import { createApp } from './src/App';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL was not set for this build');

const services = createDeviceServices({ apiUrl, billing: unavailableBilling });
registerRootComponent(createApp(services));
