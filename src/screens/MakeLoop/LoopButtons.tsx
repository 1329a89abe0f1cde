import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SaveAndUseButtons} from '../../components/routes/RouteButtons';
import {SaveRouteSheet, useRouteForm} from '../../components/routes/RouteForm';
import type {RecordingOptions} from '../../domain/recording/recording';
import {useAthlete} from '../../hooks/useAthlete';
import {useFollowRoute} from '../../hooks/useFollowRoute';
import {useCreateRoute, useRouteListQuery} from '../../queries/routes';
import {formatShortDistance} from '../../utils/format';
import {formatAlternativeKind, type LoopOption} from './loopOption';

interface LoopButtonsProps {
  loop: LoopOption;
  recordingOptions?: Partial<RecordingOptions>;
}

export function LoopButtons({loop, recordingOptions}: LoopButtonsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const createRoute = useCreateRoute();
  const followRoute = useFollowRoute(recordingOptions);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const savedRoute = useRouteListQuery('mine').data?.find(
    route => route.polyline === loop.polyline,
  );
  const distance = formatShortDistance(loop.distanceM, units).text;
  const kind = formatAlternativeKind(loop);
  const name = kind
    ? t('makeLoop.alternativeName', {distance, kind})
    : t('makeLoop.name', {distance});
  const form = useRouteForm({name}, async details => {
    await createRoute({...details, polyline: loop.polyline, isGeneratedLoop: true});
    setIsSheetOpen(false);
  });
  return (
    <>
      <SaveAndUseButtons
        name={name}
        isSaved={savedRoute !== undefined}
        onSave={() =>
          savedRoute
            ? navigation.navigate('RouteDetail', {routeId: savedRoute.id})
            : setIsSheetOpen(true)
        }
        onUse={() => followRoute(savedRoute ?? {...loop, id: null, name})}
      />
      <SaveRouteSheet
        form={form}
        polyline={loop.polyline}
        isGeneratedLoop
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
