import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { formatDate, formatTime } from '@/i18n/formatters';
import type { DatePickerProps } from '@/services/system';
import { spacing } from '@/theme/metrics';
import { toNativePickerProps } from './pickerProps';

/** Android has no inline picker, so the date and the time each open their system dialog. */
export function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const { label, mode, value } = props;
  const openDialog = (dialogMode: 'date' | 'time'): void =>
    DateTimePickerAndroid.open({ ...toNativePickerProps(props), mode: dialogMode });

  return (
    <View style={styles.row}>
      {mode !== 'time' && (
        <Pill
          icon="calendar"
          label={formatDate(value)}
          accessibilityLabel={`${label}, ${formatDate(value)}`}
          onPress={() => openDialog('date')}
        />
      )}
      {mode !== 'date' && (
        <Pill
          icon="clock"
          label={formatTime(value)}
          accessibilityLabel={`${label}, ${formatTime(value)}`}
          onPress={() => openDialog('time')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
