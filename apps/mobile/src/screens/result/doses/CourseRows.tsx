/** The rows that set when a course of doses begins and ends. */
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppTextInput } from '@/components/AppTextInput';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { OnTint } from '@/components/TintView';
import { ValueRow } from '@/components/ValueRow';
import { MAX_DAY_COUNT } from '@/domain/doses/directions';
import {
  type DosePosition,
  type DoseSchedule,
  getFirstDoseTime,
  listPossibleFirstDoses,
} from '@/domain/doses/doseSchedule';
import { toLocalDateTime } from '@/domain/localTime';
import { formatDueLabel } from '@/i18n/reminderText';
import { iconSizes, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { useCardTone } from '../card/CardContext';
import { TimeChips } from '../reminder/TimeChips';
import { formatCourseEnd } from './courseText';

const FIRST_DOSE_OPTION_COUNT = 4;

type CourseRowProps<Value> = {
  schedule: DoseSchedule;
  now: Date;
  onChange: (value: Value) => void;
};

export function FirstDoseRow({ schedule, now, onChange }: CourseRowProps<DosePosition>): ReactNode {
  const { t } = useTranslation();
  const tone = useCardTone();
  const [isOpen, setIsOpen] = useState(false);
  const firstDoseAt = getFirstDoseTime(schedule);
  if (!firstDoseAt) return null;

  const hasStarted = firstDoseAt <= toLocalDateTime(now);
  const label = t(hasStarted ? 'doses.courseStart' : 'doses.firstReminder');
  const chips = listPossibleFirstDoses(schedule.times, now)
    .slice(0, FIRST_DOSE_OPTION_COUNT)
    .map(({ position, dueAt }) => ({
      label: formatDueLabel(dueAt, null, now),
      isSelected: dueAt === firstDoseAt,
      onSelect: () => onChange(position),
    }));
  return (
    <>
      <ValueRow
        aria-expanded={isOpen}
        icon="clock"
        iconColor={tone}
        label={label}
        placeholder={label}
        value={formatDueLabel(firstDoseAt, null, now)}
        accessory={
          <Icon
            name={isOpen ? 'navArrowUp' : 'navArrowDown'}
            size={iconSizes.pill}
            color="textSecondary"
          />
        }
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <TimeChips label={t('doses.firstReminder')} chips={chips} />}
    </>
  );
}

/** A count of zero, or an empty input, means a course without an end. */
export function DayCountRow({ schedule, now, onChange }: CourseRowProps<number | null>): ReactNode {
  const { t } = useTranslation();
  const tone = useCardTone();
  const buttonStyle = { backgroundColor: useColors().tones[tone].tint, borderWidth: 0 };
  const dayCount = schedule.dayCount ?? 0;
  const setDayCount = (count: number): void => onChange(Math.min(count, MAX_DAY_COUNT) || null);

  return (
    <View style={styles.row}>
      <Icon name="calendar" color={tone} />
      <View style={styles.texts}>
        <AppText variant="caption" color="textTertiary">
          {t('doses.dayCount')}
        </AppText>
        <AppText variant="bodyStrong" aria-live="polite">
          {formatCourseEnd(schedule, now)}
        </AppText>
      </View>
      <View style={styles.stepper}>
        <OnTint>
          <IconButton
            icon="minus"
            label={t('doses.fewerDays')}
            size={sizes.rowButton}
            disabled={dayCount === 0}
            onPress={() => setDayCount(dayCount - 1)}
            style={buttonStyle}
          />
        </OnTint>
        <AppTextInput
          label={t('doses.dayCount')}
          inputMode="numeric"
          placeholder="∞"
          selectTextOnFocus
          variant="section"
          value={String(schedule.dayCount ?? '')}
          onChangeText={(text) => setDayCount(Number(text.replace(/\D/g, '')))}
          style={styles.input}
        />
        <OnTint>
          <IconButton
            icon="plus"
            label={t('doses.moreDays')}
            size={sizes.rowButton}
            disabled={dayCount === MAX_DAY_COUNT}
            onPress={() => setDayCount(dayCount + 1)}
            style={buttonStyle}
          />
        </OnTint>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, marginLeft: spacing.md },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: { width: sizes.headerButton, textAlign: 'center' },
});
