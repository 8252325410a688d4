import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ErrorText } from '@/components/ErrorText';
import { Row } from '@/components/Row';
import type { Column, ColumnName, FieldId } from '@/domain/fields/descriptors';
import { getDraftText } from '@/domain/fields/drafts';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { radii, spacing } from '@/theme/metrics';
import { useForegroundColor } from '@/theme/useColors';
import { useActivePath, useCard, useCardTone } from '../card/CardContext';
import { EditorPanel } from '../editor/EditorPanel';
import { TextEditor } from '../editor/TextEditor';
import { CheckTag, FieldRow } from './FieldRow';
import { useFieldDisplay } from './useFieldDisplay';
import { useRowGestures } from './useRowGestures';

type GetCellPath = (column: ColumnName) => FieldPath;

function useTranslatedText(text: string): string {
  const block = useCard(
    ({ translation }) => translation?.blocks.find(({ source }) => source === text) ?? null,
  );
  return block?.target ?? text;
}

function EntryRow({ getPath, isDish }: { getPath: GetCellPath; isDish: boolean }): ReactNode {
  const bulletColor = useForegroundColor(useCardTone());
  const name = useFieldDisplay(getPath('name'));
  const amount = useFieldDisplay(getPath(isDish ? 'price' : 'amount'));
  const currency = useCard((capture) => getDraftText(capture, { fieldId: 'currency' }));
  const translatedName = useTranslatedText(name.value);
  const description = useTranslatedText(useFieldDisplay(getPath('description')).value);
  const details = [translatedName !== name.value && name.value, description].filter(Boolean);
  const gestures = useRowGestures(getPath('name'), `${name.value} ${amount.value}`.trim());
  if (!name.value && !amount.value && !description) return <FieldRow path={getPath('name')} />;

  return (
    <Row {...gestures}>
      <View style={[styles.bullet, { backgroundColor: bulletColor }]} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{translatedName}</AppText>
        {details.length > 0 && (
          <AppText variant="meta" color="textTertiary">
            {details.join('\n')}
          </AppText>
        )}
        <ErrorText message={amount.error} />
      </View>
      <View style={styles.amount}>
        <AppText variant="bodyStrong" isTabular>
          {amount.value}
          {isDish && amount.value !== '' && !amount.error && currency ? (
            <AppText variant="caption" color="textTertiary">{` ${currency}`}</AppText>
          ) : null}
        </AppText>
        {name.isUncertain && <CheckTag />}
      </View>
    </Row>
  );
}

type TableEntryProps = { fieldId: FieldId; entryKey: string; columns: readonly Column[] };

/** An item or a dish: a row that turns into an editor with an input for each column. */
export function TableEntry({ fieldId, entryKey, columns }: TableEntryProps): ReactNode {
  const getPath: GetCellPath = (column) => ({ fieldId, cell: { entryKey, column } });
  const isActive = useActivePath(
    (activePath) => activePath?.fieldId === fieldId && activePath.cell?.entryKey === entryKey,
  );
  if (!isActive) return <EntryRow getPath={getPath} isDish={fieldId === 'dishes'} />;
  return (
    <EditorPanel path={getPath('name')}>
      {columns.map(({ name, format }) => (
        <TextEditor key={name} path={getPath(name)} format={format} />
      ))}
    </EditorPanel>
  );
}

const styles = StyleSheet.create({
  bullet: { width: 6, height: 6, margin: 7, borderRadius: radii.full },
  texts: { flex: 1 },
  amount: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '40%' },
});
