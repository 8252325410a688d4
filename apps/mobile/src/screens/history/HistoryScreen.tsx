import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/ListSkeleton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SearchInput } from '@/components/SearchInput';
import { EMPTY_HISTORY_FILTER, isUnfiltered } from '@/domain/history';
import { useHistoryEntries, useHistoryOverview } from '@/state/useHistory';
import { spacing } from '@/theme/metrics';
import { ComingUp } from './ComingUp';
import { EmptyHistory, NoMatches } from './EmptyHistory';
import { FilterChips } from './FilterChips';
import { HistoryList } from './HistoryList';

function HistoryContent(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_HISTORY_FILTER);
  const { rows: entries, loadNextPage } = useHistoryEntries(filter);
  const overview = useHistoryOverview();

  if (!entries || !overview) return <ListSkeleton />;
  const { hasCaptures, hasNotes, kinds, toDoCount, agendas } = overview;
  if (!hasCaptures && !hasNotes) {
    // A filter left over from deleted entries would hide the next capture.
    if (filter !== EMPTY_HISTORY_FILTER) setFilter(EMPTY_HISTORY_FILTER);
    return <EmptyHistory reason="noCaptures" />;
  }

  function renderEmptyResult(): ReactNode {
    if (filter.scope === 'notes' && !hasNotes) return <EmptyHistory reason="noNotes" />;
    if (filter.scope === 'toDo' && toDoCount === 0) return <EmptyHistory reason="nothingToDo" />;
    return <NoMatches onClearFilters={() => setFilter(EMPTY_HISTORY_FILTER)} />;
  }

  return (
    <>
      <View style={styles.search}>
        <SearchInput
          label={t('history.search')}
          value={filter.query}
          onChangeText={(query) => setFilter({ ...filter, query })}
        />
      </View>
      <FilterChips
        kinds={kinds}
        toDoCount={toDoCount}
        selectedScope={filter.scope}
        onSelect={(scope) => setFilter({ ...filter, scope })}
      />
      {entries.length > 0 ? (
        <HistoryList
          entries={entries}
          filter={filter}
          header={isUnfiltered(filter) ? <ComingUp agendas={agendas} /> : undefined}
          onEndReached={loadNextPage}
        />
      ) : (
        renderEmptyResult()
      )}
    </>
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('common.tabs.History')} />}>
      <HistoryContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
});
