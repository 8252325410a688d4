import { launchImageLibraryAsync } from 'expo-image-picker';
import { z } from 'zod';

import type { LocalDateTime } from '@/api/generated';
import type { ImagePicker } from '@/services/imaging';

const MAX_PHOTO_COUNT = 30;
const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const dateTimeSchema = z.iso.datetime({ local: true });

/** Returns undefined for a missing or invalid value; a camera without a clock writes zeros. */
function parseExifDateTime(exifValue: unknown): LocalDateTime | undefined {
  const match = EXIF_DATE_TIME_PATTERN.exec(String(exifValue));
  if (!match) return undefined;
  const [, year, month, day, time] = match;
  return dateTimeSchema.safeParse(`${year}-${month}-${day}T${time}`).data;
}

export const imagePicker: ImagePicker = {
  async pickPhotos() {
    // The system picker runs outside the app, so it needs no photo library permission.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: MAX_PHOTO_COUNT,
      orderedSelection: true,
      exif: true,
    });
    return (assets ?? []).map(({ uri, exif }) => ({
      uri,
      takenAt: parseExifDateTime(exif?.DateTimeOriginal),
    }));
  },
};
