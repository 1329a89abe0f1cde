import {calculateHaversineM, type Coordinate} from '../geo';
import {calculateTurnAngleDeg} from './bearings';

/** The runner's heading is that of a movement this long. */
const HEADING_STEP_M = 15;
const MIN_REPEAT_GROWTH_M = 100;
const REPEAT_GROWTH_FRACTION = 0.5;

export type RelativeDirection = 'ahead' | 'right' | 'behind' | 'left';

/** Where the nearest point of the route is, as the runner faces. */
export interface RouteOffset {
  distanceM: number;
  direction: RelativeDirection;
  coordinate: Coordinate;
}

function classifyAngle(angleDeg: number): RelativeDirection {
  if (Math.abs(angleDeg) < 45) {
    return 'ahead';
  }
  if (Math.abs(angleDeg) > 135) {
    return 'behind';
  }
  return angleDeg > 0 ? 'right' : 'left';
}

/** Locates the route for a runner who is away from it, and decides when to say so again. */
export class OffRouteMonitor {
  private stepStart: Coordinate | null = null;
  private previousStepStart: Coordinate | null = null;
  /** The least distance since the latest alert. */
  private minDistanceM = Infinity;

  addPosition(position: Coordinate): void {
    if (!this.stepStart || calculateHaversineM(this.stepStart, position) >= HEADING_STEP_M) {
      this.previousStepStart = this.stepStart;
      this.stepStart = position;
    }
  }

  /** Null until the runner has moved far enough to have a heading. */
  measureOffset(position: Coordinate, coordinate: Coordinate): RouteOffset | null {
    return (
      this.previousStepStart && {
        distanceM: calculateHaversineM(position, coordinate),
        direction: classifyAngle(
          calculateTurnAngleDeg(this.previousStepStart, position, coordinate),
        ),
        coordinate,
      }
    );
  }

  resetAlerts(): void {
    this.minDistanceM = Infinity;
  }

  /** True once each time that `distanceM` has grown enough. */
  takeRepeatAlert(distanceM: number): boolean {
    const growthM = Math.max(MIN_REPEAT_GROWTH_M, REPEAT_GROWTH_FRACTION * this.minDistanceM);
    const isDue = distanceM >= this.minDistanceM + growthM;
    this.minDistanceM = isDue ? distanceM : Math.min(this.minDistanceM, distanceM);
    return isDue;
  }
}
