import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/ProgressRing';
import { ScalePressable } from '@/components/ScalePressable';
import { usePlanStatus } from '@/state/usePlanStatus';
import { radii, shadows, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

const ICON_SIZE = 26;
const BUTTON_SIZE = { minWidth: 190, minHeight: 62 };

type FreezeButtonProps = { isBusy: boolean; onPress: () => void };

export function FreezeButton({ isBusy, onPress }: FreezeButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isUnlimited, remainingCount } = usePlanStatus();

  function getCostText(): string {
    if (isUnlimited) return t('liveTranslate.freezeUnlimited');
    return t(remainingCount > 0 ? 'liveTranslate.freezeCost' : 'liveTranslate.freezeWithoutQuota');
  }

  return (
    <ScalePressable aria-busy={isBusy} disabled={isBusy} onPress={onPress} style={styles.button}>
      {isBusy ? (
        <Spinner size={ICON_SIZE} color="onTranslation" />
      ) : (
        <Icon name="snowFlake" size={ICON_SIZE} color="onTranslation" />
      )}
      <View style={styles.texts}>
        <AppText variant="button" color="onTranslation">
          {t('liveTranslate.freeze')}
        </AppText>
        <AppText variant="caption" color="onTranslationSecondary">
          {getCostText()}
        </AppText>
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    ...BUTTON_SIZE,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.translationBackground,
    boxShadow: shadows.floating,
  },
  texts: { flexShrink: 1 },
}));
