import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ValueRow } from '@/components/ValueRow';
import type { ExpenseFormValues } from '@/domain/expense';
import { getDatePart } from '@/domain/localTime';
import { formatDate } from '@/i18n/formatters';
import { useServices } from '@/services/ServicesContext';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

/** Shows the date, and expands to the platform's picker. */
export function DateRow(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DatePicker } = useServices();
  const { field } = useController<ExpenseFormValues, 'date'>({ name: 'date' });
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t('expenses.fields.date');

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <ValueRow
        icon="calendar"
        label={label}
        value={formatDate(field.value)}
        placeholder={label}
        accessory={
          <Icon name={isExpanded ? 'navArrowUp' : 'editPencil'} size={18} color="textTertiary" />
        }
        aria-expanded={isExpanded}
        onPress={togglePicker}
      />
      {isExpanded && (
        <View style={styles.picker}>
          <DatePicker
            label={label}
            mode="date"
            value={`${field.value}T12:00:00`}
            onChange={(dateTime) => field.onChange(getDatePart(dateTime))}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
