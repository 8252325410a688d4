import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zPhoneLabel } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { CheckboxMark } from '@/components/CheckboxMark';
import { Row } from '@/components/Row';
import type { ContactEntry } from '@/domain/contact';
import type { ContactChange, ContactField } from '@/domain/contactMerge';
import type { FieldId } from '@/domain/fields/descriptors';
import { splitPhoneExtension } from '@/domain/phoneNumber';
import { formatPhone } from '@/i18n/phoneText';

const CARD_FIELD_IDS = {
  name: 'name',
  company: 'company',
  jobTitle: 'jobTitle',
  phones: 'phones',
  emails: 'emails',
  websites: 'website',
  addresses: 'address',
} as const satisfies Record<ContactField, FieldId>;

function formatEntry(field: ContactField, { value, label }: ContactEntry): string {
  if (field !== 'phones') return value;
  return formatPhone({
    ...splitPhoneExtension(value),
    label: zPhoneLabel.safeParse(label).data ?? null,
  });
}

type ContactChangeRowProps = { change: ContactChange; isChecked: boolean; onToggle: () => void };

export function ContactChangeRow({
  change,
  isChecked,
  onToggle,
}: ContactChangeRowProps): ReactNode {
  const { t } = useTranslation();
  const removedValues = change.removed.map((entry) => formatEntry(change.field, entry));
  const addedValues = change.added.map((entry) => formatEntry(change.field, entry));

  return (
    <Row role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <CheckboxMark isChecked={isChecked} />
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary">
          {t(`fields.${CARD_FIELD_IDS[change.field]}.label`)}
        </AppText>
        {addedValues.map((value) => (
          <AppText
            key={value}
            variant="bodyStrong"
            color={isChecked ? 'textPrimary' : 'textTertiary'}
          >
            {value}
          </AppText>
        ))}
        {removedValues.map((value) => (
          <AppText key={value} variant="meta" color={isChecked ? 'warningText' : 'textSecondary'}>
            {t(`actions.addContact.${isChecked ? 'removedValue' : 'keptValue'}`, { value })}
          </AppText>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
