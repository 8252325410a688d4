import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useHasLargeText } from '@/components/useHasLargeText';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import type { CameraUnavailableReason } from './useCamera';

type CameraNoticeProps = { reason: CameraUnavailableReason; onEnable: () => void };

/** The button is outside the scrolling texts, so that it stays in view with large text. */
export function CameraNotice({ reason, onEnable }: CameraNoticeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const illustration = reason === 'undetermined' ? 'historyEmpty' : 'cameraDenied';
  return (
    <View style={styles.panel}>
      <EmptyState
        illustration={hasLargeText ? <View /> : illustration}
        title={t(`capture.camera.${reason}.title`)}
        message={t(`capture.camera.${reason}.message`)}
      />
      <Button
        label={t(`capture.camera.${reason}.action`)}
        onPress={onEnable}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flex: 1, backgroundColor: colors.tones.pink.panel },
  button: { margin: spacing.gutter, marginTop: spacing.sm },
}));
