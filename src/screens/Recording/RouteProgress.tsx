import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {ProgressBar} from '../../components/ProgressBar';
import {useServices} from '../../core/contexts';
import {useAthlete} from '../../hooks/useAthlete';
import {useRecording} from '../../hooks/useRecording';
import {createThemedStyles} from '../../theme/useTheme';
import {formatGuidanceDistance} from '../../utils/routeText';

const STATUS_STYLES = {
  approaching: {icon: 'navigation-variant-outline', color: 'textMuted'},
  onRoute: {icon: 'map-marker-path', color: 'primary'},
  offRoute: {icon: 'alert', color: 'warningText'},
  finished: {icon: 'flag-checkered', color: 'successText'},
} as const;

export function RouteProgress(): ReactNode {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const styles = useStyles();
  const guidance = useStore(useServices().routeGuide.store);
  const isWayBack = useRecording(snapshot => Boolean(snapshot.options.wayBack));
  if (!guidance) {
    return null;
  }
  const {status, lengthM, remainingM} = guidance;
  const {icon, color} = STATUS_STYLES[status];
  return (
    <Column gap={4} style={[styles.card, status === 'offRoute' && styles.warningCard]}>
      <Row gap={8}>
        <Icon name={icon} size={20} color={color} />
        <AppText role="status" variant="bodyStrong" color={color} style={styles.status}>
          {t(`routeGuide.${isWayBack ? 'wayBackStatus' : 'status'}.${status}`)}
        </AppText>
        {status !== 'finished' && (
          <AppText variant="bodyStrong">
            {t('routeGuide.remaining', {distance: formatGuidanceDistance(remainingM, units).text})}
          </AppText>
        )}
      </Row>
      <ProgressBar fraction={1 - remainingM / lengthM} color={color} />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {paddingHorizontal: 16, paddingVertical: 8},
  warningCard: {backgroundColor: colors.warningTint},
  status: {flex: 1},
}));
