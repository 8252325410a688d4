import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { Pill } from '@/components/Pill';
import { useStackNavigation } from '@/navigation/routes';
import { sizes, spacing } from '@/theme/metrics';

const TONES_BY_REASON = { noCaptures: 'pink', noNotes: 'amber', nothingToDo: 'green' } as const;

export function EmptyHistory({ reason }: { reason: keyof typeof TONES_BY_REASON }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      illustration="historyEmpty"
      tone={TONES_BY_REASON[reason]}
      title={t(`history.${reason}.title`)}
      message={t(`history.${reason}.message`)}
    >
      <Button
        icon="camera"
        label={t('history.openCamera')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Capture' })}
        style={styles.button}
      />
    </EmptyState>
  );
}

/** Aligned to the top, where the search box's keyboard does not cover it. */
export function NoMatches({ onClearFilters }: { onClearFilters: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.noMatches}>
      <IconTile icon="search" tone="pink" size={sizes.touchTarget} />
      <AppText role="heading" aria-live="polite" variant="section" align="center">
        {t('history.noMatches.title')}
      </AppText>
      <AppText variant="small" color="textSecondary" align="center" style={styles.message}>
        {t('history.noMatches.message')}
      </AppText>
      <Pill
        variant="primary"
        label={t('history.noMatches.action')}
        onPress={onClearFilters}
        style={styles.button}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xxl },
  noMatches: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
  },
  message: { marginBottom: spacing.sm },
});
