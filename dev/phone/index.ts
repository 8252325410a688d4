import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createDeviceServices } from '@/adapters/deviceServices';
import { createApp } from '@/App';

import { createFakeBilling } from '../fakes/billing';

const API_PORT = 8000;

/** `npm run dev:phone` starts the API on the computer that runs Metro. */
function getApiUrl(): string {
  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error('hostUri is missing; start Metro with `npm run dev:phone`');
  return `http://${new URL(`http://${metroAddress}`).hostname}:${API_PORT}`;
}

const services = createDeviceServices({ apiUrl: getApiUrl(), billing: createFakeBilling() });
registerRootComponent(createApp(services));
