import { classifyFrame, type Frame } from '@/domain/liveTranslate/frame';
import type { AppServices } from '@/services/appServices';
import type { CameraHandle, SourcePhoto } from '@/services/imaging';
import type { WorkflowContext } from '../workflowContext';

const MAX_FRAME_LONG_EDGE_PX = 1600;

async function recognizeFrame(
  services: AppServices,
  photo: SourcePhoto,
  sourceLang: string | null,
): Promise<Frame> {
  const { barcodeReader, fileStore, imageEditor, textRecognizer } = services;
  // Rendering applies the EXIF orientation, which Apple Vision would ignore.
  const image = await imageEditor
    .renderJpeg(photo.uri, { maxLongEdge: MAX_FRAME_LONG_EDGE_PX })
    .finally(() => fileStore.deleteTemporaryFile(photo.uri));
  try {
    const [lines, barcodes] = await Promise.all([
      textRecognizer.recognizeLines(image, sourceLang ?? undefined),
      // The reader always fails without Play services. Only a frame's text is sent, so that suffices.
      barcodeReader.readBarcodes(image.uri).catch(() => []),
    ]);
    return classifyFrame({ width: image.width, height: image.height }, lines, barcodes);
  } finally {
    await fileStore.deleteTemporaryFile(image.uri);
  }
}

/** Takes a photo, reads it on the phone and deletes its files. Never rejects. */
export async function readFrame(
  { services, locks }: WorkflowContext,
  takePhoto: CameraHandle['takePhoto'],
  sourceLang: string | null,
): Promise<Frame> {
  // The camera rejects while it reconfigures itself after a change of mode.
  const photo = await takePhoto().catch(() => null);
  if (!photo) return { type: 'empty' };
  try {
    return await locks.check.runExclusive(() => recognizeFrame(services, photo, sourceLang));
  } catch {
    return { type: 'unreadable' };
  }
}
