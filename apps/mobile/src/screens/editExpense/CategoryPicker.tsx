import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zExpenseCategory } from '@/api/generated/zod.gen';
import { ChoicePill } from '@/components/ChoicePill';
import { GroupHeading } from '@/components/GroupHeading';
import type { ExpenseFormValues } from '@/domain/expense';
import { categoryAppearance } from '@/theme/categoryAppearance';
import { spacing } from '@/theme/metrics';

export function CategoryPicker(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<ExpenseFormValues, 'category'>({ name: 'category' });
  const label = t('expenses.fields.category');
  return (
    <View style={styles.section}>
      <GroupHeading style={styles.heading}>{label}</GroupHeading>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {zExpenseCategory.options.map((category) => (
          <ChoicePill
            key={category}
            icon={categoryAppearance[category].icon}
            tone={categoryAppearance[category].tone}
            label={t(`options.${category}`)}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
            style={styles.option}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.itemGap, marginVertical: spacing.sm },
  heading: { marginLeft: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { minWidth: '31.5%', paddingHorizontal: spacing.sm },
});
