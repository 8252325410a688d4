import { classifyFrame, type Frame } from '@/domain/liveTranslate/frame';
import type { CameraHandle, SourcePhoto } from '@/services/imaging';
import type { WorkflowContext } from '../workflowContext';

const MAX_FRAME_LONG_EDGE_PX = 1600;

async function recognizeFrame(
  { services, reportError }: WorkflowContext,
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
      // The reader fails on an Android phone without Play services. No frame's image is uploaded.
      barcodeReader.readBarcodes(image.uri).catch((error) => {
        reportError(error);
        return [];
      }),
    ]);
    return classifyFrame({ width: image.width, height: image.height }, lines, barcodes);
  } finally {
    await fileStore.deleteTemporaryFile(image.uri);
  }
}

/** Takes a photo, reads it on the phone and deletes its files. Never rejects. */
export async function readFrame(
  context: WorkflowContext,
  takePhoto: CameraHandle['takePhoto'],
  sourceLang: string | null,
): Promise<Frame> {
  // The loop goes on, since the camera also rejects while it reconfigures after a change of mode.
  const photo = await takePhoto().catch(context.reportError);
  if (!photo) return { type: 'empty' };
  try {
    return await context.locks.check.runExclusive(() => recognizeFrame(context, photo, sourceLang));
  } catch (error) {
    context.reportError(error);
    return { type: 'unreadable' };
  }
}
