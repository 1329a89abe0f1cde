import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import type {WorkoutAnalysis} from '../../domain/analysis/workoutAnalysis';
import type {Workout} from '../../domain/workout';
import {useAthlete} from '../../hooks/useAthlete';
import {formatDistance, formatDuration} from '../../utils/format';

export function SuggestedTrimNotice({workout}: {workout: Workout}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, suggestedTrim, durationS} = workout;
  if (!suggestedTrim) {
    return null;
  }
  const removedS = durationS - (suggestedTrim.endOffsetS - suggestedTrim.startOffsetS);
  return (
    <Card>
      <Notice
        icon="car-outline"
        tone="warning"
        message={t('trim.suggestion', {duration: formatDuration(removedS)})}
        action={{
          label: t('trim.reviewSuggestion'),
          onPress: () =>
            navigation.navigate('TrimWorkout', {workoutId: id, suggestedRange: suggestedTrim}),
        }}
      />
    </Card>
  );
}

export function PartialTrackNotice({coverage}: {coverage: WorkoutAnalysis['partialCoverage']}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  return (
    coverage && (
      <Card>
        <Notice
          icon="map-marker-question-outline"
          message={t('workoutDetail.partialTrack', {
            distance: formatDistance(coverage.distanceM, units).text,
            duration: formatDuration(coverage.movingS),
          })}
        />
      </Card>
    )
  );
}
