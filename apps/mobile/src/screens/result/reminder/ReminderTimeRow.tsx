import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDateTime } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { ValueRow } from '@/components/ValueRow';
import { toZonedDateTime } from '@/domain/calendarEvent';
import { setFieldDraft } from '@/domain/fields/editing';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { getNextFullHour } from '@/domain/localTime';
import {
  getReminderTimeZone,
  isPastTime,
  listReminderOptions,
  pickReminderOption,
} from '@/domain/reminders/reminderTime';
import { formatTime } from '@/i18n/formatters';
import { formatDueLabel } from '@/i18n/reminderText';
import { useServices } from '@/services/ServicesContext';
import { useCurrentMinute } from '@/state/useClock';
import { iconSizes } from '@/theme/metrics';
import { useCard, useCardEditor, useCardTone } from '../card/CardContext';
import { useFieldDisplay } from '../fields/useFieldDisplay';
import { TimeChips } from './TimeChips';

export const DUE_AT_PATH: FieldPath = { fieldId: 'dueAt' };

type ReminderTimeRowProps = {
  dueAt: LocalDateTime | null;
  /** Whether a reminder with this time exists, in which case a past time is no mistake. */
  isWritten?: boolean;
  onOpenEditor?: () => void;
};

/** The reminder's time, with chips for other times. Pressing it opens the card's editor. */
export function ReminderTimeRow({
  dueAt,
  isWritten = false,
  onOpenEditor,
}: ReminderTimeRowProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const now = useCurrentMinute();
  const tone = useCardTone();
  const { saveChanges, stepToPath } = useCardEditor();
  const { label, placeholder } = useFieldDisplay(DUE_AT_PATH);
  const timeZone = useCard(getReminderTimeZone);
  const options = useCard((capture) => listReminderOptions(capture, now)) ?? [];
  const isPast = useCard((capture) => dueAt !== null && isPastTime(capture, dueAt, now));

  function openEditor(): void {
    onOpenEditor?.();
    stepToPath(DUE_AT_PATH);
    if (dueAt !== null) return;
    const firstValue = toZonedDateTime(getNextFullHour(clock.getNow()), timeZone);
    saveChanges((capture) => setFieldDraft(capture, 'dueAt', firstValue));
  }

  return (
    <>
      <ValueRow
        icon="bell"
        iconColor={tone}
        label={label}
        placeholder={placeholder}
        value={dueAt ? formatDueLabel(dueAt, timeZone, now) : ''}
        error={isPast && !isWritten ? t('reminders.pastTime') : undefined}
        accessory={<Icon name="navArrowDown" size={iconSizes.pill} color="textSecondary" />}
        onPress={openEditor}
      />
      <TimeChips
        label={t('reminders.options')}
        chips={options.map((option) => ({
          label: t(`reminders.presets.${option.preset}`, { time: formatTime(option.dueAt) }),
          isSelected: option.dueAt === dueAt,
          onSelect: () => saveChanges((capture) => pickReminderOption(capture, option)),
        }))}
      />
    </>
  );
}
