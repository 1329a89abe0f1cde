import {
  calculateStepMetrics,
  decodeHeartRate,
  decodeRunningMeasurement,
} from '../../src/domain/connections/gattMeasurements';

function parseHex(text: string) {
  return [...Buffer.from(text.replaceAll(' ', ''), 'hex')];
}

describe('decodeHeartRate', () => {
  it.each(['00 96', '01 96 00', '16 96 9A 01 90 01'])('reads 150 bpm from %s', hex => {
    expect(decodeHeartRate(parseHex(hex))).toBe(150);
  });

  it('returns null without skin contact', () => {
    expect(decodeHeartRate(parseHex('04 96'))).toBeNull();
  });

  it.each(['01 96', '00', ''])('returns null for the truncated value "%s"', hex => {
    expect(decodeHeartRate(parseHex(hex))).toBeNull();
  });
});

describe('decodeRunningMeasurement', () => {
  it('reads every field', () => {
    const measurement = decodeRunningMeasurement(parseHex('07 00 03 AA 6A 00 10 27 00 00'));

    expect(measurement).toEqual({speedMps: 3, cadence: 170, strideM: 1.06, totalDistanceM: 1000});
  });

  it('reads the distance when the stride is absent', () => {
    const measurement = decodeRunningMeasurement(parseHex('02 00 03 AA 10 27 00 00'));

    expect(measurement).toMatchObject({strideM: null, totalDistanceM: 1000});
  });

  it('returns null for a truncated value', () => {
    expect(decodeRunningMeasurement(parseHex('07 00 03 AA 6A 00 10 27'))).toBeNull();
  });
});

describe('calculateStepMetrics', () => {
  it.each([
    ['a run in steps', 3, 180, {cadence: 180, strideM: 1}],
    ['a run in strides', 3, 90, {cadence: 180, strideM: 1}],
    ['a sprint in steps', 7, 200, {cadence: 200, strideM: 2.1}],
    ['a walk in steps', 1.25, 100, {cadence: 100, strideM: 0.75}],
    ['a walk in strides', 1.25, 50, {cadence: 100, strideM: 0.75}],
    ['a standstill', 0, 0, {cadence: 0, strideM: 0}],
  ])('converts %s', (_, speedMps, cadence, expectedMetrics) => {
    expect(calculateStepMetrics({speedMps, cadence})).toEqual(expectedMetrics);
  });
});
