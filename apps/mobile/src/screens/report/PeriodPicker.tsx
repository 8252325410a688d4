import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { LocalDate } from '@/api/generated';
import { Card } from '@/components/Card';
import { ChoicePill } from '@/components/ChoicePill';
import { DayPicker } from '@/components/DayPicker';
import { useHasLargeText } from '@/components/useHasLargeText';
import { ValueRow } from '@/components/ValueRow';
import { getMonthKey } from '@/domain/localTime';
import { type DateRange, getMonthDateRange, isSameRange } from '@/domain/report/expenseReport';
import { formatDate } from '@/i18n/formatters';
import { useClock } from '@/state/useClock';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { ChoiceGroup } from './ChoiceGroup';

const PRESETS = [
  { name: 'thisMonth', monthOffset: 0 },
  { name: 'lastMonth', monthOffset: -1 },
] as const;
const BOUNDS = ['startDate', 'endDate'] as const;
/** On a narrower screen, the three pills fit only without an icon. */
const MIN_ICON_SCREEN_WIDTH = 390;

type PeriodProps = { range: DateRange; onChange: (range: DateRange) => void };

function DateRangeCard({ range, onChange }: PeriodProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [openBound, setOpenBound] = useState<keyof DateRange | null>(null);

  /** A date beyond the other bound moves that bound with it. */
  function changeBound(bound: keyof DateRange, date: LocalDate): void {
    const newRange = { ...range, [bound]: date };
    const isOrdered = newRange.startDate <= newRange.endDate;
    onChange(isOrdered ? newRange : { startDate: date, endDate: date });
  }

  return (
    <Card>
      <View style={[styles.bounds, !hasLargeText && styles.sideBySide]}>
        {BOUNDS.map((bound) => (
          <ValueRow
            key={bound}
            icon="calendar"
            iconColor="green"
            label={t(`report.period.${bound}`)}
            placeholder={t(`report.period.${bound}`)}
            value={formatDate(range[bound], 'd MMM yyyy')}
            aria-expanded={bound === openBound}
            onPress={() => setOpenBound(bound === openBound ? null : bound)}
            style={[
              styles.bound,
              !hasLargeText && styles.half,
              bound === openBound && styles.openBound,
            ]}
          />
        ))}
      </View>
      {openBound && (
        <View style={styles.picker}>
          <DayPicker
            key={openBound}
            label={t(`report.period.${openBound}`)}
            value={range[openBound]}
            onChange={(date) => changeBound(openBound, date)}
          />
        </View>
      )}
    </Card>
  );
}

export function PeriodPicker({ range, onChange }: PeriodProps): ReactNode {
  const { t } = useTranslation();
  const currentMonthKey = useClock(getMonthKey);
  const hasRoomForIcon = useWindowDimensions().width >= MIN_ICON_SCREEN_WIDTH;
  const [isPickingDates, setIsPickingDates] = useState(false);
  const presets = PRESETS.map(({ name, monthOffset }) => {
    const presetRange = getMonthDateRange(currentMonthKey, monthOffset);
    return { name, presetRange, isSelected: !isPickingDates && isSameRange(presetRange, range) };
  });
  const isCustom = !presets.some(({ isSelected }) => isSelected);

  function selectRange(newRange: DateRange, isPicked: boolean): void {
    setIsPickingDates(isPicked);
    onChange(newRange);
  }

  return (
    <>
      <ChoiceGroup label={t('report.period.heading')}>
        {presets.map(({ name, presetRange, isSelected }) => (
          <ChoicePill
            key={name}
            size="chip"
            label={t(`report.period.${name}`)}
            isSelected={isSelected}
            onPress={() => selectRange(presetRange, false)}
          />
        ))}
        <ChoicePill
          size="chip"
          icon={hasRoomForIcon ? 'calendar' : undefined}
          label={t('report.period.custom')}
          isSelected={isCustom}
          onPress={() => setIsPickingDates(true)}
        />
      </ChoiceGroup>
      {isCustom && (
        <DateRangeCard range={range} onChange={(newRange) => selectRange(newRange, true)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sideBySide: { flexDirection: 'row' },
  bounds: { gap: spacing.xs, padding: spacing.xs },
  half: { flex: 1 },
  bound: { gap: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radii.toast },
  openBound: { backgroundColor: colors.surfaceMuted },
  picker: {
    margin: spacing.xs,
    marginTop: 0,
    padding: spacing.md,
    borderRadius: radii.toast,
    backgroundColor: colors.surfaceMuted,
  },
}));
