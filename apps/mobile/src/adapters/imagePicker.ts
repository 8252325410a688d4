import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { z } from 'zod';

import type { LocalDateTime } from '@/api/generated';
import type { ImagePicker, SourcePhoto } from '@/services/imaging';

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

function toSourcePhoto({ uri, exif }: ImagePickerAsset): SourcePhoto {
  return { uri, takenAt: parseExifDateTime(exif?.DateTimeOriginal) };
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
    return (assets ?? []).map(toSourcePhoto);
  },
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', exif: true });
    return assets?.[0] ? toSourcePhoto(assets[0]) : null;
  },
  async takePhoto() {
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
    return assets?.[0] ? toSourcePhoto(assets[0]) : null;
  },
  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? toSourcePhoto(asset) : null;
  },
};
