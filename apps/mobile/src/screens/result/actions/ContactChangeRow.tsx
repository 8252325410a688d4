import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zPhoneLabel } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { CheckboxMark } from '@/components/CheckboxMark';
import { Row } from '@/components/Row';
import type { ContactEntry } from '@/domain/contact';
import type { ContactChange, ContactField } from '@/domain/contactMerge';
import { splitPhoneExtension } from '@/domain/phoneNumber';
import { formatPhone } from '@/i18n/phoneText';

const LABEL_KEYS = {
  name: 'fields.name.label',
  company: 'fields.company.label',
  jobTitle: 'fields.jobTitle.label',
  phones: 'fields.phones.label',
  emails: 'fields.emails.label',
  websites: 'fields.website.label',
  addresses: 'fields.address.label',
  nicknames: 'actions.addContact.nickname',
  meetings: 'tags.contact.label',
} as const satisfies Record<ContactField, string>;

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
          {t(LABEL_KEYS[change.field])}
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
