import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SensitivePrompt } from '@/components/sheets/SensitivePrompt';
import { radii, spacing } from '@/theme/metrics';
import { CameraBar } from './CameraBar';
import { CameraNotice } from './CameraNotice';
import { CameraPreview } from './CameraPreview';
import { CaptureFooter } from './CaptureFooter';
import { LiveTranslate } from './liveTranslate/LiveTranslate';
import { QuotaBadge } from './QuotaBadge';
import { useCamera } from './useCamera';
import { useCaptureFlow } from './useCaptureFlow';
import { useCaptureHint } from './useCaptureHint';
import { useCaptureMode } from './useCaptureMode';
import { useTabBarState } from './useTabBarState';
import { ViewfinderCorners } from './ViewfinderCorners';

export function CaptureScreen(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const camera = useCamera();
  const flow = useCaptureFlow();
  const modeState = useCaptureMode();
  const hint = useCaptureHint(flow.progressMessage, modeState);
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
    <CaptureFooter
      camera={camera}
      flow={flow}
      modeState={modeState}
      onTranslateLive={() => setIsLiveRequested(true)}
    />
  );

  // Photos and live translation share one CameraPreview: on Android, unmounting a camera view unbinds all others.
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
              <ViewfinderCorners />
            )}
          </CameraPreview>
        )}
        {!isLive && (!camera.unavailableReason || isBusy) && (
          <CameraBar camera={camera} hint={hint} />
        )}
      </View>
      {flow.prompt && <SensitivePrompt key={flow.prompt.captureId} {...flow.prompt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden' },
  framedViewfinder: { marginHorizontal: spacing.md, borderRadius: radii.panel },
});
