import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {getActivityIcon, IconBadge} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {getActivityType} from '../../domain/activityCatalog';
import type {Workout} from '../../domain/workout';
import {useRefreshAll} from '../../hooks/useWorkouts';
import {SIZES} from '../../theme/sizes';
import {WorkoutActions} from './WorkoutActions';

/** For a workout without a map: the activity's icon stands above the cards. */
export function IconLayout({workout, children}: {workout: Workout; children: ReactNode}) {
  const refreshAll = useRefreshAll();
  return (
    <Screen
      title={getActivityType(workout.activityTypeId).name}
      actions={<WorkoutActions workout={workout} variant="onDark" />}
      onRefresh={refreshAll}>
      <View style={styles.ring}>
        <View style={styles.ring}>
          <IconBadge
            name={getActivityIcon(workout.activityTypeId)}
            size={88}
            background="surface"
          />
        </View>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    padding: 10,
    borderRadius: SIZES.pillRadius,
    backgroundColor: 'rgba(255, 255, 255, 0.14)',
  },
});
