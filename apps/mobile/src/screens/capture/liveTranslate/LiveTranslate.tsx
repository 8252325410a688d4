import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { useBottomInset } from '@/components/useBottomInset';
import { useLayoutSize } from '@/components/useLayoutSize';
import type { Translation } from '@/domain/capture';
import { layOutLabels } from '@/domain/liveTranslate/labelLayout';
import { getOverlayTranslation } from '@/domain/liveTranslate/overlay';
import { useRuntime } from '@/state/RuntimeContext';
import { useIsForeground } from '@/state/useIsForeground';
import { useIsOnline } from '@/state/useIsOnline';
import { useSettings } from '@/state/useSettings';
import { sizes, spacing } from '@/theme/metrics';
import { TorchButton } from '../TorchButton';
import type { Camera } from '../useCamera';
import { FreezeButton } from './FreezeButton';
import { LanguagePicker } from './LanguagePicker';
import { type LiveStatus, LiveStatusHint } from './LiveStatusHint';
import { StatusBarScrim } from './StatusBarScrim';
import { TranslationLabel } from './TranslationLabel';
import { useFullScreenMode } from './useFullScreenMode';
import { useLiveOverlay } from './useLiveOverlay';

type LiveTranslateProps = {
  camera: Camera;
  isFreezing: boolean;
  onFreeze: (translation: Translation | undefined) => void;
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
  const { settings } = useRuntime();
  const { targetLang } = useSettings();
  const handleSaveError = useSaveErrorHandler();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const top = useSafeAreaInsets().top + spacing.md;
  const bottom = useBottomInset() + spacing.xs;
  const [viewSize, handleLayout] = useLayoutSize();
  const [sourceLang, setSourceLang] = useState<string | null>(null);
  const [isPaused, setIsPaused] = useState(false);
  useFullScreenMode(onClose);

  const isEnabled = isOnline && isForeground && !isPaused && !isFreezing;
  const overlay = useLiveOverlay(camera, { sourceLang, targetLang }, isEnabled);
  const layout = viewSize && layOutLabels(overlay, viewSize);

  function getStatus(): LiveStatus {
    if (isFreezing) return 'freezing';
    if (!isOnline) return 'offline';
    if (isPaused) return 'paused';
    if (overlay.status === 'translated' && layout?.omittedCount) return 'labelsOmitted';
    return overlay.status;
  }

  return (
    <>
      <View testID="live-labels" onLayout={handleLayout} style={styles.labels}>
        {layout?.labels.map((label, index) => (
          <TranslationLabel key={index} label={label} />
        ))}
      </View>
      <StatusBarScrim />
      <View style={[styles.header, { top }]}>
        <View style={styles.headerRow}>
          <View style={styles.closeSlot}>
            <IconButton icon="xmark" label={t('common.close')} variant="camera" onPress={onClose} />
          </View>
          <LanguagePicker
            sourceLang={sourceLang}
            targetLang={targetLang}
            detectedLang={overlay.detectedLang}
            onChangeSource={setSourceLang}
            onChangeTarget={(language) =>
              void settings.saveState({ targetLang: language }).catch(handleSaveError)
            }
          />
          <View style={styles.spacer} />
        </View>
        {overlay.isApproximate && <Tag label={t('common.wordByWord')} variant="camera" />}
      </View>
      <View style={[styles.footer, { bottom }]}>
        <LiveStatusHint status={getStatus()} />
        <View style={styles.controls}>
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'liveTranslate.resume' : 'liveTranslate.pause')}
            variant={isPaused ? 'accent' : 'camera'}
            onPress={() => setIsPaused(!isPaused)}
          />
          <FreezeButton
            isBusy={isFreezing || !camera.isReady}
            onPress={() => onFreeze(getOverlayTranslation(overlay, targetLang))}
          />
          <TorchButton camera={camera} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  labels: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  header: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    gap: spacing.xs,
  },
  headerRow: { alignSelf: 'stretch', flexDirection: 'row' },
  closeSlot: { flex: 1, minWidth: sizes.headerButton + spacing.sm },
  spacer: { flex: 1 },
  footer: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    gap: spacing.md,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
