import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet} from '../../components/BottomSheet';
import {ListRow} from '../../components/ListRow';
import {useAthlete} from '../../hooks/useAthlete';
import {formatRouteMetrics} from '../../utils/routeText';
import type {RecordingOptionProps} from './optionProps';
import {RoutePicker} from './RoutePicker';

export function RouteOptionRow(optionProps: RecordingOptionProps) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {route} = optionProps.options;
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListRow
        icon="map-marker-path"
        title={t('routeDetail.title')}
        subtitle={
          route ? `${route.name} · ${formatRouteMetrics(route, units)}` : t('routePicker.none')
        }
        onPress={() => setIsSheetOpen(true)}
      />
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
