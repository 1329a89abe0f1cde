import type {SensorId} from '../../domain/connections/connection';
import {
  calculateStepMetrics,
  decodeHeartRate,
  decodeRunningMeasurement,
  HEART_RATE_CHARACTERISTIC,
  RUNNING_CHARACTERISTIC,
} from '../../domain/connections/gattMeasurements';
import type {GattCharacteristic} from '../../platform/bluetooth';
import type {SensorReadings} from '../recording/SensorReadings';

interface SensorProfile {
  characteristic: GattCharacteristic;
  reportValue(bytes: number[], sensorReadings: SensorReadings): void;
}

export const SENSOR_PROFILES: Record<SensorId, SensorProfile> = {
  hrSensor: {
    characteristic: HEART_RATE_CHARACTERISTIC,
    reportValue(bytes, sensorReadings) {
      const hr = decodeHeartRate(bytes);
      if (hr !== null) {
        sensorReadings.reportReading('hr', 'accessory', hr);
      }
    },
  },
  shoeSensor: {
    characteristic: RUNNING_CHARACTERISTIC,
    reportValue(bytes, sensorReadings) {
      const measurement = decodeRunningMeasurement(bytes);
      if (measurement) {
        const {cadence, strideM} = calculateStepMetrics(measurement);
        sensorReadings.reportReading('cadence', 'accessory', cadence);
        sensorReadings.reportReading('strideM', 'accessory', strideM);
      }
    },
  },
};
