/** The speeds that no runner sustains. Mirrors server/waypace/tracks/running_speed.py. */
const SPEED_LIMITS = [
  {windowS: 30, maxSpeedMps: 9},
  {windowS: 120, maxSpeedMps: 7.5},
];

export function isTooFastForRunning(distanceM: number, durationS: number): boolean {
  return SPEED_LIMITS.some(
    ({windowS, maxSpeedMps}) => durationS >= windowS && distanceM > maxSpeedMps * durationS,
  );
}
