import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../core/contexts';
import {showErrorToast} from '../../core/toast';
import {getActivityType, isRun} from '../../domain/activityCatalog';
import {isCalculated, type Workout} from '../../domain/workout';
import {Button} from '../Button';
import {Column, Row} from '../Layout';
import {Notice} from '../Notice';

export function isSportGuessed(workout: Workout): boolean {
  return workout.source === 'import' && isCalculated(workout, 'activityTypeId');
}

export function GuessedSportNotice({workout: {id, activityTypeId}}: {workout: Workout}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {workouts} = useServices();
  const sport = getActivityType(activityTypeId).name.toLowerCase();
  return (
    <Column gap={8}>
      <Notice
        icon="help-circle-outline"
        message={t(`imports.guessedSport.${isRun(activityTypeId) ? 'run' : 'other'}`, {sport})}
      />
      <Row gap={8} isWrapping>
        <Button
          label={t('imports.guessedSport.confirm', {sport})}
          variant="secondary"
          isCompact
          onPress={() => workouts.updateWorkout(id, {activityTypeId}).catch(showErrorToast)}
          style={styles.button}
        />
        <Button
          label={t('imports.guessedSport.change')}
          variant="muted"
          isCompact
          onPress={() => navigation.navigate('EditWorkout', {workoutId: id})}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
