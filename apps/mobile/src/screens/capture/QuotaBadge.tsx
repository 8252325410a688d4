import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { ScalePressable } from '@/components/ScalePressable';
import { MONTHLY_CAPTURE_LIMIT } from '@/domain/quota';
import { useStackNavigation } from '@/navigation/routes';
import { usePlanStatus } from '@/state/usePlanStatus';
import { getHitSlop, iconSizes, radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';

const BADGE_HEIGHT = 36;
const LOW_REMAINING_COUNT = 3;

export function QuotaBadge(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const openUpgrade = useOpenUpgrade();
  const { isUnlimited, remainingCount } = usePlanStatus();
  const isLow = !isUnlimited && remainingCount <= LOW_REMAINING_COUNT;

  function openPlan(): void {
    if (isUnlimited) navigation.navigate('Tabs', { screen: 'Settings' });
    else openUpgrade();
  }

  return (
    <ScalePressable
      hitSlop={getHitSlop(BADGE_HEIGHT)}
      onPress={openPlan}
      style={[styles.badge, isLow && styles.lowBadge]}
    >
      {isUnlimited ? (
        <Icon name="infinite" color="accentText" strokeWidth={2.2} />
      ) : (
        <ProgressRing
          size={iconSizes.pill}
          fraction={remainingCount / MONTHLY_CAPTURE_LIMIT}
          color={isLow ? 'warningText' : 'accentText'}
        />
      )}
      <AppText variant="metaStrong" color={isLow ? 'warningText' : 'textPrimary'}>
        {isUnlimited
          ? t('plan.unlimited')
          : t('plan.remaining', { remainingCount, limit: MONTHLY_CAPTURE_LIMIT })}
      </AppText>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.iconGap,
    minHeight: BADGE_HEIGHT,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  lowBadge: { borderColor: colors.warningTint, backgroundColor: colors.warningTint },
}));
