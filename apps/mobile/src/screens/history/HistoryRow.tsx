import type { ReactNode } from 'react';

import type { LocalDate } from '@/api/generated';
import { memoByValue } from '@/components/memoByValue';
import type { HistoryEntry } from '@/domain/history';
import { useStackNavigation } from '@/navigation/routes';
import { EntrySummary } from './EntrySummary';
import { SwipeableRow, type SwipeableRowRef } from './SwipeableRow';

type HistoryRowProps = {
  entry: HistoryEntry;
  today: LocalDate;
  onDelete: (entry: HistoryEntry) => void;
  onSwipeStart: (row: SwipeableRowRef) => void;
};

export const HistoryRow = memoByValue(function HistoryRow({
  entry,
  today,
  onDelete,
  onSwipeStart,
}: HistoryRowProps): ReactNode {
  const navigation = useStackNavigation();

  function openEntry(): void {
    if (entry.type === 'capture') navigation.navigate('Result', { captureId: entry.id });
    else navigation.navigate('Note', { noteId: entry.id });
  }

  return (
    <SwipeableRow
      entryId={entry.id}
      onPress={openEntry}
      onDelete={() => onDelete(entry)}
      onSwipeStart={onSwipeStart}
    >
      <EntrySummary entry={entry} today={today} />
    </SwipeableRow>
  );
});
