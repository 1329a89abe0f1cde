import {WorkoutActivityType as Kit} from '@kingstinct/react-native-healthkit';
import {ExerciseType as Connect} from 'react-native-health-connect';

import {GENERIC_ACTIVITY_TYPE_ID, getActivityType} from '../../../domain/activityCatalog';

interface TypeMapping {
  activityTypeId: number;
  healthKit: Kit;
  healthConnect: number;
}

const GENERIC_MAPPING: TypeMapping = {
  activityTypeId: GENERIC_ACTIVITY_TYPE_ID,
  healthKit: Kit.other,
  healthConnect: Connect.OTHER_WORKOUT,
};

/** Where several rows match, the first one applies. */
const MAPPING_ROWS: [activityTypeId: number, healthKit: Kit, healthConnect: number][] = [
  [1, Kit.running, Connect.RUNNING],
  [6, Kit.running, Connect.RUNNING_TREADMILL],
  [2, Kit.walking, Connect.WALKING],
  [73, Kit.walking, Connect.WALKING],
  [3, Kit.hiking, Connect.HIKING],
  [4, Kit.cycling, Connect.BIKING],
  [7, Kit.cycling, Connect.BIKING_STATIONARY],
  [8, Kit.swimming, Connect.SWIMMING_POOL],
  [9, Kit.swimming, Connect.SWIMMING_OPEN_WATER],
  [10, Kit.traditionalStrengthTraining, Connect.STRENGTH_TRAINING],
  [10, Kit.functionalStrengthTraining, Connect.WEIGHTLIFTING],
  [11, Kit.yoga, Connect.YOGA],
  [GENERIC_ACTIVITY_TYPE_ID, Kit.other, Connect.OTHER_WORKOUT],
  [14, Kit.rowing, Connect.ROWING],
  [15, Kit.rowing, Connect.ROWING_MACHINE],
  [16, Kit.elliptical, Connect.ELLIPTICAL],
  [18, Kit.downhillSkiing, Connect.SKIING],
  [17, Kit.crossCountrySkiing, Connect.SKIING],
  [76, Kit.stairs, Connect.STAIR_CLIMBING],
  [149, Kit.highIntensityIntervalTraining, Connect.HIGH_INTENSITY_INTERVAL_TRAINING],
  [167, Kit.stairClimbing, Connect.STAIR_CLIMBING_MACHINE],
  [194, Kit.pilates, Connect.PILATES],
  [197, Kit.flexibility, Connect.STRETCHING],
  [204, Kit.paddleSports, Connect.PADDLING],
  [217, Kit.surfingSports, Connect.SURFING],
  [244, Kit.snowboarding, Connect.SNOWBOARDING],
  [253, Kit.skatingSports, Connect.ICE_SKATING],
  [264, Kit.soccer, Connect.SOCCER],
  [271, Kit.basketball, Connect.BASKETBALL],
  [281, Kit.volleyball, Connect.VOLLEYBALL],
  [294, Kit.tennis, Connect.TENNIS],
  [296, Kit.badminton, Connect.BADMINTON],
  [297, Kit.squash, Connect.SQUASH],
  [298, Kit.tableTennis, Connect.TABLE_TENNIS],
  [305, Kit.boxing, Connect.BOXING],
  [310, Kit.martialArts, Connect.MARTIAL_ARTS],
  [340, Kit.climbing, Connect.ROCK_CLIMBING],
  [352, Kit.socialDance, Connect.DANCING],
  [403, Kit.golf, Connect.GOLF],
];

const MAPPINGS = MAPPING_ROWS.map(([activityTypeId, healthKit, healthConnect]) => ({
  activityTypeId,
  healthKit,
  healthConnect,
}));

function selectMapping(isMatch: (mapping: TypeMapping) => boolean, usesGps = true): TypeMapping {
  const matches = MAPPINGS.filter(isMatch);
  return (
    matches.find(({activityTypeId}) => getActivityType(activityTypeId).usesGps === usesGps) ??
    matches[0] ??
    GENERIC_MAPPING
  );
}

export function convertHealthKitType(type: Kit, isIndoor: boolean): number {
  return selectMapping(({healthKit}) => healthKit === type, !isIndoor).activityTypeId;
}

export function convertHealthConnectType(type: number): number {
  return selectMapping(({healthConnect}) => healthConnect === type).activityTypeId;
}

/** A catalog type without a row of its own takes that of its activity family. */
export function getHealthTypes(activityTypeId: number): TypeMapping {
  const {activityFamily, usesGps} = getActivityType(activityTypeId);
  return (
    MAPPINGS.find(mapping => mapping.activityTypeId === activityTypeId) ??
    selectMapping(
      mapping => getActivityType(mapping.activityTypeId).activityFamily === activityFamily,
      usesGps,
    )
  );
}
