import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Coordinate} from '../../domain/geo';
import {isZoneTouched} from '../../domain/privacyZones';
import {usePrivacyZonesQuery} from '../../queries/privacyZones';
import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Column, Row} from '../Layout';
import {List, SwitchRow} from '../ListRow';
import type {WorkoutDetailsValues} from './workoutDetailsForm';

const SHARE_ICONS = {
  nothing: 'eye-off-outline',
  totals: 'timer-outline',
  cutMap: 'shield-home-outline',
  wholeMap: 'map-outline',
} as const;

export interface WorkoutMapLine {
  workoutId: string;
  segments: Coordinate[][];
}

interface MapSharingFieldsProps extends WorkoutMapLine {
  values: Pick<WorkoutDetailsValues, 'privacy' | 'isMapHidden' | 'isMapWhole'>;
  onChange(name: 'isMapHidden' | 'isMapWhole', value: boolean): void;
}

interface AudienceTileProps {
  audience: 'friends' | 'everyone';
  share: keyof typeof SHARE_ICONS;
}

function AudienceTile({audience, share}: AudienceTileProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible flex={1} gap={4} style={styles.tile}>
      <Icon name={SHARE_ICONS[share]} color={share === 'nothing' ? 'textMuted' : 'primary'} />
      <AppText variant="captionStrong">{t(`mapSharing.${audience}`)}</AppText>
      <AppText variant="caption" color="textMuted">
        {t(`mapSharing.share.${share}`)}
      </AppText>
    </Column>
  );
}

/** What friends and everyone else get of a shared workout, and the choices that change it. */
export function MapSharingFields({workoutId, segments, values, onChange}: MapSharingFieldsProps) {
  const {t} = useTranslation();
  const zones = usePrivacyZonesQuery().data;
  const touchesNeededZone = useMemo(
    () => zones?.some(zone => zone.workoutId !== workoutId && isZoneTouched(zone, segments)),
    [zones, workoutId, segments],
  );
  const isPublic = values.privacy === 'public';
  const canShowWhole = isPublic && !values.isMapHidden && !touchesNeededZone;
  const isWhole = canShowWhole && values.isMapWhole;
  const friendMapShare = isWhole ? 'wholeMap' : 'cutMap';
  const publicShare = isWhole ? 'wholeMap' : 'totals';
  return (
    <>
      <Row gap={8} align="stretch">
        <AudienceTile audience="friends" share={values.isMapHidden ? 'totals' : friendMapShare} />
        <AudienceTile audience="everyone" share={isPublic ? publicShare : 'nothing'} />
      </Row>
      <List>
        <SwitchRow
          icon="map-marker-off-outline"
          title={t('mapSharing.hide')}
          subtitle={t('mapSharing.hideHint')}
          isOn={values.isMapHidden}
          onChange={value => onChange('isMapHidden', value)}
        />
        {canShowWhole && (
          <SwitchRow
            icon="flag-checkered"
            title={t('mapSharing.showWhole')}
            subtitle={t('mapSharing.showWholeHint')}
            isOn={values.isMapWhole}
            onChange={value => onChange('isMapWhole', value)}
          />
        )}
      </List>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {padding: 12, borderRadius: SIZES.insetRadius, backgroundColor: colors.surfaceMuted},
}));
