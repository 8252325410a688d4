import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Pill } from '@/components/Pill';
import { Tag } from '@/components/Tag';
import { TintView } from '@/components/TintView';
import { useHasLargeText } from '@/components/useHasLargeText';
import { MONTHLY_CAPTURE_LIMIT } from '@/domain/quota';
import { formatDate } from '@/i18n/formatters';
import { usePlanStatus } from '@/state/usePlanStatus';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';
import { useRestorePurchases } from '../upgrade/usePurchaseMutations';
import { SettingRow } from './SettingRow';

const APP_ICON_SIZE = 44;
const SEGMENT_HEIGHT = 8;

/** One segment for each free capture. */
function QuotaMeter(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { remainingCount, quotaResetDate } = usePlanStatus();
  return (
    <View style={styles.meter}>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: MONTHLY_CAPTURE_LIMIT }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index < remainingCount && styles.remainingSegment]}
          />
        ))}
      </View>
      <View style={styles.meterTexts}>
        <AppText variant="metaStrong">
          {t('plan.remaining', { remainingCount, limit: MONTHLY_CAPTURE_LIMIT })}
        </AppText>
        <AppText variant="meta" color="textSecondary">
          {t('plan.resets', { date: formatDate(quotaResetDate, 'd MMMM') })}
        </AppText>
      </View>
    </View>
  );
}

export function PlanCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openUpgrade = useOpenUpgrade();
  const { isUnlimited, planEndDate } = usePlanStatus();
  const hasLargeText = useHasLargeText();
  const restore = useRestorePurchases();

  return (
    <Card>
      <TintView tone={isUnlimited ? 'green' : 'pink'} style={styles.summary}>
        <View style={hasLargeText ? styles.stackedHeading : styles.heading}>
          {!hasLargeText && (
            <View style={styles.appIcon}>
              <Illustration name="appIcon" height={APP_ICON_SIZE} />
            </View>
          )}
          <View style={styles.planName}>
            <AppText variant="section">{t(isUnlimited ? 'plan.unlimited' : 'plan.free')}</AppText>
            {isUnlimited && planEndDate !== null && (
              <AppText variant="meta" color="textSecondary">
                {t('plan.paidUntil', { date: formatDate(planEndDate, 'd MMM yyyy') })}
              </AppText>
            )}
          </View>
          {isUnlimited ? (
            <Tag icon="check" label={t('plan.active')} variant="surface" />
          ) : (
            <Pill
              variant="primary"
              label={t('plan.upgrade')}
              onPress={openUpgrade}
              style={styles.upgradeButton}
            />
          )}
        </View>
        {!isUnlimited && <QuotaMeter />}
      </TintView>
      <SettingRow
        icon="refreshDouble"
        tone="neutral"
        label={t('plan.restore')}
        isBusy={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { gap: spacing.lg, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedHeading: { alignItems: 'flex-start', gap: spacing.sm },
  appIcon: { width: APP_ICON_SIZE, overflow: 'hidden', borderRadius: radii.tile },
  planName: { flexGrow: 1, flexShrink: 1 },
  upgradeButton: { paddingHorizontal: spacing.gutter },
  meter: { gap: spacing.sm },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: SEGMENT_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  remainingSegment: { backgroundColor: colors.accentText },
  meterTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
