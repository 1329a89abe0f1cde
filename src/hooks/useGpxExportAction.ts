import {useTranslation} from 'react-i18next';

import type {MenuAction} from '../components/ActionMenu';
import type {Workout} from '../domain/workout';
import {useShareGpxMutation} from '../queries/exports';
import type {GpxResource} from '../services/api/exports.api';

function useExportAction(resource: GpxResource, id: string, title: string): MenuAction {
  const {t} = useTranslation();
  const mutation = useShareGpxMutation(resource, id, title);
  return {
    title: t('exports.gpx.title'),
    subtitle: t(`exports.gpx.${resource}`),
    icon: 'file-export-outline',
    onPress: () => !mutation.isPending && mutation.mutate(),
  };
}

/** Null for a workout without positions. */
export function useGpxExportAction(workout: Workout): MenuAction | null {
  const action = useExportAction('workouts', workout.id, `${workout.localDate} ${workout.title}`);
  return workout.hasTrack && workout.summaryPolyline ? action : null;
}

export function useRouteGpxExportAction(route: {id: string; name: string}): MenuAction {
  return useExportAction('routes', route.id, route.name);
}
