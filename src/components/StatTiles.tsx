import {View} from 'react-native';

import {SIZES} from '../theme/sizes';
import {createThemedStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Row} from './Layout';
import {Touchable} from './Touchable';

export interface StatTile {
  label: string;
  value: string;
  /** Shown under the value. */
  detail?: string;
  onPress?(): void;
}

/** Tiles share a row as far as their text allows. `minWidth` makes a grid of them. */
export function StatTiles({tiles, minWidth}: {tiles: StatTile[]; minWidth?: `${number}%`}) {
  const styles = useStyles();
  return (
    <Row isWrapping gap={6} align="stretch">
      {tiles.map(({label, value, detail, onPress}) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container
            key={label}
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
            {...(onPress && {onPress})}
            style={[styles.tile, {minWidth, flexBasis: minWidth}]}>
            <AppText variant="caption" color="textMuted" align="center">
              {label}
            </AppText>
            <AppText variant={minWidth ? 'title' : 'bodyStrong'} align="center">
              {value}
            </AppText>
            {detail ? (
              <AppText variant="caption" color="textMuted" align="center">
                {detail}
              </AppText>
            ) : null}
          </Container>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 10,
    borderRadius: SIZES.insetRadius,
    backgroundColor: colors.surfaceMuted,
  },
}));
