import type { Sensitivity } from '@/domain/sensitive/sensitivity';
import { needsTiling } from '@/domain/tiling';
import type { AppServices } from '@/services/appServices';
import { inspectPhoto } from '@/workflows/capture/inspectPhoto';
import { MAX_LONG_EDGE_PX } from '@/workflows/capture/storePhoto';

declare global {
  interface Window {
    checkPhoto: (uri: string) => Promise<Sensitivity>;
  }
}

/** Lets the benchmark run the card and ID check on a photo without storing or uploading it. */
export function exposePhotoCheck(services: AppServices): void {
  window.checkPhoto = async (uri) => {
    const image = await services.imageEditor.renderJpeg(uri, { maxLongEdge: MAX_LONG_EDGE_PX });
    const tileSourceUri = needsTiling(image.sourceSize) ? uri : null;
    const { sensitivity } = await inspectPhoto(services, { image, tileSourceUri });
    await services.fileStore.deleteTemporaryFile(image.uri);
    return sensitivity;
  };
}
