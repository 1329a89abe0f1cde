import {AppText} from '../../components/AppText';
import {Illustration, type IllustrationName} from '../../components/illustrations/Illustration';
import {Touchable} from '../../components/Touchable';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';

const ILLUSTRATION_WIDTHS = {compact: 84, regular: 140};

interface GoalTileProps {
  illustration: IllustrationName;
  title: string;
  hint: string;
  onPress(): void;
}

export function GoalTile({illustration, title, hint, onPress}: GoalTileProps) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const isCompact = useIsNarrowWindow() || isShortWindow;
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Illustration
        name={illustration}
        width={ILLUSTRATION_WIDTHS[isCompact ? 'compact' : 'regular']}
      />
      <AppText variant="bodyStrong" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {hint}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: 8,
    paddingVertical: 12,
    borderRadius: SIZES.cardRadius,
    backgroundColor: colors.surface,
  },
  title: {marginTop: 8},
}));
