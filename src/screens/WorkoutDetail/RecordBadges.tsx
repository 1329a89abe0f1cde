import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated} from 'react-native';

import {Row} from '../../components/Layout';
import {Tag} from '../../components/Tag';
import {isRun} from '../../domain/activityCatalog';
import {useAthlete} from '../../hooks/useAthlete';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useRecordsQuery} from '../../queries/records';
import {useWorkoutQuery} from '../../queries/workouts';
import {formatRaceResult} from '../../utils/progressText';

function RecordBadge({label}: {label: string}) {
  const isReducedMotion = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(0.6));

  useEffect(() => {
    Animated.spring(scale, {toValue: 1, useNativeDriver: true}).start();
  }, [scale]);

  const tag = <Tag label={label} icon="trophy" tone="warning" />;
  return isReducedMotion ? (
    tag
  ) : (
    <Animated.View style={{transform: [{scale}]}}>{tag}</Animated.View>
  );
}

/** A workout's race result, and the personal records that it holds. */
export function RecordBadges({workoutId}: {workoutId: string}) {
  const {t} = useTranslation();
  const records = useRecordsQuery().data?.records.filter(record => record.workoutId === workoutId);
  const {units} = useAthlete();
  const workout = useWorkoutQuery(workoutId).data;
  const race = workout && isRun(workout.activityTypeId) && workout.race;
  return race || records?.length ? (
    <Row isWrapping gap={6}>
      {race && (
        <Tag
          icon="flag-checkered"
          label={t('race.badge', {result: formatRaceResult(race, units)})}
        />
      )}
      {records?.map(({kind}) => (
        <RecordBadge key={kind} label={t(`records.badge.${kind}`)} />
      ))}
    </Row>
  ) : null;
}
