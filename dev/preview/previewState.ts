import { createStore, type StoreApi } from 'zustand/vanilla';
import { openSqlConnection } from '@/adapters/sqlConnection';
import type { AppServices } from '@/services/appServices';

import { createApiStub } from '../api-stub/apiStub';
import { createFakeDevice } from '../fakes/device';
import { importDatabase } from './importDatabase';
import type { SampleName } from './samples';

type Controls = {
  sample: SampleName;
  usesApiStub: boolean;
  /** The system's text size, as a factor. */
  fontScale: number;
  /** Tesseract takes seconds for a photo's four rotations. While this is off, it finds no text. */
  readsPhotoText: boolean;
  /** A phone always sends its lines. Tesseract reads worse than the server, so this starts off. */
  sendsTextLines: boolean;
};

export const device = createFakeDevice();
export const apiStub = createApiStub();
export const controls = createStore<Controls>(() => ({
  sample: 'business-card',
  usesApiStub: false,
  fontScale: 1,
  readsPhotoText: true,
  sendsTextLines: false,
}));

function persistStore<State>(key: string, store: StoreApi<State>): void {
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
}

persistStore('preview.device', device);
persistStore('preview.apiStub', apiStub);
persistStore('preview.controls', controls);

// End-to-end tests and the browser console reach the simulated phone through this global.
const preview = { device, apiStub, controls, openSqlConnection, importDatabase };
Object.assign(window, { preview });

export function exposeServices(services: AppServices): void {
  Object.assign(preview, { services });
}
