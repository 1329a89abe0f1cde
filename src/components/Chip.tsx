import {FLOATING_SHADOW, SIZES} from '../theme/sizes';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Shows what a press does: open a choice, or remove the chip. */
  actionIcon?: 'chevron-down' | 'close';
  isSelected?: boolean;
  /** For a chip above a map. */
  isFloating?: boolean;
  onPress(): void;
}

export function Chip({label, icon, actionIcon, isSelected, isFloating, onPress}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'surface' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}>
      <Row
        gap={6}
        style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="captionStrong" color={color}>
          {label}
        </AppText>
        {actionIcon && <Icon name={actionIcon} size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {minHeight: SIZES.minTouchTarget, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.surfaceMuted,
  },
  floating: {...FLOATING_SHADOW, backgroundColor: colors.surface},
  selected: {backgroundColor: colors.text},
}));
