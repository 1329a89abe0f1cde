import {View} from 'react-native';

import {SIZES} from '../theme/sizes';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Row} from './Layout';

export interface PillContent {
  label: string;
  value: string;
}

function HalfPill({label, value, side}: PillContent & {side: 'left' | 'right'}) {
  const styles = useStyles();
  const isFilled = side === 'right';
  const align = side === 'left' ? 'right' : 'left';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.pill, styles[side]]}>
      <AppText variant="caption" color={isFilled ? 'onPrimary' : 'textMuted'} align={align}>
        {label}
      </AppText>
      <AppText variant="title" color={isFilled ? 'onPrimary' : 'text'} align={align}>
        {value}
      </AppText>
    </View>
  );
}

/** Two metrics that run from the edges of a card and meet in its middle. */
export function HalfPills({left, right}: {left: PillContent; right: PillContent}) {
  const styles = useStyles();
  return (
    <Row gap={12} align="stretch" style={styles.row}>
      <HalfPill {...left} side="left" />
      <HalfPill {...right} side="right" />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {marginHorizontal: -SIZES.cardPadding},
  pill: {flex: 1, justifyContent: 'center', paddingVertical: 8},
  left: {
    paddingLeft: 4,
    paddingRight: 20,
    alignItems: 'flex-end',
    borderTopRightRadius: SIZES.pillRadius,
    borderBottomRightRadius: SIZES.pillRadius,
    backgroundColor: colors.surfaceMuted,
  },
  right: {
    paddingLeft: 20,
    paddingRight: 4,
    borderTopLeftRadius: SIZES.pillRadius,
    borderBottomLeftRadius: SIZES.pillRadius,
    backgroundColor: colors.primary,
  },
}));
