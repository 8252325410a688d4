import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';

import { GroupedList } from '@/components/GroupedList';
import { DeleteSheet } from '@/components/sheets/DeleteSheet';
import type { HistoryEntry, HistoryFilter } from '@/domain/history';
import { toLocalDate } from '@/domain/localTime';
import { formatRelativeDay } from '@/i18n/dayText';
import { useClock } from '@/state/useClock';
import { HistoryRow } from './HistoryRow';
import type { SwipeableRowRef } from './SwipeableRow';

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
  const today = useClock(toLocalDate);
  const [entryToDelete, setEntryToDelete] = useState<HistoryEntry | null>(null);
  const swipedRowRef = useRef<SwipeableRowRef>(null);

  const closeOtherSwipedRow = useCallback((row: SwipeableRowRef) => {
    if (swipedRowRef.current !== row) swipedRowRef.current?.current?.close();
    swipedRowRef.current = row;
  }, []);

  return (
    <>
      <GroupedList
        rows={entries}
        getGroupKey={({ createdAt }) => toLocalDate(createdAt)}
        formatHeading={(date) => formatRelativeDay(date, today)}
        renderRow={(entry) => (
          <HistoryRow
            entry={entry}
            today={today}
            onDelete={setEntryToDelete}
            onSwipeStart={closeOtherSwipedRow}
          />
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
