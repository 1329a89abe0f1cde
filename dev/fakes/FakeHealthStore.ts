import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {type HealthWorkoutExport, OWN_SOURCE_ID} from '../../src/domain/connections/healthWorkout';
import type {TimeSegment} from '../../src/domain/track/sampledTrack';
import type {
  HealthStore,
  HealthWorkoutPage,
  StoredHealthWorkout,
} from '../../src/platform/healthStore';
import type {FakeEnvironment} from './fakeEnvironment';
import {
  buildSampleRecords,
  expandRecord,
  type FakeHealthRecord,
  GARMIN_SOURCE_ID,
  sumMealCalories,
} from './fakeHealthContent';

/** Small, so that even the sample content needs several pages. */
const PAGE_SIZE = 2;

interface FakeHealthState {
  /** Append-only: a cursor is an index into it. */
  records: FakeHealthRecord[];
  hasMeals: boolean;
  isFailing: boolean;
  isLocked: boolean;
  isWritable: boolean;
}

export class FakeHealthStore implements HealthStore {
  readonly name = 'Apple Health';
  readonly hidesReadRefusal = true;
  readonly store: StoreApi<FakeHealthState>;
  readonly exportsById = new Map<string, HealthWorkoutExport>();

  constructor(private readonly environment: FakeEnvironment) {
    const initialState: FakeHealthState = {
      records: buildSampleRecords(environment.clock.getTimeMs()),
      hasMeals: true,
      isFailing: false,
      isLocked: false,
      isWritable: true,
    };
    const storage = createJSONStorage<FakeHealthState>(() => environment.keyValueStore);
    this.store = createStore(persist(() => initialState, {name: 'fake:health', storage}));
  }

  async isAccessible(): Promise<boolean> {
    return !this.store.getState().isLocked;
  }

  async listWorkouts(cursor: string | null): Promise<HealthWorkoutPage> {
    const {records} = this.readState();
    const endIndex = Math.min(Number(cursor) + PAGE_SIZE, records.length);
    const entries = records.slice(Number(cursor), endIndex).map(record => ({
      externalId: record.externalId,
      sourceId: record.sourceId,
      loadWorkout: async () => expandRecord(record),
    }));
    return {entries, nextCursor: String(endIndex), hasMore: endIndex < records.length};
  }

  async listWorkoutsDuring(segment: TimeSegment): Promise<StoredHealthWorkout[]> {
    return this.readState()
      .records.filter(({startMs, endMs}) => startMs <= segment.endMs && endMs >= segment.startMs)
      .map(({externalId, sourceId, startMs, endMs}) => ({
        startMs,
        endMs,
        exportId: sourceId === OWN_SOURCE_ID ? externalId : null,
      }));
  }

  async deleteExport(exportId: string): Promise<void> {
    if (this.readState().isWritable) {
      this.exportsById.delete(exportId);
    }
  }

  async saveWorkout(workout: HealthWorkoutExport): Promise<boolean> {
    const {isWritable} = this.readState();
    if (isWritable) {
      const {id, startMs, endMs} = workout;
      this.exportsById.set(id, workout);
      this.addRecord({externalId: id, sourceId: OWN_SOURCE_ID, startMs, endMs});
    }
    return isWritable;
  }

  async sumDietaryEnergyKcal(startMs: number): Promise<number> {
    const nowMs = this.environment.clock.getTimeMs();
    return this.readState().hasMeals ? sumMealCalories(startMs, nowMs) : 0;
  }

  /** The control panel takes the place of the store's settings. */
  openSettings(): void {}

  /** By default, a 5 km run from Garmin Connect that has just ended. */
  addRecord(overrides: Partial<FakeHealthRecord> = {}): void {
    const endMs = this.environment.clock.getTimeMs();
    const {records} = this.store.getState();
    const record = {
      externalId: `added-${endMs}-${records.length}`,
      sourceId: GARMIN_SOURCE_ID,
      activityTypeId: 1,
      startMs: endMs - 1_650_000,
      endMs,
      distanceM: 5000,
      calories: null,
      hasRoute: false,
      ...overrides,
    };
    this.store.setState({records: [...records, record]});
  }

  private readState(): FakeHealthState {
    const state = this.store.getState();
    if (state.isFailing || state.isLocked) {
      throw new Error('the health store is inaccessible');
    }
    return state;
  }
}
