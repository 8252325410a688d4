import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/ProgressRing';
import { useIsOnline } from '@/state/useIsOnline';
import { spacing } from '@/theme/metrics';
import { CameraHint } from './CameraHint';

type CaptureHintProps = { progressMessage: string | null; isCameraReady: boolean };

export function CaptureHint({ progressMessage, isCameraReady }: CaptureHintProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function renderHint(): ReactNode {
    if (progressMessage) {
      return (
        <CameraHint message={progressMessage} leading={<Spinner size={16} color="onCamera" />} />
      );
    }
    if (!isCameraReady) return null;
    if (isOnline) return <CameraHint message={t('capture.hint')} />;
    const offlineIcon = <Icon name="wifiOff" size={16} color="onCamera" />;
    return <CameraHint message={t('capture.offlineHint')} leading={offlineIcon} />;
  }

  return <View style={styles.container}>{renderHint()}</View>;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.xxl,
    right: spacing.xxl,
    bottom: 30,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
