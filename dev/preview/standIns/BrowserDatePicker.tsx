import type { ReactNode } from 'react';
import { zLocalDateTime } from '@/api/generated/zod.gen';
import type { DatePickerProps } from '@/services/system';

const INPUTS = {
  date: { type: 'date', length: 'YYYY-MM-DD'.length },
  dateTime: { type: 'datetime-local', length: 'YYYY-MM-DDTHH:mm'.length },
};

export function BrowserDatePicker({ label, mode, value, onChange }: DatePickerProps): ReactNode {
  const { type, length } = INPUTS[mode];

  function handleInput(inputValue: string): void {
    // The input's value is empty while one of its parts is being typed.
    const dateTime = zLocalDateTime.safeParse(inputValue + value.slice(length));
    if (dateTime.success) onChange(dateTime.data);
  }

  return (
    <input
      key={mode}
      className="date-picker"
      type={type}
      aria-label={label}
      autoFocus
      defaultValue={value.slice(0, length)}
      onChange={({ target }) => handleInput(target.value)}
    />
  );
}
