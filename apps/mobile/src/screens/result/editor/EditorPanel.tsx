import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/Pill';
import type { FieldId } from '@/domain/fields/descriptors';
import { removeListEntry } from '@/domain/fields/editing';
import type { Cell, FieldPath } from '@/domain/fields/fieldPath';
import { useServices } from '@/services/ServicesContext';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { useCardEditor, useCardTone } from '../card/CardContext';
import { useScrollToEditor } from '../card/CardScrollView';
import { SourceCrop } from './SourceCrop';

export function EditorButtons({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.buttons}>{children}</View>;
}

function EntryButtons({ fieldId, cell }: { fieldId: FieldId; cell: Cell }): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const { setActivePath, saveChanges } = useCardEditor();

  function addEntry(): void {
    setActivePath({ fieldId, cell: { entryKey: createUuid(), column: cell.column } });
  }

  function removeEntry(): void {
    saveChanges((capture) => removeListEntry(capture, fieldId, cell.entryKey));
    setActivePath(null);
  }

  return (
    <EditorButtons>
      <Pill size="chip" icon="plus" label={t(`fields.${fieldId}.add`)} onPress={addEntry} />
      <Pill size="chip" icon="trash" label={t('result.editor.remove')} onPress={removeEntry} />
    </EditorButtons>
  );
}

type EditorPanelProps = { path: FieldPath; children: ReactNode };

/** Surrounds the input of the value at `path` with its source crop and its list's buttons. */
export function EditorPanel({ path, children }: EditorPanelProps): ReactNode {
  const { background, tones } = useColors();
  const { panel } = tones[useCardTone()];
  const scrollToEditor = useScrollToEditor();
  const panelRef = useRef<View>(null);
  return (
    <View
      ref={panelRef}
      onLayout={() => scrollToEditor(panelRef.current)}
      style={[styles.backdrop, { backgroundColor: background }]}
    >
      <View style={[styles.panel, { backgroundColor: panel }]}>
        <SourceCrop path={path} />
        {children}
        {path.cell && <EntryButtons fieldId={path.fieldId} cell={path.cell} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin covers the dividers above and below.
  backdrop: { zIndex: 1, marginVertical: -sizes.hairline },
  panel: { gap: spacing.itemGap, padding: spacing.md, borderRadius: radii.card },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
