import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/navigation/routes';
import { BatchStack } from './BatchStack';
import { CaptureControls, SideButton } from './CaptureControls';
import { ModeSwitch } from './ModeSwitch';
import { Shutter } from './Shutter';
import type { Camera } from './useCamera';
import type { CaptureFlow } from './useCaptureFlow';
import type { CaptureModeState } from './useCaptureMode';

type CaptureFooterProps = {
  camera: Camera;
  flow: CaptureFlow;
  modeState: CaptureModeState;
  onTranslateLive: () => void;
};

export function CaptureFooter({
  camera,
  flow,
  modeState: { mode, selectMode, openItems, hasQuota },
  onTranslateLive,
}: CaptureFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isBatch = mode === 'batch';
  const isBusy = flow.progressMessage !== null;
  const isCameraDisabled = isBusy || !camera.isReady;
  const capturePhoto = isBatch ? flow.captureBatchPhoto : flow.capturePhoto;
  // Without a camera, the notice needs the space unless the switch leads to an open batch.
  const hasSwitch = !camera.unavailableReason || isBatch || openItems.length > 0;

  return (
    <CaptureControls
      top={
        hasSwitch && (
          <ModeSwitch mode={mode} openItemCount={openItems.length} onChange={selectMode} />
        )
      }
      left={
        <SideButton
          icon="mediaImage"
          label={t('capture.import')}
          disabled={isBusy}
          onPress={() => flow.importFromLibrary(mode)}
        />
      }
      shutter={
        <Shutter
          disabled={isCameraDisabled}
          isLocked={isBatch && !hasQuota}
          onPress={() => capturePhoto(camera.takePhoto)}
        />
      }
      right={
        isBatch ? (
          <BatchStack
            items={openItems}
            isBusy={isBusy}
            onPress={() => navigation.navigate('BatchReview')}
          />
        ) : (
          <SideButton
            icon="translate"
            label={t('capture.translateLive')}
            disabled={isCameraDisabled}
            onPress={onTranslateLive}
          />
        )
      }
    />
  );
}
