import {useNavigation} from '@react-navigation/native';
import {pick} from 'lodash';

import {useServices} from '../core/contexts';
import {showErrorToast} from '../core/toast';
import {getActivityType, RUN_ACTIVITY_TYPE_ID} from '../domain/activityCatalog';
import {isActiveStatus, type RecordingOptions} from '../domain/recording/recording';
import type {FollowedRoute} from '../domain/routes/followedRoute';

export function pickFollowedRoute(route: FollowedRoute): FollowedRoute {
  return pick(route, 'id', 'name', 'polyline', 'distanceM', 'elevGainM');
}

/** Opens Pre-record with a route. A recording that is in progress switches to the route. */
export function useFollowRoute(
  options: Partial<RecordingOptions> = {},
): (route: FollowedRoute) => void {
  const navigation = useNavigation();
  const {preferences, recorder} = useServices();
  return selectedRoute => {
    const route = pickFollowedRoute(selectedRoute);
    const preferredTypeId = options.activityTypeId ?? preferences.getState().lastActivityTypeId;
    const {usesGps} = getActivityType(preferredTypeId);
    const activityTypeId = usesGps ? preferredTypeId : RUN_ACTIVITY_TYPE_ID;
    const recording = recorder.store.getState();
    if (isActiveStatus(recording?.status) && recording?.gpsStatus !== 'unused') {
      recorder.updateOptions({route, wayBack: null}).catch(showErrorToast);
    }
    navigation.navigate('PreRecord', {...options, activityTypeId, route}, {pop: true, merge: true});
  };
}
