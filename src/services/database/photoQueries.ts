import {eq, sql} from 'drizzle-orm';

import type {PendingPhoto} from '../../domain/photos';
import type {QueryRunner} from './database';
import {pendingPhotos, tombstones} from './schema';

/** In the order of adding. The photo of a merged duplicate has the id of its merge target. */
export function listPendingPhotos(queryRunner: QueryRunner): Promise<PendingPhoto[]> {
  const workoutId = sql<
    string | null
  >`coalesce(${tombstones.mergedIntoId}, ${pendingPhotos.workoutId})`;
  return queryRunner
    .select({id: pendingPhotos.id, workoutId, errorCode: pendingPhotos.errorCode})
    .from(pendingPhotos)
    .leftJoin(tombstones, eq(tombstones.workoutId, pendingPhotos.workoutId))
    .orderBy(sql`${pendingPhotos}.rowid`);
}

/** Base64, or undefined for a photo that is not pending. */
export async function findPendingPhotoData(
  queryRunner: QueryRunner,
  photoId: string,
): Promise<string | undefined> {
  const [row] = await queryRunner.select().from(pendingPhotos).where(eq(pendingPhotos.id, photoId));
  return row?.data;
}
