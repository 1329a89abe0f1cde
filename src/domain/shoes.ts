import {orderBy} from 'lodash';

import type {Schemas} from '../services/api/schemas';

export const MAX_SHOE_NAME_LENGTH = 60;
/** The upper end of the usual advice to replace running shoes after 500 to 800 km. */
export const SHOE_LIFETIME_M = 800_000;

export type Shoe = Schemas['ShoeResponse'];

export interface ShoeUsage {
  shoeId: string | null;
  distanceM: number;
  lastUsedAtMs: number;
}

export interface ShoeSummary extends Shoe {
  totalDistanceM: number;
}

export function buildNewShoe(id: string, name: string, nowMs: number): Shoe {
  return {id, name, initialDistanceM: 0, isRetired: false, addedAt: new Date(nowMs).toISOString()};
}

/** Ordered by latest use, where adding a pair counts as a use. Retired pairs come last. */
export function summarizeShoes(shoes: Shoe[], usages: ShoeUsage[]): ShoeSummary[] {
  const usagesById = new Map(usages.map(usage => [usage.shoeId, usage]));
  const getLastUseMs = ({id, addedAt}: Shoe): number =>
    Math.max(Date.parse(addedAt), usagesById.get(id)?.lastUsedAtMs ?? 0);
  return orderBy(shoes, ['isRetired', getLastUseMs], ['asc', 'desc']).map(shoe => ({
    ...shoe,
    totalDistanceM: shoe.initialDistanceM + (usagesById.get(shoe.id)?.distanceM ?? 0),
  }));
}
