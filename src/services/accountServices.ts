import type {PlatformAdapters} from '../platform/adapters';
import {combineSubscriptions, type Unsubscribe} from '../platform/subscription';
import type {AccessTokenSource} from './api/apiClient';
import {startCachePersistence} from './api/cachePersistence';
import {resumeRequestQueue} from './api/requestQueue';
import {GoalCoach} from './coaching/GoalCoach';
import {ConnectionService} from './connections/ConnectionService';
import {type CoreServices, createCoreServices} from './coreServices';
import {RecordingAnnouncer} from './cues/RecordingAnnouncer';
import {LiveTrackingService} from './live/LiveTrackingService';
import {StepCoach} from './plans/StepCoach';
import {SubscriptionService} from './premium/SubscriptionService';
import {RouteGuide} from './routes/RouteGuide';
import {SensorService} from './sensors/SensorService';
import {WatchService} from './watch/WatchService';

/** Each has `startService()`, which runs at sign-in and returns the function that stops it. */
interface FeatureServices {
  recordingAnnouncer: RecordingAnnouncer;
  routeGuide: RouteGuide;
  goalCoach: GoalCoach;
  stepCoach: StepCoach;
  liveTracking: LiveTrackingService;
  subscription: SubscriptionService;
  sensors: SensorService;
  connections: ConnectionService;
  watch: WatchService;
}

export interface AccountServices extends CoreServices, FeatureServices {
  stopServices: Unsubscribe;
}

function createFeatureServices(core: CoreServices): FeatureServices {
  const watch = new WatchService(core);
  return {
    recordingAnnouncer: new RecordingAnnouncer(core),
    routeGuide: new RouteGuide(core),
    goalCoach: new GoalCoach(core),
    stepCoach: new StepCoach(core),
    liveTracking: new LiveTrackingService(core),
    subscription: new SubscriptionService(core),
    sensors: new SensorService(core),
    connections: new ConnectionService(core, watch.store),
    watch,
  };
}

export async function startAccountServices(
  adapters: PlatformAdapters,
  userId: string,
  tokens: AccessTokenSource,
): Promise<AccountServices> {
  const core = await createCoreServices(adapters, userId, tokens);
  // Stored state loads before any service starts: none acts without it, and a failure leaks none.
  await core.workoutSync.loadState();
  await core.recorder.loadRecording();
  const features = createFeatureServices(core);
  const stopServices = combineSubscriptions([
    ...Object.values(features).map(feature => feature.startService()),
    core.workoutSync.startService(),
    // Features have subscribed by now, so they see a recovered recording like any other update.
    core.recorder.startService(),
    startCachePersistence(core.queryClient, core.database),
    () => core.queryClient.unmount(),
    () => core.queryClient.clear(),
  ]);
  // Mounted here, so that the request queue reacts to reconnection without any screen.
  core.queryClient.mount();
  resumeRequestQueue(core.queryClient);
  return {...core, ...features, stopServices};
}
