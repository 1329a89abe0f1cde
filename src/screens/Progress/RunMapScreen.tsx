import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppMap} from '../../components/AppMap';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Pager} from '../../components/Pager';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen, ScreenFrame} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import {StartButtons} from '../../components/workout/StartButtons';
import type {RunArea} from '../../domain/progress/runMap';
import {useRunAreasQuery, useRunMapQuery} from '../../queries/progress';
import {useTheme} from '../../theme/useTheme';

const MAP_PADDING = {top: 56, right: 24, bottom: 56, left: 24};
const LINE_WIDTH = 2.5;

function RunMap({areas}: {areas: RunArea[]}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [chosenIndex, setChosenIndex] = useState(0);
  const areaIndex = Math.min(chosenIndex, areas.length - 1);
  const polylines = useMemo(
    () =>
      areas.flat().map((coordinates, index) => ({
        id: `run-${index}`,
        coordinates,
        color: colors.primary,
        width: LINE_WIDTH,
      })),
    [areas, colors],
  );
  const fitCoordinates = useMemo(() => areas[areaIndex]!.flat(), [areas, areaIndex]);
  const footer =
    areas.length > 1 ? (
      <Pager
        title={t('runMap.area', {number: areaIndex + 1, areaCount: areas.length})}
        subtitle={t('runMap.private')}
        previous={{label: t('runMap.previousArea'), isDisabled: areaIndex === 0}}
        next={{label: t('runMap.nextArea'), isDisabled: areaIndex === areas.length - 1}}
        onChange={offset => setChosenIndex(areaIndex + offset)}
      />
    ) : (
      <Notice icon="lock-outline" tone="neutral" message={t('runMap.private')} />
    );
  return (
    <ScreenFrame title={t('runMap.title')} footer={footer}>
      <Column flex={1}>
        <AppMap
          polylines={polylines}
          fitCoordinates={fitCoordinates}
          padding={MAP_PADDING}
          style={StyleSheet.absoluteFill}
        />
      </Column>
    </ScreenFrame>
  );
}

export function RunMapScreen() {
  const {t} = useTranslation();
  const mapQuery = useRunMapQuery();
  const areasQuery = useRunAreasQuery(mapQuery.data?.workoutIds);
  if (areasQuery.data?.length) {
    return <RunMap areas={areasQuery.data} />;
  }
  const skeleton = <CardSkeleton height={420} />;
  return (
    <Screen title={t('runMap.title')}>
      <QueryBoundary query={mapQuery} skeleton={skeleton}>
        {() => (
          <QueryBoundary query={areasQuery} skeleton={skeleton}>
            {() => (
              <EmptyState
                illustration="map"
                title={t('runMap.emptyTitle')}
                message={t('runMap.emptyMessage')}>
                <StartButtons />
              </EmptyState>
            )}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}
