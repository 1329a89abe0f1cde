import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated} from 'react-native';

import {Row} from '../../components/Layout';
import {Tag} from '../../components/Tag';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useRecordsQuery} from '../../queries/records';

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

/** The personal records that a workout holds. */
export function RecordBadges({workoutId}: {workoutId: string}) {
  const {t} = useTranslation();
  const records = useRecordsQuery().data?.records.filter(record => record.workoutId === workoutId);
  return records?.length ? (
    <Row isWrapping gap={6}>
      {records.map(({kind}) => (
        <RecordBadge key={kind} label={t(`records.badge.${kind}`)} />
      ))}
    </Row>
  ) : null;
}
