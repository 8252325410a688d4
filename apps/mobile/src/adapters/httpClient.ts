import { type AxiosInstance, create } from 'axios';

export function createHttpClient(baseURL: string): AxiosInstance {
  // Expo's fetch rejects the {uri, name, type} file parts that XMLHttpRequest accepts.
  return create({ baseURL, adapter: 'xhr' });
}
