import {useMutation} from '@tanstack/react-query';
import {kebabCase, truncate} from 'lodash';
import {useTranslation} from 'react-i18next';

import type {MenuAction} from '../components/ActionMenu';
import {useServices} from '../core/contexts';
import {showErrorToast} from '../core/toast';
import type {Workout} from '../domain/workout';
import {fetchGpx, type GpxResource} from '../services/api/exports.api';
import {syncBeforeExport} from '../services/sync/syncBeforeExport';

const MAX_FILE_STEM_LENGTH = 60;

function useExportAction(resource: GpxResource, id: string, title: string): MenuAction {
  const {t} = useTranslation();
  const {adapters, api, workoutSync} = useServices();
  const mutation = useMutation({
    mutationFn: async () => {
      await syncBeforeExport(workoutSync);
      const stem = truncate(kebabCase(title), {length: MAX_FILE_STEM_LENGTH, omission: ''});
      await adapters.files.shareTextFile(
        {name: `${stem || id}.gpx`, mimeType: 'application/gpx+xml'},
        await fetchGpx(api, resource, id),
      );
    },
    onError: showErrorToast,
  });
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
