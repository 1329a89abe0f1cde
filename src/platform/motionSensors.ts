import type {Unsubscribe} from './subscription';

export interface MotionListener {
  /** Steps per minute, counting both feet. Called every few seconds, and only while steps are taken. */
  onCadence(cadence: number): void;
  /**
   * Pressure altitude in the standard atmosphere, about once per second. Differences are accurate;
   * the absolute value shifts with the weather.
   */
  onAltitude(altM: number): void;
}

/** The phone's own step counter and barometer. */
export interface MotionSensors {
  /** A sensor that is missing or lacks the `motion` permission stays silent. It never prompts. */
  watchMotion(listener: MotionListener): Unsubscribe;
}
