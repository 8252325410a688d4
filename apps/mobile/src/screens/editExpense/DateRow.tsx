import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { DayPicker } from '@/components/DayPicker';
import { Icon } from '@/components/Icon';
import { ValueRow } from '@/components/ValueRow';
import type { ExpenseFormValues } from '@/domain/expense';
import { formatDate } from '@/i18n/formatters';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

/** Shows the date, and expands to the platform's picker. */
export function DateRow(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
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
          <Icon
            name={isExpanded ? 'navArrowUp' : 'editPencil'}
            size={iconSizes.pill}
            color="textTertiary"
          />
        }
        aria-expanded={isExpanded}
        onPress={togglePicker}
      />
      {isExpanded && (
        <View style={styles.picker}>
          <DayPicker label={label} value={field.value} onChange={field.onChange} />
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
