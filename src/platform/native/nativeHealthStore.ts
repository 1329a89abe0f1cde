// SLOT: the feature owner replaces this file.

import type {HealthStore} from '../healthStore';

export function createNativeHealthStore(): HealthStore {
  return {};
}

export async function checkHealthPermission(): Promise<import('../permissions').PermissionStatus> {
  return 'unavailable';
}

export const requestHealthPermission = checkHealthPermission;
