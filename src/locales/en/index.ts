import {merge} from 'lodash';

import account from './account.json';
import cadenceTrend from './cadenceTrend.json';
import challenges from './challenges.json';
import common from './common.json';
import community from './community.json';
import connections from './connections.json';
import imports from './imports.json';
import onboarding from './onboarding.json';
import photos from './photos.json';
import planChanges from './planChanges.json';
import plans from './plans.json';
import premium from './premium.json';
import progress from './progress.json';
import recording from './recording.json';
import routes from './routes.json';
import steps from './steps.json';
import workoutLog from './workoutLog.json';

type Translations = typeof account &
  typeof cadenceTrend &
  typeof challenges &
  typeof common &
  typeof community &
  typeof connections &
  typeof imports &
  typeof onboarding &
  typeof planChanges &
  typeof photos &
  typeof plans &
  typeof premium &
  typeof progress &
  typeof recording &
  typeof routes &
  typeof steps &
  typeof workoutLog;

/** One file per feature. Each may add to `errorCodes`. */
export const en: Translations = merge(
  {},
  account,
  cadenceTrend,
  challenges,
  common,
  community,
  connections,
  imports,
  onboarding,
  planChanges,
  photos,
  plans,
  premium,
  progress,
  recording,
  routes,
  steps,
  workoutLog,
);
