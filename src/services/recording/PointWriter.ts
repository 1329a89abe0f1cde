import type {RecordedPoint} from '../../domain/recording/RecordingTrack';
import type {Database} from '../database/database';
import {insertRecordedPoint} from '../database/recordingQueries';

/** Stores points in order. While storage is full it keeps them in memory and retries. */
export class PointWriter {
  private readonly unstoredPoints: RecordedPoint[] = [];

  constructor(private readonly database: Database) {}

  get hasUnstoredPoints(): boolean {
    return this.unstoredPoints.length > 0;
  }

  async writePoint(point: RecordedPoint): Promise<void> {
    this.unstoredPoints.push(point);
    try {
      while (this.unstoredPoints[0]) {
        await insertRecordedPoint(this.database, this.unstoredPoints[0]);
        this.unstoredPoints.shift();
      }
    } catch {
      // `hasUnstoredPoints` reports the failure, and the next call retries.
    }
  }
}
