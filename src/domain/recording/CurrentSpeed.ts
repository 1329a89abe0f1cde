import type {MeasuredPoint} from '../track/TrackAccumulator';

const WINDOW_S = 20;
const MIN_WINDOW_S = 5;

/** Average speed over about the last WINDOW_S of moving time. */
export class CurrentSpeed {
  /** Only points that added distance, so that a bridged signal gap is spread over its duration. */
  private readonly points: MeasuredPoint[] = [];

  addPoint(point: MeasuredPoint): void {
    if (point.distanceM === this.points.at(-1)?.distanceM) {
      return;
    }
    this.points.push(point);
    while (this.points[1] && point.movingS - this.points[1].movingS >= WINDOW_S) {
      this.points.shift();
    }
  }

  /** Null until enough has been measured, and once no distance has been added for WINDOW_S. */
  getSpeedMps(movingS: number): number | null {
    const firstPoint = this.points[0];
    const lastPoint = this.points.at(-1);
    if (!firstPoint || !lastPoint || movingS - lastPoint.movingS >= WINDOW_S) {
      return null;
    }
    const windowS = lastPoint.movingS - firstPoint.movingS;
    return windowS < MIN_WINDOW_S ? null : (lastPoint.distanceM - firstPoint.distanceM) / windowS;
  }
}
