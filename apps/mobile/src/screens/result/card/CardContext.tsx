/** Gives each part of a card its own narrow subscription, so an edit re-renders only that part. */
import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useState } from 'react';
import { useStore } from 'zustand';

import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import type { Capture } from '@/domain/capture';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { isEditedInCard } from '@/domain/fields/focusOrder';
import { createEditWriter } from '@/state/cardEdits';
import { useRuntime } from '@/state/RuntimeContext';
import { useCapture } from '@/state/useCapture';
import { useIsFileMissing } from '@/state/useIsFileMissing';
import type { ToneName } from '@/theme/colors';
import { getKindAppearance } from '@/theme/kindAppearance';
import { type CardEditor, createCardEditor } from './cardEditor';

type CardContextValue = { captureId: string; editor: CardEditor };

const CardContext = createContext<CardContextValue | null>(null);

function useCardContext(): CardContextValue {
  const value = use(CardContext);
  if (!value) throw new Error('useCardContext requires a CardProvider');
  return value;
}

type CardProviderProps = { captureId: string; children: ReactNode };

export function CardProvider({ captureId, children }: CardProviderProps): ReactNode {
  const { database, services } = useRuntime();
  const queryClient = useQueryClient();
  const onError = useSaveErrorHandler();
  const [value] = useState(() => {
    const writer = createEditWriter({ database, queryClient, captureId, onError });
    return { captureId, editor: createCardEditor(writer, services.clock) };
  });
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

/** A blocked photo is deleted while its card is open, after the file was looked up. */
export function useIsPhotoMissing(): boolean {
  const isBlocked = useCard(({ state }) => state.sensitivity === 'certain') ?? false;
  return useIsFileMissing(useCard(({ imagePath }) => imagePath) ?? '') || isBlocked;
}

export function useCardEditor(): CardEditor {
  return useCardContext().editor;
}

/** Returns `select` of the path of the value that is being edited. */
export function useActivePath<Selection>(select: (path: FieldPath | null) => Selection): Selection {
  return useStore(useCardEditor().activePathStore, select);
}

/** Returns the active path if its editor is open inside the card, as opposed to in a sheet. */
export function useEditorPath(): FieldPath | null {
  return useActivePath((path) => (path && isEditedInCard(path.fieldId) ? path : null));
}
