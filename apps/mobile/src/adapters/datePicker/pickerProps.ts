import type { BaseProps } from '@react-native-community/datetimepicker';

import { addWallClockDuration } from '@/domain/localTime';
import type { DatePickerProps } from '@/services/system';

type NativePickerProps = Pick<BaseProps, 'value' | 'timeZoneName' | 'onValueChange'>;

/**
 * The native pickers edit an instant, not a wall-clock time. They run in UTC, because the phone's
 * zone lacks the hour that a daylight-saving change skips, and the time may be for another zone.
 */
export function toNativePickerProps({ value, onChange }: DatePickerProps): NativePickerProps {
  const instant = new Date(`${value}Z`);
  return {
    value: instant,
    timeZoneName: 'UTC',
    onValueChange: (_event, pickedInstant) =>
      onChange(addWallClockDuration(value, pickedInstant.getTime() - instant.getTime())),
  };
}
