import {StyleSheet, View} from 'react-native';

import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';

interface ProgressRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  fraction: number;
}

export function ProgressRow({fraction, ...rowProps}: ProgressRowProps) {
  return (
    <ListRow {...rowProps}>
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: {marginTop: 8},
});
