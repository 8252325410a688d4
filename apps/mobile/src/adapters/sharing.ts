import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile, Sharing } from '@/services/system';
import { EXPORT_DIRECTORY } from './fileStore';

/** iOS identifies a file's format by a Uniform Type Identifier instead of a media type. */
const TYPE_IDENTIFIERS: Record<SharedFile['type'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'text/x-vcard': 'public.vcard',
  'text/calendar': 'com.apple.ical.ics',
};

export const sharing: Sharing = {
  // expo-sharing shares files only.
  async shareText({ title, text }) {
    await Share.share({ title, message: text }, { subject: title });
  },

  // The receiving app may read the file after the sheet closes, so it stays as a temporary file.
  async shareFile({ name, type, content }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: type, UTI: TYPE_IDENTIFIERS[type] });
  },

  sharePhoto: (uri) => shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
};
