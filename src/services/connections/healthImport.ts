import {isMatch} from 'lodash';

import {
  type Connection,
  type HealthConnectionId,
  includesSource,
  type SourceFilter,
} from '../../domain/connections/connection';
import type {CoreServices} from '../coreServices';
import {ConnectionRegistry} from './ConnectionRegistry';
import {getDeviceId} from './deviceReports';
import {importHealthWorkout, isAwaitingSamples} from './healthWorkouts';

export interface HealthConnection extends Connection, SourceFilter {
  cursor: string | null;
  /** The workouts that await export. */
  pendingIds: string[];
}

type HealthRegistry = ConnectionRegistry<HealthConnectionId, HealthConnection>;

/**
 * Imports every page after the connection's cursor. The cursor is stored after each page, so an
 * interrupted import continues from there, but it stays before a workout that failed or awaits
 * samples. A workout's error is thrown only after the last page.
 */
export async function importHealthWorkouts(
  services: CoreServices,
  registry: HealthRegistry,
  id: HealthConnectionId,
): Promise<void> {
  const connection = registry.findConnection(id);
  if (!connection) {
    return;
  }
  let storedCursor = connection.cursor;
  let pageCursor = connection.cursor;
  let canStoreCursor = true;
  let hasMore = true;
  const errors: unknown[] = [];
  // The user may disconnect, or connect another manufacturer, at any time.
  const isCurrent = (): boolean =>
    isMatch(registry.findConnection(id) ?? {}, {
      cursor: storedCursor,
      manufacturer: connection.manufacturer,
    });

  while (hasMore) {
    const page = await services.adapters.healthStore.listWorkouts(pageCursor);
    for (const entry of page.entries) {
      if (isCurrent() && includesSource(registry.findConnection(id)!, entry.sourceId)) {
        try {
          await importHealthWorkout(services, entry, getDeviceId(services, id));
          canStoreCursor &&= !(await isAwaitingSamples(services, entry));
        } catch (error) {
          errors.push(error);
          canStoreCursor = false;
        }
      }
    }
    if (!isCurrent()) {
      return;
    }
    pageCursor = page.nextCursor;
    hasMore = page.hasMore;
    if (canStoreCursor) {
      storedCursor = pageCursor;
      registry.updateConnection(id, {cursor: storedCursor});
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
