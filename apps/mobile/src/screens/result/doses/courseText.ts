import { type DoseSchedule, getLastDoseTime } from '@/domain/doses/doseSchedule';
import { toLocalDate } from '@/domain/localTime';
import { formatShortDate } from '@/i18n/dayText';
import { i18n } from '@/i18n/i18n';

/** Returns "Until Sat 16 Jan", or the number of days for a schedule that has no times yet. */
export function formatCourseEnd(schedule: DoseSchedule, now: Date): string {
  if (schedule.dayCount === null) return i18n.t('doses.noEnd');
  const lastDoseAt = getLastDoseTime(schedule);
  return lastDoseAt
    ? i18n.t('doses.until', { date: formatShortDate(lastDoseAt, toLocalDate(now)) })
    : i18n.t('doses.days', { count: schedule.dayCount });
}
