/** Gives each part of a card its own narrow subscription, so an edit re-renders only that part. */
import { createContext, type ReactNode, use, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import type { Capture, CaptureChanges } from '@/domain/capture';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { useRuntime } from '@/state/RuntimeContext';
import { useCapture } from '@/state/useCapture';
import { updateCapture } from '@/storage/captures';
import type { ToneName } from '@/theme/colors';
import { getKindAppearance } from '@/theme/kindAppearance';

type CardContextValue = { captureId: string; activePathStore: StoreApi<FieldPath | null> };

const CardContext = createContext<CardContextValue | null>(null);

function useCardContext(): CardContextValue {
  const value = use(CardContext);
  if (!value) throw new Error('useCardContext requires a CardProvider');
  return value;
}

type CardProviderProps = { captureId: string; children: ReactNode };

export function CardProvider({ captureId, children }: CardProviderProps): ReactNode {
  const [value] = useState(() => ({
    captureId,
    activePathStore: createStore<FieldPath | null>(() => null),
  }));
  return <CardContext value={value}>{children}</CardContext>;
}

export function useCaptureId(): string {
  return useCardContext().captureId;
}

/** Returns `select(capture)`, or null once the capture has been deleted. */
export function useCard<Selection>(select: (capture: Capture) => Selection): Selection | null {
  return useCapture(useCaptureId(), select) ?? null;
}

export function useCardTone(): ToneName {
  return useCard(({ kind }) => getKindAppearance(kind).tone) ?? 'neutral';
}

/** Returns `select` of the path of the value that is being edited. */
export function useActivePath<Selection>(select: (path: FieldPath | null) => Selection): Selection {
  return useStore(useCardContext().activePathStore, select);
}

type CardEditor = {
  /** Opens the editor of the value at `path`; null closes it. */
  setActivePath: (path: FieldPath | null) => void;
  saveChanges: (getChanges: (capture: Capture) => CaptureChanges) => void;
};

export function useCardEditor(): CardEditor {
  const { captureId, activePathStore } = useCardContext();
  const { database } = useRuntime();
  const handleSaveError = useSaveErrorHandler();
  return {
    setActivePath: (path) => activePathStore.setState(path, true),
    saveChanges(getChanges) {
      updateCapture(database, captureId, getChanges).catch(handleSaveError);
    },
  };
}
