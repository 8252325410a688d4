import type { PagePhoto } from '@/domain/capture';
import { usePagePhotos } from '@/state/usePages';
import { useCaptureId, useIsPhotoMissing } from '../card/CardContext';

/** Returns the card's pages from which lines can be picked. */
export function usePickablePhotos(): PagePhoto[] {
  const captureId = useCaptureId();
  const isFirstPhotoMissing = useIsPhotoMissing();
  return usePagePhotos(captureId).filter(
    ({ id, textLines }) => textLines.length > 0 && !(id === captureId && isFirstPhotoMissing),
  );
}
