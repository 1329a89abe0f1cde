import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({gap, flex, align, justify, style, ...props}: LayoutProps) {
  return (
    <View style={[{gap, flex, alignItems: align, justifyContent: justify}, style]} {...props} />
  );
}

export function Row({isWrapping, style, ...props}: LayoutProps & {isWrapping?: boolean}) {
  return (
    <Column align="center" style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
});
