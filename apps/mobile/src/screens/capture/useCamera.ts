import { type Ref, useRef, useState } from 'react';

import type { CameraHandle, SourcePhoto } from '../../services/imaging';
import { usePermission } from '../../state/usePermission';

export type CameraUnavailableReason = 'undetermined' | 'denied' | 'failed';

export type Camera = {
  isGranted: boolean;
  isReady: boolean;
  unavailableReason: CameraUnavailableReason | null;
  /** Takes the step that `unavailableReason` calls for. */
  enableCamera: () => void;
  takePhoto: () => Promise<SourcePhoto>;
  /** Connects the CameraView to this hook. */
  viewProps: { ref: Ref<CameraHandle>; onReady: () => void; onError: () => void };
  setIsReady: (isReady: boolean) => void;
};

export function useCamera(): Camera {
  const permission = usePermission('camera');
  const handleRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function getUnavailableReason(): CameraUnavailableReason | null {
    if (permission.status && permission.status !== 'granted') return permission.status;
    return hasFailed ? 'failed' : null;
  }

  function enableCamera(): void {
    if (permission.status === 'undetermined') permission.requestPermission();
    if (permission.status === 'denied') permission.openSettings();
    setHasFailed(false);
  }

  async function takePhoto(): Promise<SourcePhoto> {
    if (!handleRef.current) throw new Error('takePhoto requires a mounted CameraView');
    return handleRef.current.takePhoto();
  }

  return {
    isGranted: permission.status === 'granted',
    isReady,
    unavailableReason: getUnavailableReason(),
    enableCamera,
    takePhoto,
    viewProps: {
      ref: handleRef,
      onReady: () => setIsReady(true),
      onError: () => setHasFailed(true),
    },
    setIsReady,
  };
}
