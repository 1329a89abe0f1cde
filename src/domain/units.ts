export type Units = 'metric' | 'imperial';

export const METERS_PER_KILOMETER = 1000;
export const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const KILOGRAMS_PER_POUND = 0.45359237;
export const CENTIMETERS_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;
export const SECONDS_PER_HOUR = 3600;

export const METERS_PER_DISTANCE_UNIT: Record<Units, number> = {
  metric: METERS_PER_KILOMETER,
  imperial: METERS_PER_MILE,
};

/** 100 metres or 100 yards. */
export const SWIM_PACE_DISTANCE_M: Record<Units, number> = {
  metric: 100,
  imperial: 91.44,
};

export const METERS_PER_ELEVATION_UNIT: Record<Units, number> = {
  metric: 1,
  imperial: METERS_PER_FOOT,
};

export const KILOGRAMS_PER_WEIGHT_UNIT: Record<Units, number> = {
  metric: 1,
  imperial: KILOGRAMS_PER_POUND,
};
