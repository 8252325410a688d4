import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ScalePressable } from '@/components/ScalePressable';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { getMonthKey } from '@/domain/localTime';
import { formatMonth } from '@/i18n/formatters';
import { useClock } from '@/state/useClock';
import { useExpenseMonthKeys, useExpenseMonthRange } from '@/state/useExpenses';
import { getHitSlop, radii, sizes } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

type MonthSwitcherProps = { monthKey: string; onSelect: (monthKey: string) => void };

/** Lists the current month and those that have expenses, newest first. */
function MonthSheet({
  monthKey,
  ...handlers
}: MonthSwitcherProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const monthKeys = new Set([monthKey, useClock(getMonthKey), ...(useExpenseMonthKeys() ?? [])]);
  const options = [...monthKeys]
    .sort()
    .reverse()
    .map((value) => ({ value, label: formatMonth(value) }));
  return (
    <OptionSheet
      title={t('expenses.summary.chooseMonth')}
      options={options}
      selectedValue={monthKey}
      {...handlers}
    />
  );
}

/** The arrows reach the current month and every month from the first expense to the last. */
export function MonthSwitcher({ monthKey, onSelect }: MonthSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const currentMonthKey = useClock(getMonthKey);
  const { firstMonthKey = currentMonthKey, lastMonthKey = currentMonthKey } =
    useExpenseMonthRange() ?? {};

  function shiftMonth(monthCount: number): void {
    onSelect(getMonthKey(addMonths(parseISO(monthKey), monthCount)));
  }

  return (
    <View style={styles.switcher}>
      <IconButton
        icon="navArrowLeft"
        label={t('expenses.summary.previousMonth')}
        variant="plain"
        disabled={monthKey <= firstMonthKey && monthKey <= currentMonthKey}
        onPress={() => shiftMonth(-1)}
      />
      <ScalePressable
        accessibilityHint={t('expenses.summary.chooseMonth')}
        hitSlop={getHitSlop(sizes.headerButton)}
        onPress={() => setIsChoosing(true)}
        style={styles.month}
      >
        <AppText aria-live="polite" variant="bodyStrong" align="center">
          {formatMonth(monthKey)}
        </AppText>
      </ScalePressable>
      <IconButton
        icon="navArrowRight"
        label={t('expenses.summary.nextMonth')}
        variant="plain"
        disabled={monthKey >= lastMonthKey && monthKey >= currentMonthKey}
        onPress={() => shiftMonth(1)}
      />
      {isChoosing && (
        <MonthSheet monthKey={monthKey} onSelect={onSelect} onClose={() => setIsChoosing(false)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  month: { flex: 1, justifyContent: 'center', minHeight: sizes.headerButton },
}));
