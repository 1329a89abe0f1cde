import type {Clock} from '../../platform/clock';
import type {AccountCache} from '../accountCache';
import type {ApiClient} from '../api/apiClient';
import type {Database} from '../database/database';

export interface SyncDependencies {
  api: ApiClient;
  clock: Clock;
  database: Database;
  cache: Pick<AccountCache, 'invalidateWorkouts' | 'invalidateServerData'>;
}
