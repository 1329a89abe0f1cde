import {StyleSheet} from 'react-native';
import DatePicker from 'react-native-date-picker';
import LinearGradient from 'react-native-linear-gradient';

import type {DatePickerProps, GradientProps} from '../views';

export function NativeGradient(props: GradientProps) {
  return <LinearGradient {...props} />;
}

export function NativeDatePicker({value, isDark, onChange, ...pickerProps}: DatePickerProps) {
  return (
    <DatePicker
      {...pickerProps}
      date={value}
      theme={isDark ? 'dark' : 'light'}
      onDateChange={onChange}
      style={styles.datePicker}
    />
  );
}

const styles = StyleSheet.create({
  datePicker: {alignSelf: 'center'},
});
