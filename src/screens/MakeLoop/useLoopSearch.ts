import type {UseQueryResult} from '@tanstack/react-query';
import {ceil, clamp, floor} from 'lodash';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {object} from 'yup';

import type {Coordinate} from '../../domain/geo';
import {parseOptionalNumber} from '../../domain/numberInput';
import {METERS_PER_DISTANCE_UNIT} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {type Form, useForm} from '../../hooks/useForm';
import {useLoopsQuery} from '../../queries/routing';
import type {Schemas} from '../../services/api/schemas';
import {buildNumberSchema, formatNumberInput} from '../../utils/validation';

const MIN_DISTANCE_M = 1000;
const MAX_DISTANCE_M = 50_000;
const DEFAULT_DISTANCES = {metric: 5, imperial: 3};

type LoopTerrain = NonNullable<Schemas['LoopRequest']['terrain']>;

export interface LoopSearch {
  form: Form<{distance: string; terrain: LoopTerrain}>;
  query: UseQueryResult<Schemas['LoopResponse']>;
  requestOtherLoops(): void;
  clearLoops(): void;
}

/** With an `initialDistanceM`, loops are requested as soon as there is a `start`. */
export function useLoopSearch(start: Coordinate | null, initialDistanceM?: number): LoopSearch {
  const {units} = useAthlete();
  const metersPerUnit = METERS_PER_DISTANCE_UNIT[units];
  const [terrain, setTerrain] = useState<LoopTerrain>('any');
  const [seed, setSeed] = useState(0);
  const [distanceM, setDistanceM] = useState(
    initialDistanceM ? clamp(initialDistanceM, MIN_DISTANCE_M, MAX_DISTANCE_M) : null,
  );
  const form = useForm({
    initialValues: {
      distance: formatNumberInput(
        distanceM ? distanceM / metersPerUnit : DEFAULT_DISTANCES[units],
        1,
      ),
      terrain,
    },
    validationSchema: object({
      distance: buildNumberSchema({
        min: ceil(MIN_DISTANCE_M / metersPerUnit, 1),
        max: floor(MAX_DISTANCE_M / metersPerUnit),
      }),
    }),
    onSubmit: values => {
      Keyboard.dismiss();
      setTerrain(values.terrain);
      setDistanceM(parseOptionalNumber(values.distance)! * metersPerUnit);
      // Submitting again after a failure must send a new request.
      setSeed(distanceM ? seed + 1 : 0);
    },
  });
  const request = start && distanceM ? {start, distanceM, seed, terrain} : null;
  const query = useLoopsQuery(request);
  return {
    form,
    query,
    requestOtherLoops: () => setSeed(seed + 1),
    clearLoops: () => setDistanceM(null),
  };
}
