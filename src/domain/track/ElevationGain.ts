import {mean} from 'lodash';

import type {AltitudeSource} from './trackPoint';

const MIN_RISE_M = 2;
const WINDOW_SAMPLE_COUNT = 25;
/** GPS altitude drifts by metres over minutes, so it needs a much wider window than a barometer. */
const SMOOTHING_WINDOW_M: Record<AltitudeSource, number> = {barometer: 50, gps: 750};

interface RiseState {
  gainM: number;
  isRising: boolean;
  /** The peak while rising, otherwise the valley. */
  extremeM: number;
}

/** Counts each valley-to-peak rise above MIN_RISE_M; a smaller dip does not end a rise. */
function advanceRise(state: RiseState, altM: number): RiseState {
  const changeM = altM - state.extremeM;
  if (changeM > (state.isRising ? 0 : MIN_RISE_M)) {
    return {gainM: state.gainM + changeM, isRising: true, extremeM: altM};
  }
  if (changeM < (state.isRising ? -MIN_RISE_M : 0)) {
    return {gainM: state.gainM, isRising: false, extremeM: altM};
  }
  return state;
}

/** Resamples altitude by distance, smooths it with a moving average and sums its rises. */
export class ElevationGain {
  private readonly sampleSpacingM: number;
  private readonly windowSamples: number[] = [];
  private riseState: RiseState = {gainM: 0, isRising: false, extremeM: Infinity};
  private previousReading: {distanceM: number; altM: number} | null = null;
  private nextSampleDistanceM = 0;
  /** Cancels the altitude changes that happened during pauses. */
  private offsetM = 0;
  private isInterrupted = false;

  constructor(altitudeSource: AltitudeSource) {
    this.sampleSpacingM = SMOOTHING_WINDOW_M[altitudeSource] / WINDOW_SAMPLE_COUNT;
  }

  /** Excludes the change between the previous altitude and the next one. */
  markInterruption(): void {
    this.isInterrupted = true;
  }

  addAltitude(distanceM: number, measuredAltM: number): void {
    if (this.previousReading && this.isInterrupted) {
      this.offsetM = this.previousReading.altM - measuredAltM;
    }
    this.isInterrupted = false;
    const altM = measuredAltM + this.offsetM;
    if (!this.previousReading) {
      this.nextSampleDistanceM = distanceM;
      this.addSample(altM);
    }
    while (this.previousReading && this.nextSampleDistanceM <= distanceM) {
      const fraction =
        (this.nextSampleDistanceM - this.previousReading.distanceM) /
        (distanceM - this.previousReading.distanceM);
      this.addSample(this.previousReading.altM + fraction * (altM - this.previousReading.altM));
    }
    this.previousReading = {distanceM, altM};
  }

  /** Null without any altitude. The window shrinks at the end, so a final rise counts in full. */
  getGainM(): number | null {
    if (!this.previousReading) {
      return null;
    }
    const trailingMeans = this.windowSamples.map((_, index) =>
      mean(this.windowSamples.slice(index)),
    );
    return trailingMeans.reduce(advanceRise, this.riseState).gainM;
  }

  /** The part of `getGainM` that no later altitude can take back. */
  getSettledGainM(): number | null {
    return this.previousReading && this.riseState.gainM;
  }

  private addSample(altM: number): void {
    this.windowSamples.push(altM);
    if (this.windowSamples.length > WINDOW_SAMPLE_COUNT) {
      this.windowSamples.shift();
    }
    this.riseState = advanceRise(this.riseState, mean(this.windowSamples));
    this.nextSampleDistanceM += this.sampleSpacingM;
  }
}
