import {range} from 'lodash';

import type {Track} from '../../src/domain/track/trackPoint';
import {buildPoint} from '../../test/support/builders';

/** Ten minutes at 4 m/s, whose strap drops out for three, and then ten minutes at 10 m/s. */
export function buildRunThenDrive(): Track {
  const points = range(1201).map(second =>
    buildPoint(second, 4 * second + 6 * Math.max(second - 600, 0), {
      hr: second > 200 && second < 380 ? null : Math.round(150 + 8 * Math.sin(second / 40)),
    }),
  );
  return {altitudeSource: 'gps', points};
}
