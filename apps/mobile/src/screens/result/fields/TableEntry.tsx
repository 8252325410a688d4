import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckTag } from '@/components/CheckTag';
import { ErrorText } from '@/components/ErrorText';
import { Row } from '@/components/Row';
import { useHasLargeText } from '@/components/useHasLargeText';
import type { Column, ColumnName, FieldId } from '@/domain/fields/descriptors';
import { getDraftText } from '@/domain/fields/drafts';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { isUntranslated } from '@/domain/translation/cardTranslation';
import { spacing } from '@/theme/metrics';
import { useActivePath, useCard } from '../card/CardContext';
import { EditorPanel } from '../editor/EditorPanel';
import { TextEditor } from '../editor/TextEditor';
import { FieldRow } from './FieldRow';
import { useFieldDisplay } from './useFieldDisplay';
import { useRowGestures } from './useRowGestures';

type GetCellPath = (column: ColumnName) => FieldPath;

function useTranslatedText(text: string): string {
  const block = useCard(
    ({ translation }) => translation?.blocks.find(({ source }) => source === text) ?? null,
  );
  return block?.target ?? text;
}

function UntranslatedMark({ texts }: { texts: string[] }): ReactNode {
  const { t } = useTranslation();
  const hasUntranslatedText = useCard(({ translation }) =>
    translation?.blocks.some((block) => texts.includes(block.source) && isUntranslated(block)),
  );
  if (!hasUntranslatedText) return null;
  return (
    <AppText variant="metaStrong" color="warningText">
      {t('translationCard.untranslated')}
    </AppText>
  );
}

function EntryRow({ getPath, isDish }: { getPath: GetCellPath; isDish: boolean }): ReactNode {
  const hasLargeText = useHasLargeText();
  const name = useFieldDisplay(getPath('name'));
  const amount = useFieldDisplay(getPath(isDish ? 'price' : 'amount'));
  const currency = useCard((capture) => getDraftText(capture, { fieldId: 'currency' }));
  const translatedName = useTranslatedText(name.value);
  const sourceDescription = useFieldDisplay(getPath('description')).value;
  const description = useTranslatedText(sourceDescription);
  const details = [translatedName !== name.value && name.value, description].filter(Boolean);
  const gestures = useRowGestures(getPath('name'), `${name.value} ${amount.value}`.trim());
  if (!name.value && !amount.value && !description) return <FieldRow path={getPath('name')} />;

  return (
    <Row {...gestures} style={styles.row}>
      <View style={!hasLargeText && styles.line}>
        <AppText variant="bodyStrong">{translatedName}</AppText>
        <AppText variant="bodyStrong" isTabular style={styles.amount}>
          {amount.value}
          {isDish && amount.value !== '' && !amount.error && currency ? (
            <AppText variant="caption" color="textTertiary">{` ${currency}`}</AppText>
          ) : null}
        </AppText>
      </View>
      <View style={hasLargeText ? styles.stack : styles.line}>
        <View style={styles.details}>
          {details.length > 0 && (
            <AppText variant="meta" color="textTertiary">
              {details.join('\n')}
            </AppText>
          )}
          {isDish && <UntranslatedMark texts={[name.value, sourceDescription]} />}
          <ErrorText message={amount.error} />
        </View>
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
  row: {
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  stack: { alignItems: 'flex-start', gap: spacing.xs },
  amount: { flexShrink: 0 },
  details: { flexShrink: 1, maxWidth: '100%' },
});
