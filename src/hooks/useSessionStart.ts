import {useNavigation} from '@react-navigation/native';

import {RUN_ACTIVITY_TYPE_ID} from '../domain/activityCatalog';
import {buildCoachedSession} from '../domain/plans/coachedSession';
import {getSessionDistanceM, type Plan, type PlanSession} from '../domain/plans/plan';

const WALK_ACTIVITY_TYPE_ID = 2;

/** The two ways to start a session: at once, or on a new loop of its length. */
export function useSessionStart(
  plan: Plan,
  session: PlanSession,
): {startSession(): void; makeLoop(): void} {
  const navigation = useNavigation();
  const recordingOptions = {
    planSession: buildCoachedSession(session, plan.speeds),
    activityTypeId: session.kind === 'cross' ? WALK_ACTIVITY_TYPE_ID : RUN_ACTIVITY_TYPE_ID,
  };
  return {
    startSession: () => navigation.navigate('PreRecord', recordingOptions),
    makeLoop: () =>
      navigation.navigate('MakeLoop', {distanceM: getSessionDistanceM(session), recordingOptions}),
  };
}
