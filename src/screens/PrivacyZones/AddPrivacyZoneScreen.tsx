import {compact} from 'lodash';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppMap} from '../../components/AppMap';
import {AppText} from '../../components/AppText';
import {Button, IconButton} from '../../components/Button';
import {RequestError} from '../../components/form/FormError';
import {buildPositionMarker} from '../../components/mapShapes';
import {MapPanelLayout} from '../../components/routes/MapPanelLayout';
import {showSuccessMessage} from '../../core/toast';
import type {Coordinate} from '../../domain/geo';
import {calculateZoneBounds, type PrivacyZone} from '../../domain/privacyZones';
import {usePosition} from '../../hooks/usePosition';
import type {RootScreenProps} from '../../navigation/types';
import {useAddPrivacyZoneMutation, usePrivacyZonesQuery} from '../../queries/privacyZones';
import {BRAND_COLORS} from '../../theme/colors';
import {buildZoneCircle} from './zoneCircle';

/** Shows a whole zone, wherever its centre is offset to. */
const VIEW_RADIUS_M = 600;
const PIN = {id: 'pin', size: 26, fillColor: BRAND_COLORS.violet, borderColor: BRAND_COLORS.white};

export function AddPrivacyZoneScreen({navigation}: RootScreenProps<'AddPrivacyZone'>) {
  const {t} = useTranslation();
  const zones = usePrivacyZonesQuery().data;
  const {position, likelyPosition, refreshPosition} = usePosition();
  const [coordinate, setCoordinate] = useState<Coordinate | null>(null);
  const circles = useMemo(() => zones?.map(buildZoneCircle) ?? [], [zones]);
  const fitCoordinates = useMemo(
    () => (likelyPosition ? calculateZoneBounds({...likelyPosition, radiusM: VIEW_RADIUS_M}) : []),
    [likelyPosition],
  );
  const markers = useMemo(
    () =>
      compact([
        position && buildPositionMarker(position),
        coordinate && {...PIN, coordinate, onDragEnd: setCoordinate},
      ]),
    [position, coordinate],
  );
  const mutation = useAddPrivacyZoneMutation();

  function handleAddedZone({length: zoneCount}: PrivacyZone[]): void {
    showSuccessMessage(
      t(zoneCount === zones?.length ? 'privacyZones.alreadyHidden' : 'privacyZones.added'),
    );
    navigation.goBack();
  }

  function pinOwnPosition(): void {
    refreshPosition();
    setCoordinate(position ?? coordinate);
  }

  return (
    <MapPanelLayout
      renderMap={padding => (
        <AppMap
          circles={circles}
          markers={markers}
          fitCoordinates={fitCoordinates}
          padding={padding}
          onPress={setCoordinate}
          style={StyleSheet.absoluteFill}
        />
      )}
      toolbar={
        <IconButton
          icon="crosshairs-gps"
          label={t('privacyZones.usePosition')}
          variant="floating"
          onPress={pinOwnPosition}
        />
      }
      footer={
        <Button
          label={t('privacyZones.confirm')}
          icon="shield-home-outline"
          isDisabled={!coordinate}
          isLoading={mutation.isPending}
          onPress={() => coordinate && mutation.mutate(coordinate, {onSuccess: handleAddedZone})}
        />
      }>
      <AppText role="heading" variant="title">
        {t('privacyZones.pickTitle')}
      </AppText>
      <AppText color="textMuted">{t('privacyZones.pickHint')}</AppText>
      <RequestError error={mutation.error} />
    </MapPanelLayout>
  );
}
