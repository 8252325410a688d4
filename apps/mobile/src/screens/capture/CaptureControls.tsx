import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { useIsShortScreen } from '@/components/useIsShortScreen';
import type { IconName } from '@/theme/icons';
import { DISABLED_OPACITY, radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

type SideButtonProps = { icon: IconName; label: string; disabled: boolean; onPress: () => void };

function SideButton({ icon, label, disabled, onPress }: SideButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <ScalePressable
      disabled={disabled}
      onPress={onPress}
      style={[styles.sideButton, disabled && styles.disabled]}
    >
      <View style={styles.sideCircle}>
        <Icon name={icon} size={24} />
      </View>
      <AppText variant="tab" color="textSecondary" align="center">
        {label}
      </AppText>
    </ScalePressable>
  );
}

type CaptureControlsProps = {
  isCameraReady: boolean;
  isBusy: boolean;
  onTakePhoto: () => void;
  onImport: () => void;
  onTranslateLive: () => void;
};

export function CaptureControls({
  isCameraReady,
  isBusy,
  onTakePhoto,
  onImport,
  onTranslateLive,
}: CaptureControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const isCameraDisabled = isBusy || !isCameraReady;
  return (
    <View style={[styles.controls, !isShortScreen && styles.spaciousControls]}>
      <SideButton
        icon="mediaImage"
        label={t('capture.import')}
        disabled={isBusy}
        onPress={onImport}
      />
      <ScalePressable
        aria-label={t('capture.takePhoto')}
        disabled={isCameraDisabled}
        onPress={onTakePhoto}
        style={[styles.shutterRing, isCameraDisabled && styles.disabled]}
      >
        <View style={styles.shutter} />
      </ScalePressable>
      <SideButton
        icon="translate"
        label={t('capture.translateLive')}
        disabled={isCameraDisabled}
        onPress={onTranslateLive}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  spaciousControls: { paddingTop: spacing.lg, paddingBottom: 28 },
  disabled: { opacity: DISABLED_OPACITY },
  sideButton: { flex: 1, maxWidth: 116, alignItems: 'center', gap: spacing.xs, marginTop: 14 },
  sideCircle: {
    padding: 15,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  shutterRing: {
    width: 84,
    height: 84,
    padding: 4,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.primaryFill,
  },
  shutter: { flex: 1, borderRadius: radii.full, backgroundColor: colors.accentFill },
}));
