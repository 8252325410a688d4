import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { useBottomInset } from '@/components/useBottomInset';
import { useLayoutSize } from '@/components/useLayoutSize';
import type { Translation } from '@/domain/capture';
import { layOutLabels } from '@/domain/liveTranslate/labelLayout';
import { createPendingTranslation } from '@/domain/translation/cardTranslation';
import { useDefaultTargetLang } from '@/state/useDefaultTargetLang';
import { useIsForeground } from '@/state/useIsForeground';
import { useIsOnline } from '@/state/useIsOnline';
import { spacing } from '@/theme/metrics';
import { TorchButton } from '../TorchButton';
import type { Camera } from '../useCamera';
import { FreezeButton } from './FreezeButton';
import { LabelLayer } from './LabelLayer';
import { LanguagePicker } from './LanguagePicker';
import { type LiveStatus, LiveStatusHint } from './LiveStatusHint';
import { StatusBarScrim } from './StatusBarScrim';
import { useFullScreenMode } from './useFullScreenMode';
import { useLiveOverlay } from './useLiveOverlay';

type LiveTranslateProps = {
  camera: Camera;
  isFreezing: boolean;
  onFreeze: (translation: Translation) => void;
  onClose: () => void;
};

/** The labels and controls of live translation, drawn over the Capture tab's camera preview. */
export function LiveTranslate({
  camera,
  isFreezing,
  onFreeze,
  onClose,
}: LiveTranslateProps): ReactNode {
  const { t } = useTranslation();
  const { targetLang: defaultTargetLang } = useDefaultTargetLang();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const top = useSafeAreaInsets().top + spacing.md;
  const bottom = useBottomInset() + spacing.xs;
  const [viewSize, handleLayout] = useLayoutSize();
  const [sourceLang, setSourceLang] = useState<string | null>(null);
  const [chosenTargetLang, setChosenTargetLang] = useState<string | null>(null);
  const targetLang = chosenTargetLang ?? defaultTargetLang;
  useFullScreenMode(onClose);

  const isEnabled = isOnline && isForeground && !isFreezing;
  const overlay = useLiveOverlay(camera, { sourceLang, targetLang }, isEnabled);
  const layout = viewSize && layOutLabels(overlay, viewSize);

  function getStatus(): LiveStatus {
    if (isFreezing) return 'freezing';
    if (!isOnline) return 'offline';
    if (camera.isPreviewHeld) return 'original';
    if (overlay.status === 'translated' && layout?.omittedCount) return 'labelsOmitted';
    return overlay.status;
  }

  return (
    <>
      <View testID="live-labels" onLayout={handleLayout} style={styles.labels}>
        {layout && !camera.isPreviewHeld && <LabelLayer layout={layout} />}
      </View>
      <StatusBarScrim />
      <View style={[styles.header, { top }]}>
        <View style={styles.headerRow}>
          <IconButton icon="xmark" label={t('common.close')} variant="camera" onPress={onClose} />
          <LanguagePicker
            sourceLang={sourceLang}
            targetLang={targetLang}
            detectedLang={overlay.detectedLang}
            onChangeSource={setSourceLang}
            onChangeTarget={setChosenTargetLang}
          />
          <TorchButton camera={camera} />
        </View>
        {overlay.isApproximate && <Tag label={t('common.wordByWord')} variant="camera" />}
      </View>
      <View style={[styles.footer, { bottom }]}>
        <LiveStatusHint status={getStatus()} targetLang={targetLang} />
        <FreezeButton
          isBusy={isFreezing || !camera.isReady}
          onPress={() => onFreeze(createPendingTranslation(targetLang))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  labels: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  header: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    gap: spacing.xs,
  },
  headerRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  footer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    gap: spacing.md,
  },
});
