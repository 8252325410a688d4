import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/ProgressRing';
import type { OverlayStatus } from '@/domain/liveTranslate/overlay';
import { getLanguageName } from '@/i18n/languageNames';
import { useSettings } from '@/state/useSettings';
import type { IconName } from '@/theme/icons';
import { radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { CameraHint } from '../CameraHint';

/** `labelsOmitted`: the print is too dense for every translation to have a label. */
export type LiveStatus = OverlayStatus | 'paused' | 'freezing' | 'labelsOmitted';

const STATUS_ICONS: Partial<Record<LiveStatus, IconName>> = {
  empty: 'text',
  landscape: 'smartphoneDevice',
  sensitive: 'shieldCheck',
  unreadable: 'warningCircle',
  unchanged: 'translate',
  unsupportedLanguage: 'warningCircle',
  failed: 'warningCircle',
  offline: 'wifiOff',
  paused: 'pause',
  labelsOmitted: 'zoomIn',
};

function StatusIndicator({ status }: { status: LiveStatus }): ReactNode {
  const styles = useStyles();
  const icon = STATUS_ICONS[status];
  if (icon) return <Icon name={icon} size={16} color="onCamera" />;
  const isWaiting = status === 'translating' || status === 'freezing';
  return isWaiting ? <Spinner size={16} color="onCamera" /> : <View style={styles.dot} />;
}

/** Shows nothing once the text is translated, so that it covers no label. */
export function LiveStatusHint({ status }: { status: LiveStatus }): ReactNode {
  const { t } = useTranslation();
  const language = getLanguageName(useSettings().targetLang);
  if (status === 'translated') return null;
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
