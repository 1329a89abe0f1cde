import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {StyleSheet, View} from 'react-native';

import {getActivityCategory} from '../domain/activityCatalog';
import type {ColorName} from '../theme/colors';
import {SIZES} from '../theme/sizes';
import {useTheme} from '../theme/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function getActivityIcon(activityTypeId: number): IconName {
  return getActivityCategory(activityTypeId).icon as IconName;
}

/** Decorative: the control or row around it carries the label. */
export function Icon({name, size = 22, color = 'text'}: IconProps) {
  const {colors} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** An icon on a filled circle of diameter `size`. */
export function IconBadge({
  name,
  size = 40,
  color = 'primary',
  background = 'primaryTint',
}: IconProps & {background?: ColorName}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.badge, {width: size, height: size, backgroundColor: colors[background]}]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center', borderRadius: SIZES.pillRadius},
});
