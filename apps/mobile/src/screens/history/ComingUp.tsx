import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { GroupHeading } from '@/components/GroupHeading';
import { Icon } from '@/components/Icon';
import { memoByValue } from '@/components/memoByValue';
import { ScalePressable } from '@/components/ScalePressable';
import { TintView } from '@/components/TintView';
import { useHasLargeText } from '@/components/useHasLargeText';
import { toLocalDate } from '@/domain/localTime';
import { type CaptureAgenda, listUpcomingItems, type UpcomingItem } from '@/domain/upcomingItems';
import { formatUpcomingDay, formatUpcomingDetail, formatUpcomingTitle } from '@/i18n/historyText';
import { useStackNavigation } from '@/navigation/routes';
import { useCurrentMinute } from '@/state/useClock';
import { getKindAppearance } from '@/theme/kindAppearance';
import { radii, sizes, spacing } from '@/theme/metrics';

const ICON_SIZE = 16;

function UpcomingCard({ item, today }: { item: UpcomingItem; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { icon, tone } = getKindAppearance(item.kind);
  const lineCount = useHasLargeText() ? 2 : 1;
  const day = formatUpcomingDay(item, today);
  return (
    <ScalePressable
      onPress={() => navigation.navigate('Result', { captureId: item.captureId })}
      style={styles.button}
    >
      <TintView tone={tone} style={styles.card}>
        <View style={styles.day}>
          <Icon name={item.type === 'doses' ? 'bell' : icon} size={ICON_SIZE} color={tone} />
          <AppText variant="overline" color={tone} numberOfLines={lineCount}>
            {item.isUncertain ? `${day} · ${t('result.check')}` : day}
          </AppText>
        </View>
        <AppText variant="bodyStrong" numberOfLines={lineCount}>
          {formatUpcomingTitle(item)}
        </AppText>
        <AppText variant="meta" numberOfLines={lineCount}>
          {formatUpcomingDetail(item, today)}
        </AppText>
      </TintView>
    </ScalePressable>
  );
}

/** Renders nothing while no item is upcoming. */
export const ComingUp = memoByValue(function ComingUp({
  agendas,
}: {
  agendas: CaptureAgenda[];
}): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const items = listUpcomingItems(agendas, now);
  if (items.length === 0) return null;
  return (
    <>
      <GroupHeading style={styles.heading}>{t('history.upcoming.heading')}</GroupHeading>
      <FlashList
        horizontal
        data={items}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <UpcomingCard item={item} today={toLocalDate(now)} />}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      />
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
  cards: { paddingLeft: spacing.gutter, paddingRight: spacing.gutter - spacing.sm },
  button: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    ...sizes.upcomingCard,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  day: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
});
