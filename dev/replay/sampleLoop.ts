// SLOT: the feature owner replaces this file.
import type {Coordinate} from '../../src/domain/geo';

export const SAMPLE_LOOP: Coordinate[] = [
  {lat: 60.1672, lng: 24.9445},
  {lat: 60.1675, lng: 24.9515},
  {lat: 60.1745, lng: 24.9505},
  {lat: 60.1742, lng: 24.9435},
  {lat: 60.1672, lng: 24.9445},
];
