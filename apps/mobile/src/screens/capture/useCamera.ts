import { Mutex } from 'async-mutex';
import { type Ref, useCallback, useRef, useState } from 'react';

import type { CameraHandle, SourcePhoto } from '@/services/imaging';
import { usePermission } from '@/state/usePermission';

export type CameraUnavailableReason = 'undetermined' | 'denied' | 'failed';

export type Camera = {
  isGranted: boolean;
  isReady: boolean;
  unavailableReason: CameraUnavailableReason | null;
  /** Takes the step that `unavailableReason` calls for. */
  enableCamera: () => void;
  /** Waits for any photo that is being taken, because the camera rejects overlapping calls. */
  takePhoto: () => Promise<SourcePhoto>;
  isTorchOn: boolean;
  toggleTorch: () => void;
  /** Whether the user is touching and holding the preview. */
  isPreviewHeld: boolean;
  setIsPreviewHeld: (isHeld: boolean) => void;
  /** Connects the CameraView to this hook. */
  viewProps: { ref: Ref<CameraHandle>; onReady: () => void; onError: () => void };
  /** To be called when the CameraView unmounts. */
  resetCamera: () => void;
};

export function useCamera(): Camera {
  const permission = usePermission('camera');
  const handleRef = useRef<CameraHandle>(null);
  const photoMutexRef = useRef(new Mutex());
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isPreviewHeld, setIsPreviewHeld] = useState(false);

  function getUnavailableReason(): CameraUnavailableReason | null {
    if (permission.status && permission.status !== 'granted') return permission.status;
    return hasFailed ? 'failed' : null;
  }

  function enableCamera(): void {
    if (permission.status === 'undetermined') permission.requestPermission();
    if (permission.status === 'denied') permission.openSettings();
    setHasFailed(false);
  }

  const takePhoto = useCallback(
    () =>
      photoMutexRef.current.runExclusive(() => {
        if (!handleRef.current) throw new Error('takePhoto requires a mounted CameraView');
        return handleRef.current.takePhoto();
      }),
    [],
  );

  const resetCamera = useCallback(() => {
    // A photo that the unmounted view was taking may never settle.
    photoMutexRef.current = new Mutex();
    setIsReady(false);
    setIsTorchOn(false);
    setIsPreviewHeld(false);
  }, []);

  return {
    isGranted: permission.status === 'granted',
    isReady,
    unavailableReason: getUnavailableReason(),
    enableCamera,
    takePhoto,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    isPreviewHeld,
    setIsPreviewHeld,
    viewProps: {
      ref: handleRef,
      onReady: () => setIsReady(true),
      onError: () => setHasFailed(true),
    },
    resetCamera,
  };
}
