import { type ReactElement, type ReactNode, useRef, useState } from 'react';

import { GroupedList } from '@/components/GroupedList';
import { DeleteSheet } from '@/components/sheets/DeleteSheet';
import type { HistoryEntry, HistoryFilter } from '@/domain/history';
import { toLocalDate } from '@/domain/localTime';
import { formatRelativeDay } from '@/i18n/dayText';
import { useStackNavigation } from '@/navigation/routes';
import { useClock } from '@/state/useClock';
import { EntrySummary } from './EntrySummary';
import { SwipeableRow, type SwipeableRowRef } from './SwipeableRow';

type HistoryListProps = {
  entries: HistoryEntry[];
  filter: HistoryFilter;
  header: ReactElement | undefined;
  onEndReached: () => void;
};

export function HistoryList({
  entries,
  filter,
  header,
  onEndReached,
}: HistoryListProps): ReactNode {
  const navigation = useStackNavigation();
  const today = useClock(toLocalDate);
  const [entryToDelete, setEntryToDelete] = useState<HistoryEntry | null>(null);
  const swipedRowRef = useRef<SwipeableRowRef>(null);

  function closeOtherSwipedRow(row: SwipeableRowRef): void {
    if (swipedRowRef.current !== row) swipedRowRef.current?.current?.close();
    swipedRowRef.current = row;
  }

  function openEntry({ type, id }: HistoryEntry): void {
    if (type === 'capture') navigation.navigate('Result', { captureId: id });
    else navigation.navigate('Note', { noteId: id });
  }

  return (
    <>
      <GroupedList
        rows={entries}
        getGroupKey={({ createdAt }) => toLocalDate(createdAt)}
        formatHeading={(date) => formatRelativeDay(date, today)}
        renderRow={(entry) => (
          <SwipeableRow
            entryId={entry.id}
            onPress={() => openEntry(entry)}
            onDelete={() => setEntryToDelete(entry)}
            onSwipeStart={closeOtherSwipedRow}
          >
            <EntrySummary entry={entry} today={today} />
          </SwipeableRow>
        )}
        header={header}
        onEndReached={onEndReached}
        scrollResetKey={filter}
      />
      {entryToDelete && (
        <DeleteSheet
          type={entryToDelete.type}
          id={entryToDelete.id}
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </>
  );
}
