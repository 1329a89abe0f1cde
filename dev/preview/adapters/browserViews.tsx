import moment from 'moment';
import {View} from 'react-native';

import type {DatePickerProps, GradientProps} from '../../../src/platform/views';
import {FONTS} from '../../../src/theme/typography';

export function BrowserGradient({colors, locations, style}: GradientProps) {
  const stops = colors.map((color, index) => `${color} ${locations[index]! * 100}%`);
  const fill = {flex: 1, background: `linear-gradient(${stops.join(', ')})`};
  return (
    <View style={style}>
      <div style={fill} />
    </View>
  );
}

export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  isDark,
  accessibilityLabel,
  onChange,
}: DatePickerProps) {
  const format = mode === 'date' ? moment.HTML5_FMT.DATE : moment.HTML5_FMT.DATETIME_LOCAL;
  const style = {
    margin: 24,
    padding: 12,
    border: 0,
    borderRadius: 12,
    font: `18px ${FONTS.medium}`,
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <input
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={accessibilityLabel}
      defaultValue={moment(value).format(format)}
      min={minimumDate && moment(minimumDate).format(format)}
      max={maximumDate && moment(maximumDate).format(format)}
      onChange={event => event.target.value && onChange(moment(event.target.value).toDate())}
      style={style}
    />
  );
}
