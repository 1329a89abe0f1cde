import type {ReactElement} from 'react';
import {View} from 'react-native';

import {SIZES} from '../theme/sizes';
import {createThemedStyles} from '../theme/useTheme';

interface CardCellProps {
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactElement;
}

/** One slice of a card whose rows are virtualized. */
export function CardCell({isFirst, isLast, children}: CardCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      <View style={styles.clip}>
        <View style={isFirst && styles.withoutDivider}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {paddingHorizontal: SIZES.cardPadding, backgroundColor: colors.surface},
  firstCell: {
    paddingTop: 8,
    borderTopLeftRadius: SIZES.cardRadius,
    borderTopRightRadius: SIZES.cardRadius,
  },
  lastCell: {
    paddingBottom: 8,
    borderBottomLeftRadius: SIZES.cardRadius,
    borderBottomRightRadius: SIZES.cardRadius,
  },
  clip: {overflow: 'hidden'},
  withoutDivider: {marginTop: -1},
}));
