import type {QueryClient} from '@tanstack/react-query';

import type {AccountCache} from '../services/accountCache';
import type {ApiClient} from '../services/api/apiClient';
import {saveNutritionDays} from './nutrition';
import {addUploadedPhoto} from './photos';
import {findCachedPlan} from './plans';
import {updateCachedSubscription} from './premium';
import {invalidateServerQueries} from './queryClient';
import {enqueueRequest} from './requestQueue';
import {findCachedRouteTurns, prefetchRouteTurns} from './routing';
import {listCachedShoes, saveShoe} from './shoes';
import {updateCachedPremiumUntil} from './users';
import {invalidateWorkoutQueries} from './workouts';

export function createAccountCache(queryClient: QueryClient, api: ApiClient): AccountCache {
  return {
    addListener: listener => queryClient.getQueryCache().subscribe(listener),
    addUploadedPhoto: photo => addUploadedPhoto(queryClient, photo),
    enqueueRequest: request => enqueueRequest(queryClient, request, []),
    findCurrentPlan: () => findCachedPlan(queryClient),
    findRouteTurns: polyline => findCachedRouteTurns(queryClient, polyline),
    invalidateServerData: () => invalidateServerQueries(queryClient),
    invalidateWorkouts: () => invalidateWorkoutQueries(queryClient),
    listShoes: () => listCachedShoes(queryClient),
    prefetchRouteTurns: polyline => prefetchRouteTurns(queryClient, api, polyline),
    saveNutritionDays: days => saveNutritionDays(queryClient, days),
    saveShoe: shoe => saveShoe(queryClient, shoe),
    updatePremiumUntil: premiumUntil => updateCachedPremiumUntil(queryClient, premiumUntil),
    updateSubscription: subscription => updateCachedSubscription(queryClient, subscription),
  };
}
