import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/services/system';
import { EXPORT_DIRECTORY } from './fileStore';

export const sharing: Sharing = {
  // expo-sharing shares files only.
  async shareText({ title, text }) {
    await Share.share({ title, message: text }, { subject: title });
  },

  // The receiving app may read the file after the sheet closes, so it stays as a temporary file.
  async shareCsvFile({ name, content }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
