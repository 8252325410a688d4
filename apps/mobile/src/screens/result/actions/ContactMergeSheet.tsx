import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card, DividedList } from '@/components/Card';
import { PromptIcon, PromptSheet, SheetButton } from '@/components/sheets/PromptSheet';
import type { ContactField } from '@/domain/contactMerge';
import { spacing } from '@/theme/metrics';
import type { DuplicateChoice, MergePreview } from '@/workflows/actions/actionDefinition';
import { ContactChangeRow } from './ContactChangeRow';

type ContactMergeSheetProps = {
  /** Why the card may belong to the contact. */
  message: string;
  preview: MergePreview;
  onChoose: (choice: DuplicateChoice) => void;
  onClose: () => void;
};

/** Lists what a merge would change. Under another name, it first asks whether to merge at all. */
export function ContactMergeSheet({
  message,
  preview: { contactId, changes, hasDifferentName },
  onChoose,
  onClose,
}: ContactMergeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isSamePerson, setIsSamePerson] = useState(!hasDifferentName);
  const [skippedFields, setSkippedFields] = useState<ContactField[]>([]);
  const icon = <PromptIcon name="userSquare" />;
  const addNewProps = {
    label: t('actions.addContact.addNew'),
    onPress: () => onChoose({ type: 'addNew' }),
  };

  function toggleField(field: ContactField): void {
    setSkippedFields((fields) =>
      fields.includes(field) ? fields.filter((other) => other !== field) : [...fields, field],
    );
  }

  if (!isSamePerson) {
    const title = t('actions.addContact.reviewTitles.differentName');
    return (
      <PromptSheet artwork={icon} title={title} message={message} onClose={onClose}>
        <Button {...addNewProps} />
        <SheetButton
          label={t('actions.addContact.samePerson')}
          onPress={() => setIsSamePerson(true)}
        />
        <SheetButton label={t('common.cancel')} onPress={onClose} />
      </PromptSheet>
    );
  }

  const hasChanges = changes.length > 0;
  return (
    <PromptSheet
      artwork={!hasChanges && icon}
      title={t(`actions.addContact.reviewTitles.${hasChanges ? 'sameName' : 'unchanged'}`)}
      message={hasChanges ? message : `${message} ${t('actions.addContact.nothingNew')}`}
      onClose={onClose}
    >
      {hasChanges && (
        <Card style={styles.changes}>
          <DividedList>
            {changes.map((change) => (
              <ContactChangeRow
                key={change.field}
                change={change}
                isChecked={!skippedFields.includes(change.field)}
                onToggle={() => toggleField(change.field)}
              />
            ))}
          </DividedList>
        </Card>
      )}
      <Button
        label={t(`actions.addContact.${changes.length > skippedFields.length ? 'merge' : 'keep'}`)}
        onPress={() => onChoose({ type: 'merge', contactId, skippedFields })}
      />
      <SheetButton {...addNewProps} />
      <SheetButton label={t('common.cancel')} onPress={onClose} />
    </PromptSheet>
  );
}

const styles = StyleSheet.create({ changes: { marginBottom: spacing.sm } });
