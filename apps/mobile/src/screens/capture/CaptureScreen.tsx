import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SensitivePrompt } from '../../components/sheets/SensitivePrompt';
import { radii, spacing } from '../../theme/metrics';
import { CameraNotice } from './CameraNotice';
import { CameraPreview } from './CameraPreview';
import { CaptureControls } from './CaptureControls';
import { CaptureHint } from './CaptureHint';
import { QuotaBadge } from './QuotaBadge';
import { useCamera } from './useCamera';
import { useCaptureFlow } from './useCaptureFlow';
import { ViewfinderCorners } from './ViewfinderCorners';

export function CaptureScreen(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const camera = useCamera();
  const flow = useCaptureFlow();

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Capture')}>
          <QuotaBadge />
        </TabHeader>
      }
      footer={
        <CaptureControls
          isCameraReady={camera.isReady}
          isBusy={flow.progressMessage !== null}
          onTakePhoto={() => flow.capturePhoto(camera.takePhoto)}
          onImport={flow.importFromLibrary}
          onTranslateLive={() => undefined}
        />
      }
    >
      <View style={styles.viewfinder}>
        {camera.unavailableReason ? (
          <CameraNotice reason={camera.unavailableReason} onEnable={camera.enableCamera} />
        ) : (
          <CameraPreview camera={camera} mode="photo" isActive={isFocused && !flow.prompt}>
            <ViewfinderCorners />
          </CameraPreview>
        )}
        <CaptureHint progressMessage={flow.progressMessage} isCameraReady={camera.isReady} />
      </View>
      {flow.prompt && <SensitivePrompt {...flow.prompt} onDecided={flow.closePrompt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.md,
    borderRadius: radii.panel,
  },
});
