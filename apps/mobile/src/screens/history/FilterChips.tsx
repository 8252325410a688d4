import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { CaptureKind } from '@/api/generated';
import { ChoicePill } from '@/components/ChoicePill';
import type { HistoryFilter } from '@/domain/history';
import { kindAppearance } from '@/theme/kindAppearance';
import { spacing } from '@/theme/metrics';

type Scope = HistoryFilter['scope'];

const SCOPE_APPEARANCE = {
  ...kindAppearance,
  all: {},
  notes: { icon: 'notes', tone: 'amber' },
} as const;

type FilterChipsProps = {
  kinds: CaptureKind[];
  selectedScope: Scope;
  onSelect: (scope: Scope) => void;
};

export function FilterChips({ kinds, selectedScope, onSelect }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  // The selected kind stays listed after its last capture is deleted.
  const scopes = new Set<Scope>(['all', 'notes', ...kinds, selectedScope]);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('history.filters')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[...scopes].map((scope) => (
        <ChoicePill
          key={scope}
          {...SCOPE_APPEARANCE[scope]}
          label={scope === 'all' || scope === 'notes' ? t(`history.${scope}`) : t(`kinds.${scope}`)}
          size="chip"
          isSelected={scope === selectedScope}
          onPress={() => onSelect(scope)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: 10, paddingBottom: 5 },
  chip: { minWidth: 54 },
});
