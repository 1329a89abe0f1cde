import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Row} from '../../components/Layout';
import {ScreenFrame} from '../../components/Screen';
import {WorkoutBoundary} from '../../components/workout/WorkoutBoundary';
import type {Workout} from '../../domain/workout';
import type {RootScreenProps} from '../../navigation/types';
import {useWorkoutAnalysis} from './useWorkoutAnalysis';
import {usePaceColorScale, WorkoutMap} from './WorkoutMap';

const MAP_PADDING = {top: 56, right: 32, bottom: 56, left: 32};
const LEGEND_STEPS = [0, 0.25, 0.5, 0.75, 1];

function PaceLegend() {
  const {t} = useTranslation();
  const getPaceColor = usePaceColorScale();
  return (
    <Row gap={12} style={styles.legend}>
      <AppText variant="captionStrong">{t('workoutDetail.slower')}</AppText>
      <Row flex={1} gap={2}>
        {LEGEND_STEPS.map(step => (
          <View key={step} style={[styles.swatch, {backgroundColor: getPaceColor(step)}]} />
        ))}
      </Row>
      <AppText variant="captionStrong">{t('workoutDetail.faster')}</AppText>
    </Row>
  );
}

function FullScreenMap({workout}: {workout: Workout}) {
  const analysis = useWorkoutAnalysis(workout);
  return (
    <ScreenFrame title={workout.title} footer={analysis && <PaceLegend />}>
      <View style={styles.map}>
        <WorkoutMap workout={workout} analysis={analysis} padding={MAP_PADDING} isInteractive />
      </View>
    </ScreenFrame>
  );
}

export function WorkoutMapScreen({route}: RootScreenProps<'WorkoutMap'>) {
  const {t} = useTranslation();
  return (
    <WorkoutBoundary workoutId={route.params.workoutId} title={t('workoutDetail.title')}>
      {workout => <FullScreenMap workout={workout} />}
    </WorkoutBoundary>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
  legend: {paddingVertical: 8},
  swatch: {flex: 1, height: 8, borderRadius: 4},
});
