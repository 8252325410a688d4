import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoicePill } from '@/components/ChoicePill';
import { CAPTURE_MODES, type CaptureMode } from '@/domain/batch';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

type ModeSwitchProps = {
  mode: CaptureMode;
  /** Shown in single mode, which hides the batch's stack. */
  openItemCount: number;
  onChange: (mode: CaptureMode) => void;
};

export function ModeSwitch({ mode, openItemCount, onChange }: ModeSwitchProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function getLabel(option: CaptureMode): string {
    return option === 'batch' && mode === 'single' && openItemCount > 0
      ? t('batch.modeWithCount', { count: openItemCount })
      : t(`batch.modes.${option}`);
  }

  return (
    <View role="radiogroup" aria-label={t('batch.modeLabel')} style={styles.track}>
      {CAPTURE_MODES.map((option) => (
        <ChoicePill
          key={option}
          label={getLabel(option)}
          variant="plain"
          size="chip"
          isSelected={option === mode}
          onPress={() => onChange(option)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    alignSelf: 'center',
    padding: spacing.xs / 2,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  option: { paddingHorizontal: spacing.gutter },
}));
