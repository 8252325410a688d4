import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SensitivePrompt } from '@/components/sheets/SensitivePrompt';
import { radii, spacing } from '@/theme/metrics';
import { CameraNotice } from './CameraNotice';
import { CameraPreview } from './CameraPreview';
import { CaptureControls } from './CaptureControls';
import { CaptureHint } from './CaptureHint';
import { LiveTranslate } from './liveTranslate/LiveTranslate';
import { QuotaBadge } from './QuotaBadge';
import { TorchButton } from './TorchButton';
import { useCamera } from './useCamera';
import { useCaptureFlow } from './useCaptureFlow';
import { useTabBarState } from './useTabBarState';
import { ViewfinderCorners } from './ViewfinderCorners';

export function CaptureScreen(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const camera = useCamera();
  const flow = useCaptureFlow();
  const [isLiveRequested, setIsLiveRequested] = useState(false);
  const isLive = isLiveRequested && !camera.unavailableReason;
  const isBusy = flow.progressMessage !== null;
  useTabBarState({ isHidden: isLive, isPromptOpen: flow.prompt !== null });

  const header = (
    <TabHeader title={t('common.tabs.Capture')}>
      <QuotaBadge />
    </TabHeader>
  );
  const footer = (
    <CaptureControls
      isCameraReady={camera.isReady}
      isBusy={isBusy}
      onTakePhoto={() => flow.capturePhoto(camera.takePhoto)}
      onImport={flow.importFromLibrary}
      onTranslateLive={() => setIsLiveRequested(true)}
    />
  );

  // Both modes share one CameraPreview: on Android, unmounting a camera view unbinds all others.
  return (
    <Screen {...(isLive ? { isFullScreen: true } : { header, footer })}>
      <View style={[styles.viewfinder, !isLive && styles.framedViewfinder]}>
        {camera.unavailableReason ? (
          <CameraNotice reason={camera.unavailableReason} onEnable={camera.enableCamera} />
        ) : (
          <CameraPreview
            camera={camera}
            mode={isLive ? 'frames' : 'photo'}
            isActive={isFocused && !flow.prompt}
          >
            {isLive ? (
              <LiveTranslate
                camera={camera}
                isFreezing={isBusy}
                onFreeze={(translation) => flow.capturePhoto(camera.takePhoto, translation)}
                onClose={() => setIsLiveRequested(false)}
              />
            ) : (
              <>
                <ViewfinderCorners />
                {camera.isReady && <TorchButton camera={camera} style={styles.torchButton} />}
              </>
            )}
          </CameraPreview>
        )}
        {!isLive && (
          <CaptureHint progressMessage={flow.progressMessage} isCameraReady={camera.isReady} />
        )}
      </View>
      {flow.prompt && <SensitivePrompt key={flow.prompt.captureId} {...flow.prompt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden' },
  framedViewfinder: { marginHorizontal: spacing.md, borderRadius: radii.panel },
  torchButton: { position: 'absolute', top: spacing.xxl, right: spacing.xxl },
});
