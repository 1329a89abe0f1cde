import {onlineManager} from '@tanstack/react-query';
import {Mutex} from 'async-mutex';
import {eq, isNull} from 'drizzle-orm';
import {v4 as generateUuid} from 'uuid';

import {getErrorBody, getErrorStatus, isTransientError} from '../../core/apiError';
import type {PendingPhoto} from '../../domain/photos';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import {uploadPhoto} from '../api/photos.api';
import type {CoreServices} from '../coreServices';
import type {QueryRunner} from '../database/database';
import {findPendingPhotoData, listPendingPhotos} from '../database/photoQueries';
import {pendingPhotos} from '../database/schema';
import {findWorkout} from '../database/workoutQueries';

const RETRY_INTERVAL_MS = 30_000;

/** Stores new photos in SQLite, and uploads them when the server can be reached. */
export class PhotoService {
  private readonly mutex = new Mutex();
  private hasFailed = false;

  constructor(private readonly services: CoreServices) {}

  /** Uploads after each workout sync, and periodically after a failure. */
  startService(): Unsubscribe {
    const {adapters, workoutSync} = this.services;
    return combineSubscriptions([
      workoutSync.store.subscribe(() => this.uploadPhotos()),
      adapters.clock.startInterval(() => this.hasFailed && this.uploadPhotos(), RETRY_INTERVAL_MS),
    ]);
  }

  /** `jpegs` are base64. Without a `workoutId`, the photo replaces the profile photo. */
  async addPhotos(workoutId: string | null, jpegs: string[]): Promise<void> {
    await this.commitChange(async transaction => {
      for (const data of jpegs) {
        if (workoutId === null) {
          await transaction.delete(pendingPhotos).where(isNull(pendingPhotos.workoutId));
        }
        await transaction.insert(pendingPhotos).values({id: generateUuid(), workoutId, data});
      }
    });
    this.uploadPhotos();
  }

  /** Waits for an upload in progress, so that a deletion on the server can follow it. */
  removePendingPhoto(photoId: string): Promise<void> {
    return this.mutex.runExclusive(() => this.deleteRow(photoId));
  }

  /** Gives a refused photo another try, as after storage has been freed. */
  async retryUpload(photoId: string): Promise<void> {
    await this.setErrorCode(photoId, null);
    await this.uploadPhotos();
  }

  /** Never rejects. */
  uploadPhotos(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        for (const photo of await listPendingPhotos(this.services.database)) {
          await this.processPhoto(photo);
        }
        this.hasFailed = false;
      } catch {
        this.hasFailed = true;
      }
    });
  }

  private async processPhoto(photo: PendingPhoto): Promise<void> {
    const workout = photo.workoutId
      ? await findWorkout(this.services.database, photo.workoutId)
      : undefined;
    if (workout === null) {
      return this.deleteRow(photo.id);
    }
    // The workout's pending edit may make it private, and must reach the server first.
    const isWorkoutSynced = workout === undefined || workout.syncStatus === 'synced';
    if (isWorkoutSynced && photo.errorCode === null && onlineManager.isOnline()) {
      await this.sendPhoto(photo);
    }
  }

  private async sendPhoto({id, workoutId}: PendingPhoto): Promise<void> {
    const {api, cache, database} = this.services;
    const data = await findPendingPhotoData(database, id);
    if (data === undefined) {
      return;
    }
    try {
      await uploadPhoto(api, {id, workoutId, data});
    } catch (error) {
      if (isTransientError(error) || getErrorStatus(error) === 401) {
        throw error;
      }
      const body = getErrorBody(error);
      return this.setErrorCode(id, body?.fieldErrors[0]?.code ?? body?.code ?? 'content_too_large');
    }
    cache.addUploadedPhoto({id, workoutId});
    await this.deleteRow(id);
  }

  private setErrorCode(photoId: string, errorCode: string | null): Promise<void> {
    return this.commitChange(transaction =>
      transaction.update(pendingPhotos).set({errorCode}).where(eq(pendingPhotos.id, photoId)),
    );
  }

  private deleteRow(photoId: string): Promise<void> {
    return this.commitChange(transaction =>
      transaction.delete(pendingPhotos).where(eq(pendingPhotos.id, photoId)),
    );
  }

  private async commitChange(work: (transaction: QueryRunner) => Promise<unknown>): Promise<void> {
    await this.services.database.runTransaction(work);
    await this.services.cache.invalidateWorkouts();
  }
}
