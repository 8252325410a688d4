import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DatePickerProps } from '@/services/system';
import { useColors } from '@/theme/useColors';
import { toNativePickerProps } from './pickerProps';

export function IosDatePicker(props: DatePickerProps): ReactNode {
  const colors = useColors();
  return (
    <DateTimePicker
      {...toNativePickerProps(props)}
      mode={props.mode === 'dateTime' ? 'datetime' : props.mode}
      display="spinner"
      accessibilityLabel={props.label}
      textColor={colors.textPrimary}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
