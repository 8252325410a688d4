import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/services/system';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
