import { type Capture, EMPTY_EXTRACTION } from '@/domain/capture';
import { INITIAL_STATE } from '@/domain/captureState';
import { toLocalDateTime } from '@/domain/localTime';
import { needsTiling } from '@/domain/tiling';
import type { SourcePhoto } from '@/services/imaging';
import { CAPTURES_DIRECTORY } from '@/services/persistence';
import { insertCapture } from '@/storage/captures';
import type { WorkflowContext } from '../workflowContext';

export const MAX_LONG_EDGE_PX = 1600;

export const NEW_CAPTURE_DEFAULTS = {
  ...EMPTY_EXTRACTION,
  parentId: null,
  state: INITIAL_STATE,
  cutoutPath: null,
  countedMonthKey: null,
  kind: 'other',
  edits: {},
  confirmedFields: [],
  tag: null,
  completedActions: {},
  translation: null,
} satisfies Partial<Capture>;

export function getImagePaths(captureId: string): { imagePath: string; tileSourcePath: string } {
  const basePath = `${CAPTURES_DIRECTORY}/${captureId}`;
  return { imagePath: `${basePath}.jpg`, tileSourcePath: `${basePath}-full.jpg` };
}

/** Normalizes `photo`, stores it as an unchecked capture and returns the capture's id. */
export function storePhoto(
  { services, database, locks }: WorkflowContext,
  photo: SourcePhoto,
  initialValues: Partial<Pick<Capture, 'translation' | 'tag' | 'parentId'>> = {},
): Promise<string> {
  const { fileStore, imageEditor } = services;
  const id = photo.captureId ?? services.createUuid();
  const createdAt = services.clock.getNow();
  const { imagePath, tileSourcePath } = getImagePaths(id);

  return locks.files.runExclusive(async () => {
    try {
      const image = await imageEditor.renderJpeg(photo.uri, { maxLongEdge: MAX_LONG_EDGE_PX });
      await fileStore.storeTemporaryFile(image.uri, imagePath);
      const isTiled = needsTiling(image.sourceSize);
      if (isTiled) {
        const fullSizeImage = await imageEditor.renderJpeg(photo.uri, {});
        await fileStore.storeTemporaryFile(fullSizeImage.uri, tileSourcePath);
      }
      await insertCapture(database, {
        ...NEW_CAPTURE_DEFAULTS,
        id,
        createdAt,
        capturedAt: photo.takenAt ?? toLocalDateTime(createdAt),
        imagePath,
        imageWidth: image.width,
        imageHeight: image.height,
        tileSourcePath: isTiled ? tileSourcePath : null,
        ...initialValues,
      });
      return id;
    } catch (error) {
      await fileStore.deleteFile(imagePath);
      await fileStore.deleteFile(tileSourcePath);
      throw error;
    } finally {
      await fileStore.deleteTemporaryFile(photo.uri);
    }
  });
}
