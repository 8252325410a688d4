import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { CheckMark } from '@/components/CheckMark';
import { Illustration } from '@/components/Illustration';
import { useIsShortScreen } from '@/components/useIsShortScreen';
import { MONTHLY_CAPTURE_LIMIT } from '@/domain/quota';
import { formatDate } from '@/i18n/formatters';
import { useDatabaseQueryOptions } from '@/state/databaseQueries';
import { useRuntime } from '@/state/RuntimeContext';
import { useHasQuotaForNewPhoto } from '@/state/useBatch';
import { usePlanStatus } from '@/state/usePlanStatus';
import { countCapturesWaitingForQuota } from '@/storage/captures';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

const ILLUSTRATION_HEIGHT = { regular: 180, short: 88 };
const MAX_HEADLINE_WIDTH = 240;

function useQuotaMessage(): string {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const { remainingCount, quotaResetDate } = usePlanStatus();
  const hasQuotaForNewPhoto = useHasQuotaForNewPhoto();
  const { data: waitingCount = 0 } = useQuery({
    ...useDatabaseQueryOptions('waitingForQuotaCount'),
    queryFn: () => countCapturesWaitingForQuota(database),
  });

  const limit = MONTHLY_CAPTURE_LIMIT;
  if (remainingCount > 0 && !hasQuotaForNewPhoto)
    return t('plan.reserved', { count: remainingCount });
  if (remainingCount > 0) return t('plan.notExhausted', { remainingCount, limit });
  const message = t('plan.exhausted', { limit, date: formatDate(quotaResetDate, 'd MMMM') });
  return waitingCount > 0
    ? `${message}\n${t('plan.waitingPhotos', { count: waitingCount })}`
    : message;
}

export function UpgradeIntroduction(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const quotaMessage = useQuotaMessage();
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.sm);
  return (
    <>
      <View style={[styles.artwork, { paddingTop }]}>
        <Illustration
          name="upgrade"
          height={ILLUSTRATION_HEIGHT[isShortScreen ? 'short' : 'regular']}
        />
      </View>
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={isShortScreen ? 'title' : 'display'}
          align="center"
          style={!isShortScreen && styles.largeHeadline}
        >
          {t('plan.headline')}
        </AppText>
        <AppText variant={isShortScreen ? 'small' : 'body'} color="textSecondary" align="center">
          {quotaMessage}
        </AppText>
      </View>
      <View style={styles.benefits}>
        {(['unlimited', 'cancel'] as const).map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <CheckMark />
            <AppText variant="chip">{t(`plan.benefits.${benefit}`)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  artwork: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
    backgroundColor: colors.accentTint,
  },
  texts: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  largeHeadline: { maxWidth: MAX_HEADLINE_WIDTH },
  benefits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
}));
