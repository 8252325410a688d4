import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { CaptureKind } from '@/api/generated';
import { ChoicePill } from '@/components/ChoicePill';
import type { HistoryFilter } from '@/domain/history';
import { i18n } from '@/i18n/i18n';
import { MAX_TO_DO_COUNT } from '@/storage/history';
import type { ToneName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { getKindAppearance } from '@/theme/kindAppearance';
import { getHitSlop, sizes, spacing } from '@/theme/metrics';

const MIN_CHIP_WIDTH = 54;

type Scope = HistoryFilter['scope'];

function getScopeProps(scope: Scope): { label: string; icon?: IconName; tone?: ToneName } {
  if (scope === 'all') return { label: i18n.t('history.all') };
  if (scope === 'toDo') return { label: i18n.t('history.toDo') };
  if (scope === 'notes') return { label: i18n.t('history.notes'), icon: 'notes', tone: 'amber' };
  return { label: i18n.t(`kinds.${scope}.name`), ...getKindAppearance(scope) };
}

function formatToDoCount(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > MAX_TO_DO_COUNT ? `${MAX_TO_DO_COUNT}+` : String(count);
}

type FilterChipsProps = {
  kinds: CaptureKind[];
  toDoCount: number;
  selectedScope: Scope;
  onSelect: (scope: Scope) => void;
};

export function FilterChips({
  kinds,
  toDoCount,
  selectedScope,
  onSelect,
}: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  // The selected kind stays listed after its last capture is deleted.
  const scopes = new Set<Scope>(['all', 'toDo', 'notes', ...kinds, selectedScope]);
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
          {...getScopeProps(scope)}
          badge={scope === 'toDo' ? formatToDoCount(toDoCount) : undefined}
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
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: getHitSlop(sizes.chip),
  },
  chip: { minWidth: MIN_CHIP_WIDTH },
});
