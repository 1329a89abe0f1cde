import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, IconButton} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Column} from '../../components/Layout';
import {MapPanelLayout} from '../../components/routes/MapPanelLayout';
import {SaveRouteSheet, useRouteForm} from '../../components/routes/RouteForm';
import {RouteStats} from '../../components/routes/RouteStats';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import type {RootScreenProps} from '../../navigation/types';
import {useCreateRoute} from '../../queries/routes';
import {BuilderMap} from './BuilderMap';
import {DraftDetails} from './DraftDetails';
import {useRouteDraft} from './useRouteDraft';

const HISTORY_ACTIONS = [
  {kind: 'undo', icon: 'undo-variant'},
  {kind: 'redo', icon: 'redo-variant'},
] as const;

const RETURN_ACTIONS = [
  {kind: 'closeLoop', icon: 'sync'},
  {kind: 'outAndBack', icon: 'swap-horizontal'},
] as const;

export function RouteBuilderScreen({route: {params}, navigation}: RootScreenProps<'RouteBuilder'>) {
  const {t} = useTranslation();
  const draft = useRouteDraft();
  const createRoute = useCreateRoute();
  const chartHeight = useIsShortWindow() ? 72 : 100;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {snappedRoute, snapQuery, dispatch, canApplyAction} = draft;
  const form = useRouteForm({}, async details => {
    const route = await createRoute({...details, polyline: snappedRoute!.polyline});
    setIsSheetOpen(false);
    navigation.replace('RouteDetail', {routeId: route.id});
  });
  useDiscardGuard(draft.waypoints.length > 1 && !form.isSubmitting);

  function openSaveSheet(): void {
    // The previous refusal, such as "too short", was about the route as it was then.
    form.setStatus(undefined);
    setIsSheetOpen(true);
  }

  return (
    <MapPanelLayout
      renderMap={padding => <BuilderMap draft={draft} center={params.center} padding={padding} />}
      toolbar={HISTORY_ACTIONS.map(action => (
        <IconButton
          key={action.kind}
          icon={action.icon}
          label={t(`routeBuilder.${action.kind}`)}
          variant="floating"
          isDisabled={!canApplyAction(action)}
          onPress={() => dispatch(action)}
        />
      ))}
      chips={RETURN_ACTIONS.filter(canApplyAction).map(action => (
        <Chip
          key={action.kind}
          icon={action.icon}
          label={t(`routeBuilder.${action.kind}`)}
          isFloating
          onPress={() => dispatch(action)}
        />
      ))}
      footer={
        <Button
          label={t('routeForm.saveRoute')}
          isDisabled={!snappedRoute || snapQuery.isPlaceholderData}
          isLoading={snapQuery.isFetching}
          onPress={openSaveSheet}
        />
      }>
      <RouteStats {...snappedRoute} />
      {/* A constant height keeps the map still while the user taps it. */}
      <Column gap={8} justify="center" style={{minHeight: chartHeight}}>
        <DraftDetails draft={draft} chartHeight={chartHeight} />
      </Column>
      <SaveRouteSheet
        form={form}
        polyline={snappedRoute?.polyline ?? ''}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </MapPanelLayout>
  );
}
