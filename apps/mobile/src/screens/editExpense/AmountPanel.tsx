import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppTextInput } from '@/components/AppTextInput';
import { ErrorText } from '@/components/ErrorText';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { CurrencySheet } from '@/components/sheets/CurrencySheet';
import { useHasLargeText } from '@/components/useHasLargeText';
import type { ExpenseFormValues } from '@/domain/expense';
import { parseAmount } from '@/domain/money';
import { categoryAppearance } from '@/theme/categoryAppearance';
import { iconSizes, radii, sizes, spacing } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

const PLACEHOLDER = '0.00';

/** Returns the largest variant in which `amountText` fits beside the currency on a small phone. */
function getAmountVariant({ length }: string): TextVariant {
  if (length <= '999.99'.length) return 'total';
  return length <= '999999.99'.length ? 'title' : 'section';
}

function CurrencyPicker(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<ExpenseFormValues, 'currency'>({ name: 'currency' });
  const [isChoosing, setIsChoosing] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  return (
    <>
      <Pill
        icon="navArrowDown"
        label={field.value}
        aria-label={t('expenses.editor.currency', { currency: field.value })}
        onPress={openSheet}
        style={styles.currency}
      />
      {isChoosing && (
        <CurrencySheet
          title={t('expenses.fields.currency')}
          selectedValue={field.value}
          onSelect={field.onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

/** The amount and its currency, on the tint of the expense's category. */
export function AmountPanel({ autoFocus }: { autoFocus: boolean }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<ExpenseFormValues, 'amount'>({ name: 'amount' });
  const { tone } =
    categoryAppearance[useWatch<ExpenseFormValues, 'category'>({ name: 'category' })];
  const backgroundColor = useColors().tones[tone].panel;
  const currency = useWatch<ExpenseFormValues, 'currency'>({ name: 'currency' });
  const error = fieldState.invalid ? parseAmount(value, currency).error : undefined;
  const variant = getAmountVariant(value);
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View style={hasLargeText ? styles.stackedControls : styles.controls}>
        <View style={styles.amount}>
          <AppText aria-hidden variant="overline" color={tone}>
            {t('expenses.fields.amount')}
          </AppText>
          <View style={styles.inputLine}>
            {/* An invisible copy of the text positions the pencil after the last digit. */}
            <AppText aria-hidden variant={variant} numberOfLines={1} style={styles.invisibleText}>
              {value || PLACEHOLDER}
            </AppText>
            {variant !== 'section' && <Icon name="editPencil" size={iconSizes.pill} color={tone} />}
            <AppTextInput
              ref={ref}
              label={t('expenses.fields.amount')}
              value={value}
              onChangeText={onChange}
              placeholder={PLACEHOLDER}
              variant={variant}
              inputMode="decimal"
              autoFocus={autoFocus}
              style={StyleSheet.absoluteFill}
            />
          </View>
        </View>
        <CurrencyPicker />
      </View>
      <ErrorText message={error && t(`inputErrors.${error}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.xl, paddingRight: spacing.gutter, borderRadius: radii.panel },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedControls: { gap: spacing.sm },
  amount: { flexGrow: 1, flexShrink: 1 },
  inputLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.itemGap,
    minHeight: sizes.touchTarget,
  },
  invisibleText: { opacity: 0 },
  currency: { flexDirection: 'row-reverse' },
});
