import { classifyFrame, type Frame } from '@/domain/liveTranslate/frame';
import type { CameraHandle, SourcePhoto } from '@/services/imaging';
import type { WorkflowContext } from '../workflowContext';

const MAX_FRAME_LONG_EDGE_PX = 1600;
/** The camera rejects while it reconfigures after a change of mode, so only a series is a defect. */
const REPORTED_FAILURE_COUNT = 5;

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
    const size = { width: image.width, height: image.height };
    return classifyFrame(size, lines, barcodes, photo.landscapeRotationDegrees);
  } finally {
    await fileStore.deleteTemporaryFile(image.uri);
  }
}

/** Returns a function that takes a photo, reads it and deletes its files, and never rejects. */
export function createFrameReader(
  context: WorkflowContext,
  takePhoto: CameraHandle['takePhoto'],
  sourceLang: string | null,
): () => Promise<Frame> {
  let consecutiveFailureCount = 0;

  function recordCameraFailure(error: unknown): void {
    consecutiveFailureCount += 1;
    if (consecutiveFailureCount === REPORTED_FAILURE_COUNT) context.reportError(error);
  }

  return async function readFrame() {
    const photo = await takePhoto().catch(recordCameraFailure);
    if (!photo) return { type: 'empty' };
    consecutiveFailureCount = 0;
    try {
      return await context.locks.check.runExclusive(() =>
        recognizeFrame(context, photo, sourceLang),
      );
    } catch (error) {
      context.reportError(error);
      return { type: 'unreadable' };
    }
  };
}
