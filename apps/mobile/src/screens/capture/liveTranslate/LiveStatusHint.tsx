import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/ProgressRing';
import type { OverlayStatus } from '@/domain/liveTranslate/overlay';
import { getLanguageName } from '@/i18n/languageNames';
import type { IconName } from '@/theme/icons';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

const MIN_HINT_HEIGHT = 36;
const DOT_SIZE = 8;

/** `labelsOmitted`: the print is too dense for every translation to have a label. */
export type LiveStatus = OverlayStatus | 'original' | 'freezing' | 'labelsOmitted';

const STATUS_ICONS: Partial<Record<LiveStatus, IconName>> = {
  empty: 'text',
  sensitive: 'shieldCheck',
  unreadable: 'warningCircle',
  unchanged: 'translate',
  unsupportedLanguage: 'warningCircle',
  failed: 'warningCircle',
  offline: 'wifiOff',
  declined: 'warningCircle',
  partlyTranslated: 'warningCircle',
  labelsOmitted: 'zoomIn',
};

function StatusIndicator({ status }: { status: LiveStatus }): ReactNode {
  const styles = useStyles();
  const icon = STATUS_ICONS[status];
  if (icon) return <Icon name={icon} size={iconSizes.small} color="onCamera" />;
  if (status === 'unstable') return <View style={styles.dot} />;
  const isWaiting = status === 'translating' || status === 'freezing';
  return isWaiting && <Spinner size={iconSizes.small} color="onCamera" />;
}

type LiveStatusHintProps = { status: LiveStatus; targetLang: string };

export function LiveStatusHint({ status, targetLang }: LiveStatusHintProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = getLanguageName(targetLang);
  return (
    <View aria-live="polite" style={styles.pill}>
      <StatusIndicator status={status} />
      <AppText variant="metaStrong" color="onCamera" align="center">
        {t(`liveTranslate.status.${status}`, { language })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_HINT_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: spacing.controlPadding,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.cameraOverlay,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
}));
