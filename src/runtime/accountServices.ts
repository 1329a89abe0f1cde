import type {QueryClient} from '@tanstack/react-query';

import type {PlatformAdapters} from '../platform/adapters';
import {combineSubscriptions, type Unsubscribe} from '../platform/subscription';
import {startCachePersistence} from '../queries/cachePersistence';
import {createQueryClient} from '../queries/queryClient';
import {resumeRequestQueue} from '../queries/requestQueue';
import type {AccessTokenSource} from '../services/api/apiClient';
import {GoalCoach} from '../services/coaching/GoalCoach';
import {StepCoach} from '../services/coaching/StepCoach';
import {ConnectionService} from '../services/connections/ConnectionService';
import type {CoreServices} from '../services/coreServices';
import {RecordingAnnouncer} from '../services/cues/RecordingAnnouncer';
import {LiveTrackingService} from '../services/live/LiveTrackingService';
import {PhotoService} from '../services/photos/PhotoService';
import {SessionReminders} from '../services/plans/SessionReminders';
import {SubscriptionService} from '../services/premium/SubscriptionService';
import {RouteGuide} from '../services/routes/RouteGuide';
import {SensorService} from '../services/sensors/SensorService';
import {WatchService} from '../services/watch/WatchService';
import {createCoreServices} from './coreServices';

/** Each has `startService()`, which runs at sign-in and returns the function that stops it. */
interface FeatureServices {
  recordingAnnouncer: RecordingAnnouncer;
  routeGuide: RouteGuide;
  goalCoach: GoalCoach;
  stepCoach: StepCoach;
  sessionReminders: SessionReminders;
  liveTracking: LiveTrackingService;
  subscription: SubscriptionService;
  sensors: SensorService;
  connections: ConnectionService;
  photos: PhotoService;
  watch: WatchService;
}

export interface AccountServices extends CoreServices, FeatureServices {
  queryClient: QueryClient;
  stopServices: Unsubscribe;
}

function createFeatureServices(core: CoreServices): FeatureServices {
  const stepCoach = new StepCoach(core);
  const routeGuide = new RouteGuide(core);
  const watch = new WatchService(core, stepCoach, routeGuide);
  return {
    recordingAnnouncer: new RecordingAnnouncer(core),
    routeGuide,
    goalCoach: new GoalCoach(core),
    stepCoach,
    sessionReminders: new SessionReminders(core),
    liveTracking: new LiveTrackingService(core),
    subscription: new SubscriptionService(core),
    sensors: new SensorService(core),
    connections: new ConnectionService(core, watch.store),
    photos: new PhotoService(core),
    watch,
  };
}

export async function startAccountServices(
  adapters: PlatformAdapters,
  userId: string,
  tokens: AccessTokenSource,
): Promise<AccountServices> {
  const queryClient = createQueryClient();
  const core = await createCoreServices(adapters, userId, tokens, queryClient);
  // Stored state loads before any service starts: none acts without it, and a failure leaks none.
  await core.workoutSync.loadState();
  await core.recorder.loadRecording();
  const features = createFeatureServices(core);
  const stopServices = combineSubscriptions([
    ...Object.values(features).map(feature => feature.startService()),
    core.workoutSync.startService(),
    // Features have subscribed by now, so they see a recovered recording like any other update.
    core.recorder.startService(),
    startCachePersistence(queryClient, core.database),
    () => queryClient.unmount(),
    () => queryClient.clear(),
  ]);
  // Mounted here, so that the request queue reacts to reconnection without any screen.
  queryClient.mount();
  resumeRequestQueue(queryClient);
  return {...core, ...features, queryClient, stopServices};
}
