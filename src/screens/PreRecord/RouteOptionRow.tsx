import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {ListRow} from '../../components/ListRow';
import {useAthlete} from '../../hooks/useAthlete';
import {useRouteTurnsQuery} from '../../queries/routing';
import {formatRouteMetrics} from '../../utils/routeText';
import type {RecordingOptionProps} from './optionProps';
import {RoutePicker} from './RoutePicker';

export function RouteOptionRow(optionProps: RecordingOptionProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {route} = optionProps.options;
  // Loading the turns now makes them available offline during the run.
  const turnsQuery = useRouteTurnsQuery(route?.polyline ?? null);
  const areTurnsMissing = !turnsQuery.data && (turnsQuery.isPaused || turnsQuery.isError);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListRow
        icon="map-marker-path"
        title={t('routeDetail.title')}
        subtitle={
          route ? `${route.name} · ${formatRouteMetrics(route, units)}` : t('routePicker.none')
        }
        onPress={() => setIsSheetOpen(true)}>
        {areTurnsMissing && (
          <AppText variant="caption" color="warningText">
            {t('routeGuide.turnsMissing')}
          </AppText>
        )}
      </ListRow>
      <BottomSheet
        title={t('routePicker.title')}
        hasOwnScrolling
        isVisible={isSheetOpen}
        onClose={closeSheet}>
        <RoutePicker {...optionProps} onClose={closeSheet} />
      </BottomSheet>
    </>
  );
}
