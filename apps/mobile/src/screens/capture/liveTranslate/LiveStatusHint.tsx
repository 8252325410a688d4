import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/ProgressRing';
import type { OverlayStatus } from '@/domain/liveTranslate/overlay';
import { getLanguageName } from '@/i18n/languageNames';
import type { IconName } from '@/theme/icons';
import { radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { CameraHint } from '../CameraHint';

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
  if (icon) return <Icon name={icon} size={16} color="onCamera" />;
  if (status === 'unstable') return <View style={styles.dot} />;
  const isWaiting = status === 'translating' || status === 'freezing';
  return isWaiting && <Spinner size={16} color="onCamera" />;
}

type LiveStatusHintProps = { status: LiveStatus; targetLang: string };

export function LiveStatusHint({ status, targetLang }: LiveStatusHintProps): ReactNode {
  const { t } = useTranslation();
  const language = getLanguageName(targetLang);
  return (
    <CameraHint
      message={t(`liveTranslate.status.${status}`, { language })}
      leading={<StatusIndicator status={status} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.accentFill },
}));
