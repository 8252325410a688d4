import type { ReactNode } from 'react';
import { zLocalDateTime } from '@/api/generated/zod.gen';
import type { DatePickerProps } from '@/services/system';

const INPUTS = {
  date: { type: 'date', start: 0, end: 'YYYY-MM-DD'.length },
  dateTime: { type: 'datetime-local', start: 0, end: 'YYYY-MM-DDTHH:mm'.length },
  time: { type: 'time', start: 'YYYY-MM-DDT'.length, end: 'YYYY-MM-DDTHH:mm'.length },
};

export function BrowserDatePicker({ label, mode, value, onChange }: DatePickerProps): ReactNode {
  const { type, start, end } = INPUTS[mode];

  function handleInput(inputValue: string): void {
    // The input's value is empty while one of its parts is being typed.
    const dateTime = zLocalDateTime.safeParse(
      value.slice(0, start) + inputValue + value.slice(end),
    );
    if (dateTime.success) onChange(dateTime.data);
  }

  return (
    <input
      key={mode}
      className="date-picker"
      type={type}
      aria-label={label}
      autoFocus
      defaultValue={value.slice(start, end)}
      onChange={({ target }) => handleInput(target.value)}
    />
  );
}
