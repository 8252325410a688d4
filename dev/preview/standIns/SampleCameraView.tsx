import { type ReactNode, useImperativeHandle } from 'react';
import { useStore } from 'zustand';
import { imageEditor } from '@/adapters/imageEditor';
import type { CameraViewProps, SourcePhoto, SubjectCutout } from '@/services/imaging';

import { controls } from '../previewState';
import { getCutoutUrl, getSampleUrl } from '../samples';
import { readBlob } from './fileStore';

export async function takeSamplePhoto(): Promise<SourcePhoto> {
  return { uri: getSampleUrl(controls.getState().sample) };
}

/** A camera that points at the sample chosen in the control panel. */
export function SampleCameraView({
  ref,
  zoom,
  isTorchOn,
  onReady,
  onError,
}: CameraViewProps): ReactNode {
  const sampleUrl = useStore(controls, ({ sample }) => getSampleUrl(sample));
  useImperativeHandle(ref, () => ({ takePhoto: takeSamplePhoto }));
  return (
    <img
      className="sample-camera"
      src={sampleUrl}
      alt=""
      onLoad={onReady}
      onError={onError}
      style={{ scale: String(1 + 3 * zoom), filter: isTorchOn ? 'brightness(1.2)' : undefined }}
    />
  );
}

async function getByteCount(uri: string): Promise<number> {
  return (await readBlob(uri)).size;
}

/** A browser cannot cut out a subject, so only the camera's sample gets one: its prepared PNG. */
export const sampleCutout: SubjectCutout = {
  async cutOutSubject(uri) {
    const byteCount = await getByteCount(uri);
    const { sample } = controls.getState();
    const sampleImage = await imageEditor.renderJpeg(getSampleUrl(sample), {});
    const isSample = (await getByteCount(sampleImage.uri)) === byteCount;
    return isSample ? getCutoutUrl(sample) : null;
  },
};
