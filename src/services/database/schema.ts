import {integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

import type {RecordingOptions} from '../../domain/recording/recording';
import type {AltitudeSource, ColumnarTrack} from '../../domain/track/trackPoint';
import type {Workout, WorkoutFields} from '../../domain/workout';
import type {EditKey} from '../../domain/workoutEdit';
import type {Schemas} from '../api/schemas';

/** When the user changed each value that the server has not confirmed. */
export type PendingEdits = Partial<Record<EditKey, Schemas['EditTime']>>;

export type ServerState = Pick<
  Schemas['WorkoutResponse'],
  'baseUpdatedAt' | 'editedAt' | 'trackVersion' | 'suggestedTrim'
>;

export const workouts = sqliteTable('workouts', {
  id: text().primaryKey(),
  // Copies of the values in `fields` that queries sort, filter and sum by.
  startAtMs: integer().notNull(),
  localDate: text().notNull(),
  activityTypeId: integer().notNull(),
  movingS: integer().notNull(),
  distanceM: real(),
  elevGainM: real(),
  calories: integer(),

  hasTrack: integer({mode: 'boolean'}).notNull(),
  updatedAtMs: integer().notNull(),
  /** Null while the server does not have the workout. */
  revision: integer(),
  /** Identifies the local change that the server has not confirmed. */
  mutationId: text(),
  fieldErrors: text({mode: 'json'}).$type<Workout['fieldErrors']>(),
  fields: text({mode: 'json'}).$type<WorkoutFields>().notNull(),
  /** Null with a `mutationId` is a change by release 1.0.0, which did not note its fields. */
  pendingEdits: text({mode: 'json'}).$type<PendingEdits>(),
  /** Null until the server has sent the workout. */
  serverState: text({mode: 'json'}).$type<ServerState>(),
  /** The title and notes without case and accents. Null until `prepareSearch` fills it. */
  searchText: text(),
});

export const tracks = sqliteTable('tracks', {
  workoutId: text().primaryKey(),
  track: text({mode: 'json'}).$type<ColumnarTrack>().notNull(),
});

export const tombstones = sqliteTable('tombstones', {
  workoutId: text().primaryKey(),
  isSynced: integer({mode: 'boolean'}).notNull(),
  mergedIntoId: text(),
});

/** Holds at most one row: the recording that is not yet saved or discarded. */
export const recordings = sqliteTable('recordings', {
  workoutId: text().primaryKey(),
  startAtMs: integer().notNull(),
  utcOffsetMin: integer().notNull(),
  altitudeSource: text().$type<AltitudeSource>().notNull(),
  options: text({mode: 'json'}).$type<RecordingOptions>().notNull(),
});

export const recordedPoints = sqliteTable('recorded_points', {
  t: integer().primaryKey(),
  segmentIndex: integer().notNull(),
  lat: real(),
  lng: real(),
  altM: real(),
  accuracyM: real(),
  hr: integer(),
  cadence: integer(),
  strideM: real(),
  isAutoPauseEnabled: integer({mode: 'boolean'}).notNull(),
});

export const pendingPhotos = sqliteTable('pending_photos', {
  id: text().primaryKey(),
  /** Null for the profile photo. */
  workoutId: text(),
  errorCode: text(),
  /** A JPEG in base64. */
  data: text().notNull(),
});

export const keyValues = sqliteTable('key_values', {
  key: text().primaryKey(),
  value: text().notNull(),
});

export type WorkoutRow = typeof workouts.$inferSelect;
export type RecordingRow = typeof recordings.$inferSelect;
