import {type AnyObjectSchema, mixed, object, string} from 'yup';

import {i18n} from '../../core/i18n';
import {parseOptionalNumber} from '../../domain/numberInput';
import {
  findStandardRace,
  MEASURED_TOLERANCE,
  type RaceResult,
  STANDARD_RACES,
  type StandardRace,
} from '../../domain/progress/races';
import {isTooFastForRunning} from '../../domain/track/runningSpeed';
import {METERS_PER_DISTANCE_UNIT, type Units} from '../../domain/units';
import {MAX_TYPED_DISTANCE_M, type Workout} from '../../domain/workout';
import {
  type DurationInput,
  findDurationError,
  formatDurationInput,
  parseDurationInput,
} from '../../utils/durationInput';
import {buildNumberSchema, formatNumberInput} from '../../utils/validation';

/** In kilometres or miles. */
const MIN_RACE_DISTANCE = 0.2;

export interface RaceFormValues {
  kind: StandardRace['kind'] | 'other';
  distance: string;
  duration: DurationInput;
}

/** Without a result yet, the nearest race distance and the elapsed time are proposed. */
export function buildRaceValues({race, ...workout}: Workout, units: Units): RaceFormValues {
  const distanceM = race?.distanceM ?? workout.distanceM ?? 0;
  return {
    kind: findStandardRace(distanceM, race ? undefined : MEASURED_TOLERANCE)?.kind ?? 'other',
    distance: formatNumberInput(distanceM / METERS_PER_DISTANCE_UNIT[units] || null, 2),
    duration: formatDurationInput(race?.durationS ?? workout.durationS),
  };
}

export function parseRaceValues(values: RaceFormValues, units: Units): RaceResult {
  const typedM =
    (parseOptionalNumber(values.distance ?? '') ?? 0) * METERS_PER_DISTANCE_UNIT[units];
  return {
    distanceM: STANDARD_RACES.find(({kind}) => kind === values.kind)?.distanceM ?? typedM,
    durationS: parseDurationInput(values.duration),
  };
}

export function buildRaceSchema(units: Units): AnyObjectSchema {
  const maxDistance = Math.floor(MAX_TYPED_DISTANCE_M / METERS_PER_DISTANCE_UNIT[units]);
  return object({
    distance: string().when('kind', ([kind]) =>
      kind === 'other' ? buildNumberSchema({min: MIN_RACE_DISTANCE, max: maxDistance}) : string(),
    ),
    duration: mixed<DurationInput>().test((input, context) => {
      const {distanceM, durationS} = parseRaceValues(context.parent, units);
      const isTooFast = isTooFastForRunning(distanceM, durationS);
      const message = findDurationError(input) ?? (isTooFast ? i18n.t('race.tooFast') : null);
      return message === null || context.createError({message});
    }),
  });
}
