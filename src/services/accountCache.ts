import type {NutritionDay} from '../domain/connections/nutrition';
import type {PendingPhoto} from '../domain/photos';
import type {Plan} from '../domain/plans/plan';
import type {RouteTurns} from '../domain/routes/turns';
import type {Shoe} from '../domain/shoes';
import type {Unsubscribe} from '../platform/subscription';
import type {Subscription} from './api/premium.api';
import type {ApiRequest} from './api/requests';

/** What services need of the query cache. `queries/` owns its keys and implements this. */
export interface AccountCache {
  /** `listener` runs after any change to the cache. */
  addListener(listener: () => void): Unsubscribe;
  addUploadedPhoto(photo: Pick<PendingPhoto, 'id' | 'workoutId'>): void;
  /** Sends `request` now, or when the server can next be reached. */
  enqueueRequest(request: ApiRequest): void;
  findCurrentPlan(): Plan | null;
  findRouteTurns(polyline: string): RouteTurns | undefined;
  invalidateServerData(): Promise<void>;
  invalidateWorkouts(): Promise<void>;
  listShoes(): Shoe[];
  /** Offline, the request waits for a connection. */
  prefetchRouteTurns(polyline: string): void;
  saveNutritionDays(days: NutritionDay[]): void;
  saveShoe(shoe: Shoe): void;
  updatePremiumUntil(premiumUntil: string | null): void;
  updateSubscription(subscription: Subscription): void;
}
