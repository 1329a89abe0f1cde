import {getActivityCategory} from '../../domain/activityCatalog';
import {combineSubscriptions, type Unsubscribe} from '../../platform/subscription';
import type {CoreServices} from '../coreServices';

const ALTITUDE_REPEAT_INTERVAL_MS = 1000;

/** Feeds the phone's step counter and barometer into `sensorReadings`. */
export function watchPhoneSensors({adapters, recorder, sensorReadings}: CoreServices): Unsubscribe {
  let latestAltM: number | null = null;

  function reportAltitude(): void {
    if (latestAltM !== null) {
      sensorReadings.reportReading('barometricAltM', 'phone', latestAltM);
    }
  }

  return combineSubscriptions([
    adapters.motionSensors.watchMotion({
      onAltitude: altM => {
        latestAltM = altM;
        reportAltitude();
      },
      onCadence: cadence => {
        const snapshot = recorder.store.getState();
        // Unless `isOnFoot`, the step counter reports vibration as steps.
        if (snapshot && getActivityCategory(snapshot.options.activityTypeId).isOnFoot) {
          sensorReadings.reportReading('cadence', 'phone', cadence);
        }
      },
    }),
    // Some barometers report only changes, so an unchanged altitude must not expire.
    adapters.clock.startInterval(reportAltitude, ALTITUDE_REPEAT_INTERVAL_MS),
  ]);
}
