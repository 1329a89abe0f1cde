import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, IconButton} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {MapPanelLayout} from '../../components/routes/MapPanelLayout';
import {RouteMap} from '../../components/routes/RouteMap';
import {calculateHaversineM, type Coordinate} from '../../domain/geo';
import {type PositionState, usePosition} from '../../hooks/usePosition';
import type {RootScreenProps} from '../../navigation/types';
import {LoopButtons} from './LoopButtons';
import {LoopChoice} from './LoopChoice';
import {LoopForm, type StartSource} from './LoopForm';
import type {LoopOption} from './loopOption';
import {useLoopSearch} from './useLoopSearch';

const NO_LOOPS: LoopOption[] = [];
/** A map that was centred further than this from the user shows a place that they plan to visit. */
const MAX_LOCAL_DISTANCE_M = 500;

function isRemoteCenter(center: Coordinate, position: Coordinate | null): boolean {
  return position !== null && calculateHaversineM(center, position) > MAX_LOCAL_DISTANCE_M;
}

function getStartSource({position, isLocationOff}: PositionState): StartSource {
  if (position) {
    return 'position';
  }
  return isLocationOff ? 'locationOff' : 'locating';
}

export function MakeLoopScreen({route: {params}, navigation}: RootScreenProps<'MakeLoop'>) {
  const {t} = useTranslation();
  const location = usePosition();
  const [tappedStart, setTappedStart] = useState<Coordinate | null>(null);
  const [chosenIndex, setChosenIndex] = useState(0);
  const remoteCenter =
    params?.center && isRemoteCenter(params.center, location.position) ? params.center : null;
  const chosenStart = tappedStart ?? remoteCenter;
  const start = chosenStart ?? location.position;
  const center = start ?? params?.center ?? location.likelyPosition;
  const search = useLoopSearch(start, params?.distanceM);
  const result = search.query.data;
  const loops = (result?.failureReason ? result.alternatives : result?.loops) ?? NO_LOOPS;
  const selectedIndex = chosenIndex < loops.length ? chosenIndex : 0;
  const loop = loops[selectedIndex];
  const mapProps = {routes: loops, selectedIndex, position: start, onSelect: setChosenIndex};

  if (loop) {
    return (
      <MapPanelLayout
        renderMap={padding => <RouteMap {...mapProps} padding={padding} />}
        chips={
          <>
            <Chip
              icon="pencil-outline"
              label={t('makeLoop.change')}
              isFloating
              onPress={search.clearLoops}
            />
            <Chip
              icon="shuffle-variant"
              label={t('makeLoop.others')}
              isFloating
              onPress={search.requestOtherLoops}
            />
          </>
        }
        footer={
          <LoopButtons
            key={loop.polyline}
            loop={loop}
            recordingOptions={params?.recordingOptions}
          />
        }>
        <LoopChoice loops={loops} selectedIndex={selectedIndex} onSelect={setChosenIndex} />
      </MapPanelLayout>
    );
  }
  return (
    <MapPanelLayout
      renderMap={padding => (
        <RouteMap {...mapProps} padding={padding} center={center} onPress={setTappedStart} />
      )}
      toolbar={
        <IconButton
          icon="crosshairs-gps"
          label={t('routes.locate')}
          variant="floating"
          onPress={() => {
            setTappedStart(null);
            navigation.setParams({center: null});
            location.refreshPosition();
          }}
        />
      }
      footer={
        <Button
          label={t('makeLoop.submit')}
          icon="auto-fix"
          isDisabled={!start}
          isLoading={search.query.isFetching}
          onPress={search.form.submitForm}
        />
      }>
      <LoopForm
        search={search}
        startSource={chosenStart ? 'map' : getStartSource(location)}
        onDraw={() => navigation.replace('RouteBuilder', {center})}
      />
    </MapPanelLayout>
  );
}
