/** Decoders for the Bluetooth heart-rate and running speed and cadence profiles. */

export const HEART_RATE_CHARACTERISTIC = {serviceUuid: '180d', characteristicUuid: '2a37'};
export const RUNNING_CHARACTERISTIC = {serviceUuid: '1814', characteristicUuid: '2a53'};

const HEART_RATE_FLAGS = {is16Bit: 0x01, contactDetected: 0x02, contactSupported: 0x04};
const RUNNING_FLAGS = {stridePresent: 0x01, distancePresent: 0x02};

/** A lower `cadence` with a greater `strideM` is implausible: that sensor counts pairs of steps. */
const PER_LEG_MAX_CADENCE = 120;
const PER_LEG_MIN_STRIDE_M = 1;

interface RunningMeasurement {
  speedMps: number;
  cadence: number;
  strideM: number | null;
  totalDistanceM: number | null;
}

function hasFlag(bytes: number[], flag: number): boolean {
  // eslint-disable-next-line no-bitwise
  return ((bytes[0] ?? 0) & flag) !== 0;
}

function createDataView(bytes: number[]): DataView {
  return new DataView(Uint8Array.from(bytes).buffer);
}

/** Returns beats per minute, or null for a truncated value or a sensor without skin contact. */
export function decodeHeartRate(bytes: number[]): number | null {
  const is16Bit = hasFlag(bytes, HEART_RATE_FLAGS.is16Bit);
  const hasLostContact =
    hasFlag(bytes, HEART_RATE_FLAGS.contactSupported) &&
    !hasFlag(bytes, HEART_RATE_FLAGS.contactDetected);
  if (hasLostContact || bytes.length < (is16Bit ? 3 : 2)) {
    return null;
  }
  const view = createDataView(bytes);
  return is16Bit ? view.getUint16(1, true) : view.getUint8(1);
}

/** Returns null for a truncated value. */
export function decodeRunningMeasurement(bytes: number[]): RunningMeasurement | null {
  const hasStride = hasFlag(bytes, RUNNING_FLAGS.stridePresent);
  const hasDistance = hasFlag(bytes, RUNNING_FLAGS.distancePresent);
  const distanceOffset = hasStride ? 6 : 4;
  if (bytes.length < distanceOffset + (hasDistance ? 4 : 0)) {
    return null;
  }
  const view = createDataView(bytes);
  return {
    speedMps: view.getUint16(1, true) / 256,
    cadence: view.getUint8(3),
    strideM: hasStride ? view.getUint16(4, true) / 100 : null,
    totalDistanceM: hasDistance ? view.getUint32(distanceOffset, true) / 10 : null,
  };
}

/**
 * Returns steps per minute and the length of one step. The length comes from the speed, which every
 * sensor sends, so that their product gives the sensor's own distance on a treadmill.
 */
export function calculateStepMetrics({
  speedMps,
  cadence,
}: Pick<RunningMeasurement, 'speedMps' | 'cadence'>): {cadence: number; strideM: number} {
  const strideM = cadence > 0 ? (speedMps * 60) / cadence : 0;
  const isPerLeg = cadence < PER_LEG_MAX_CADENCE && strideM > PER_LEG_MIN_STRIDE_M;
  return isPerLeg ? {cadence: cadence * 2, strideM: strideM / 2} : {cadence, strideM};
}
