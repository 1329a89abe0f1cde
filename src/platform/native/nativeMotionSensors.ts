import type {MotionSensors} from '../motionSensors';
import NativeMotionSensors from './specs/NativeMotionSensors';

const SEA_LEVEL_PRESSURE_HPA = 1013.25;

/** The barometric formula of the International Standard Atmosphere. */
function calculatePressureAltitudeM(pressureHpa: number): number {
  return 44_330 * (1 - (pressureHpa / SEA_LEVEL_PRESSURE_HPA) ** (1 / 5.255));
}

export function createNativeMotionSensors(): MotionSensors {
  let listenerCount = 0;
  return {
    watchMotion(listener) {
      const subscriptions = [
        NativeMotionSensors.onCadence(cadence => listener.onCadence(cadence)),
        NativeMotionSensors.onPressure(pressureHpa =>
          listener.onAltitude(calculatePressureAltitudeM(pressureHpa)),
        ),
      ];
      listenerCount += 1;
      NativeMotionSensors.startUpdates();
      return () => {
        subscriptions.forEach(subscription => subscription.remove());
        listenerCount -= 1;
        if (listenerCount === 0) {
          NativeMotionSensors.stopUpdates();
        }
      };
    },
  };
}
