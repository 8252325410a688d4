import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, DividedList } from '@/components/Card';
import { FormInput } from '@/components/form/FormInput';
import { FormScreen, type FormScreenProps } from '@/components/form/FormScreen';
import { TagRow } from '@/components/TagRow';
import {
  type ExpenseDetails,
  expenseFormSchema,
  type ExpenseFormValues,
  parseTax,
} from '@/domain/expense';
import { AmountPanel } from './AmountPanel';
import { CategoryPicker } from './CategoryPicker';
import { DateRow } from './DateRow';

const resolver = zodResolver(expenseFormSchema);

function TaxInput(): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ExpenseFormValues, 'tax'>({ name: 'tax' });
  const [amount, currency] = useWatch<ExpenseFormValues, ['amount', 'currency']>({
    name: ['amount', 'currency'],
  });
  const error = fieldState.invalid
    ? parseTax({ tax: field.value, amount, currency }).error
    : undefined;
  return (
    <FormInput
      name="tax"
      rowIcon="percentage"
      label={t('expenses.fields.tax')}
      placeholder={t('expenses.editor.addTax')}
      error={error && t(`inputErrors.${error}`)}
      inputMode="decimal"
      multiline={false}
    />
  );
}

function TagInput(): ReactNode {
  const { field } = useController<ExpenseFormValues, 'tag'>({ name: 'tag' });
  return (
    <TagRow
      purpose="expense"
      isLabelPersistent
      value={field.value || null}
      onChange={(tag) => field.onChange(tag ?? '')}
    />
  );
}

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
          <TaxInput />
          <TagInput />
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
