import type { AppServices } from '@/services/appServices';

/**
 * Returns none if the reader fails, as it does on an Android phone without Play services. The
 * result therefore must not clear an image for upload; `inspectPhoto` does that.
 */
export function readBarcodes({ barcodeReader }: AppServices, uri: string): Promise<string[]> {
  return barcodeReader.readBarcodes(uri).catch(() => []);
}
