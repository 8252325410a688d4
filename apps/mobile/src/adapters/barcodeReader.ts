import { type BarcodeType, scanFromURLAsync } from 'expo-camera';

import type { BarcodeReader } from '@/services/imaging';

/** PDF417 is on the back of North American driving licences. iOS reads only QR from a file. */
const BARCODE_TYPES: BarcodeType[] = ['qr', 'pdf417'];

export const barcodeReader: BarcodeReader = {
  async readBarcodes(uri) {
    const barcodes = await scanFromURLAsync(uri, BARCODE_TYPES);
    // On Android `data` is a summary for display. On iOS a binary QR code has neither property.
    return barcodes.map(({ raw, data }) => raw ?? data).filter(Boolean);
  },
};
