import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DividedList } from '@/components/Card';
import { FormInput } from '@/components/form/FormInput';
import { FormScreen, type FormScreenProps } from '@/components/form/FormScreen';
import { type ExpenseDetails, expenseFormSchema, type ExpenseFormValues } from '@/domain/expense';
import { AmountPanel } from './AmountPanel';
import { CategoryPicker } from './CategoryPicker';
import { DateRow } from './DateRow';

const resolver = zodResolver(expenseFormSchema);

/** Shows `children` below the fields. */
export function ExpenseForm({
  children,
  ...formProps
}: Omit<FormScreenProps<ExpenseFormValues, ExpenseDetails>, 'resolver'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormScreen {...formProps} resolver={resolver}>
      <AmountPanel autoFocus={formProps.values.amount === ''} />
      <Card>
        <DividedList>
          <FormInput
            name="merchant"
            rowIcon="shop"
            label={t('expenses.fields.merchant')}
            placeholder={t('fields.merchant.add')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <DateRow />
          <FormInput
            name="note"
            rowIcon="alignLeft"
            label={t('expenses.fields.note')}
            placeholder={t('expenses.editor.addNote')}
          />
        </DividedList>
      </Card>
      <CategoryPicker />
      {children}
    </FormScreen>
  );
}
