import type {ReactNode} from 'react';
import {type PressableProps, View} from 'react-native';
import ToggleSwitch from 'toggle-switch-react-native';

import {createThemedStyles, useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, IconBadge, type IconName} from './Icon';
import {Column} from './Layout';
import {Touchable} from './Touchable';

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

/** Wraps rows, and hides the divider above the first one. */
export function List({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      <View style={styles.listContent}>{children}</View>
    </View>
  );
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
  children,
  ...pressableProps
}: ListRowProps) {
  const styles = useStyles();
  const badgeColors = isDestructive ? ({color: 'danger', background: 'surfaceMuted'} as const) : {};
  const chevron = pressableProps.onPress && <Icon name="chevron-right" color="textMuted" />;
  const Container = pressableProps.onPress ? Touchable : View;
  return (
    <Container {...pressableProps} style={styles.row}>
      {leading ?? (icon && <IconBadge name={icon} {...badgeColors} />)}
      <Column flex={1}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control; the toggle only shows its state. */
export function SwitchRow({isOn, onChange, ...rowProps}: SwitchRowProps) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.toggle}>
          <ToggleSwitch
            isOn={isOn}
            onColor={colors.primary}
            offColor={colors.controlOff}
            animationSpeed={150}
            onToggle={onChange}
          />
        </View>
      }
    />
  );
}

export function RadioRow({isSelected, ...rowProps}: ListRowProps & {isSelected: boolean}) {
  const icon = isSelected ? (
    <Icon name="check-circle" color="primary" />
  ) : (
    <Icon name="circle-outline" color="controlOff" />
  );
  return <ListRow {...rowProps} role="radio" aria-checked={isSelected} trailing={icon} />;
}

const useStyles = createThemedStyles(colors => ({
  list: {overflow: 'hidden', marginVertical: -8},
  listContent: {marginTop: -1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  toggle: {pointerEvents: 'none'},
}));
