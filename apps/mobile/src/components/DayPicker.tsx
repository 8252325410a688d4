import type { ReactNode } from 'react';

import type { LocalDate } from '@/api/generated';
import { getDatePart } from '@/domain/localTime';
import { useServices } from '@/services/ServicesContext';

type DayPickerProps = { label: string; value: LocalDate; onChange: (date: LocalDate) => void };

/** The platform's picker, for a date without a time of day. */
export function DayPicker({ label, value, onChange }: DayPickerProps): ReactNode {
  const { DatePicker } = useServices();
  return (
    <DatePicker
      label={label}
      mode="date"
      value={`${value}T12:00:00`}
      onChange={(dateTime) => onChange(getDatePart(dateTime))}
    />
  );
}
