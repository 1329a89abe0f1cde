import {StyleSheet, View} from 'react-native';

import {SIZES} from '../../theme/sizes';
import {getActivityIcon, IconBadge} from '../Icon';

/** The activity's icon inside two rings, for a dark background without a map. */
export function ActivityBadge({activityTypeId}: {activityTypeId: number}) {
  return (
    <View style={styles.ring}>
      <View style={styles.ring}>
        <IconBadge name={getActivityIcon(activityTypeId)} size={88} background="surface" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    padding: 10,
    borderRadius: SIZES.pillRadius,
    backgroundColor: 'rgba(124, 205, 245, 0.18)',
  },
});
