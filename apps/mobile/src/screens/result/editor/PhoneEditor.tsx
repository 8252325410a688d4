import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zPhoneLabel } from '@/api/generated/zod.gen';
import { ChoicePill } from '@/components/ChoicePill';
import { type FieldPath, withColumn } from '@/domain/fields/fieldPath';
import { getOptionLabel } from '@/i18n/fieldText';
import { spacing } from '@/theme/metrics';
import { TextEditor } from './TextEditor';
import { useDraft } from './useDraft';

/** Pressing the selected label removes it. */
function PhoneLabelPicker({ path }: { path: FieldPath }): ReactNode {
  const { t } = useTranslation();
  const { text: selectedLabel, replaceText } = useDraft(path);
  return (
    <View role="radiogroup" aria-label={t('result.columns.label')} style={styles.labels}>
      {zPhoneLabel.options.map((label) => (
        <ChoicePill
          key={label}
          label={getOptionLabel(label)}
          size="chip"
          isSelected={label === selectedLabel}
          onPress={() => replaceText(label === selectedLabel ? '' : label)}
          style={styles.label}
        />
      ))}
    </View>
  );
}

/** Edits the number at `path`, with its extension and its label. */
export function PhoneEditor({ path }: { path: FieldPath }): ReactNode {
  return (
    <>
      <TextEditor path={path} format="phone" />
      <TextEditor path={withColumn(path, 'extension')} format="extension" />
      <PhoneLabelPicker path={withColumn(path, 'label')} />
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  label: { flexGrow: 1 },
});
