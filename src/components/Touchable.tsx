import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, and a pressed and a disabled look. */
export function Touchable({style, ...props}: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [props.disabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
