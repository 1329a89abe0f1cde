import type {StyleProp, ViewStyle} from 'react-native';

/** A vertical gradient. `locations` run from 0 at the top to 1 at the bottom. */
export interface GradientProps {
  colors: string[];
  locations: number[];
  style?: StyleProp<ViewStyle>;
}

/** An inline picker. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  isDark: boolean;
  accessibilityLabel: string;
  onChange(value: Date): void;
}
