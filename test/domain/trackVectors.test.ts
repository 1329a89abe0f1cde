import longVector from '../../server/tests/tracks/long_vector.json';
import vectors from '../../server/tests/tracks/vectors.json';
import {decodeTrack} from '../../src/domain/track/trackPoint';
import {calculateWorkoutMetrics} from '../../src/domain/workout';
import {buildAthlete} from '../support/builders';

// server/tests/tracks/test_vectors.py checks the server against the same file.
describe('track metrics shared with the server', () => {
  it.each(vectors)('$name', ({track, workout, athlete, expected}) => {
    const metrics = calculateWorkoutMetrics(decodeTrack(track), workout, buildAthlete(athlete));

    expect(metrics).toEqual(expected);
  });
});

it('gives a long recording the metrics that the server gives its GPX file', () => {
  const {track, workout, athlete, expected} = longVector;

  const metrics = calculateWorkoutMetrics(decodeTrack(track), workout, buildAthlete(athlete));

  expect(metrics).toEqual(expected);
});
