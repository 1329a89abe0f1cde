import type {TrackPoint} from '../../src/domain/track/trackPoint';
import type {MotionListener, MotionSensors} from '../../src/platform/motionSensors';
import type {Unsubscribe} from '../../src/platform/subscription';
import type {FakeEnvironment} from './fakeEnvironment';

/** Follows the simulated runner. Like some real barometers, it reports only changes. */
export class FakeMotionSensors implements MotionSensors {
  listenerCount = 0;

  constructor(private readonly environment: FakeEnvironment) {}

  watchMotion(listener: MotionListener): Unsubscribe {
    const {permissions, replay} = this.environment;
    let previousAltM: number | null = null;

    function handlePoint({cadence, altM}: TrackPoint): void {
      if (permissions.store.getState().motion !== 'granted') {
        return;
      }
      if (cadence) {
        listener.onCadence(cadence);
      }
      if (replay.track.altitudeSource === 'barometer' && altM !== null && altM !== previousAltM) {
        previousAltM = altM;
        listener.onAltitude(altM);
      }
    }

    replay.events.on('point', handlePoint);
    this.listenerCount += 1;
    return () => {
      replay.events.off('point', handlePoint);
      this.listenerCount -= 1;
    };
  }
}
