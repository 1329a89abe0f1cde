import type {MeasuredPoint} from '../track/TrackAccumulator';

const WINDOW_S = 20;
const MIN_WINDOW_S = 5;
/** Fixes that stay in place while the previous speed would cover this distance are a stop. */
const STOP_DISTANCE_M = 12;
const MIN_STOP_DURATION_S = 3;

/** Average speed over about the last WINDOW_S of moving time. */
export class CurrentSpeed {
  /** Only points that added distance, so that a bridged signal gap is spread over its duration. */
  private readonly points: MeasuredPoint[] = [];
  private lastFixMovingS = 0;

  get lastPositionS(): number {
    return this.points.at(-1)?.movingS ?? 0;
  }

  addPoint(point: MeasuredPoint): void {
    if (point.hasFix) {
      this.lastFixMovingS = point.movingS;
    }
    if (point.distanceM === this.points.at(-1)?.distanceM) {
      return;
    }
    this.points.push(point);
    while (this.points[1] && point.movingS - this.points[1].movingS >= WINDOW_S) {
      this.points.shift();
    }
  }

  /** Null until enough has been measured, at a stop, and after WINDOW_S without a signal. */
  getSpeedMps(movingS: number): number | null {
    const firstPoint = this.points[0];
    const lastPoint = this.points.at(-1);
    if (!firstPoint || !lastPoint || movingS - lastPoint.movingS >= WINDOW_S) {
      return null;
    }
    const windowS = lastPoint.movingS - firstPoint.movingS;
    if (windowS < MIN_WINDOW_S) {
      return null;
    }
    const speedMps = (lastPoint.distanceM - firstPoint.distanceM) / windowS;
    const stationaryS = this.lastFixMovingS - lastPoint.movingS;
    const hasStopped =
      stationaryS >= MIN_STOP_DURATION_S && stationaryS * speedMps > STOP_DISTANCE_M;
    return hasStopped ? null : speedMps;
  }
}
