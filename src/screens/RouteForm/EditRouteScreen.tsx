import {useTranslation} from 'react-i18next';

import {useServices} from '../../core/contexts';
import type {RootScreenProps} from '../../navigation/types';
import {updateCachedRoute} from '../../queries/routes';
import {updateRoute} from '../../services/api/routes.api';
import {RouteFormLayout} from './RouteFormLayout';

export function EditRouteScreen({route: {params}, navigation}: RootScreenProps<'EditRoute'>) {
  const {t} = useTranslation();
  const {api, queryClient} = useServices();
  const {route} = params;
  return (
    <RouteFormLayout
      title={t('routeForm.editRoute')}
      route={{...route, isSharedWhole: route.ownerDetails?.isSharedWhole}}
      isFromWorkout={route.ownerDetails?.isFromWorkout}
      isGeneratedLoop={route.ownerDetails?.isGeneratedLoop}
      hasLink={Boolean(route.ownerDetails?.shareUrl)}
      onSubmit={async details => {
        updateCachedRoute(queryClient, route.id, await updateRoute(api, route.id, details));
        navigation.goBack();
      }}
    />
  );
}
