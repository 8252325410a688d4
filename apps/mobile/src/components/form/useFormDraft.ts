import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';

import type { FormDraft } from '@/domain/formDraft';
import { useRuntime } from '@/state/RuntimeContext';
import { deleteFormDraft, listFormDrafts, saveFormDraft } from '@/workflows/formDrafts';

export type DraftTarget = Omit<FormDraft, 'changes'>;

/** Fills the form with the stored draft of `target`, and stores each later change. */
export function useFormDraft<Values extends FieldValues>(
  { setValue, subscribe }: Pick<UseFormReturn<Values>, 'setValue' | 'subscribe'>,
  target: DraftTarget,
  savedValues: Values,
): { isRestored: boolean; deleteDraft: () => void } {
  const runtime = useRuntime();
  const { reportError } = runtime;
  const [restoredDraft] = useState(() =>
    listFormDrafts(runtime).find(({ entryId }) => entryId === target.entryId),
  );

  useEffect(() => {
    for (const [name, value] of Object.entries(restoredDraft?.changes ?? {})) {
      setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>, {
        shouldDirty: true,
      });
    }
  }, [restoredDraft, setValue]);

  const storeChanges = useEffectEvent((values: Values) => {
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name, value]) => value !== savedValues[name]),
    );
    saveFormDraft(runtime, { ...target, changes }).catch(reportError);
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Other events come from the form's own resets, such as the one that follows a save.
        callback: ({ type, values }) => type === 'change' && storeChanges(values),
      }),
    [subscribe],
  );

  return {
    isRestored: restoredDraft !== undefined,
    deleteDraft: () => void deleteFormDraft(runtime, target.entryId).catch(reportError),
  };
}
