import {StyleSheet, View} from 'react-native';

import {useAdapters} from '../../core/contexts';
import {BRAND_COLORS} from '../../theme/colors';
import {SIZES} from '../../theme/sizes';
import {AppText} from '../AppText';
import {getActivityIcon, Icon} from '../Icon';
import {Row} from '../Layout';
import {StatValue, type StatValueProps} from '../StatValue';

/** The picture of a shared workout without a map. The first of `stats` leads. */
export function MetricBanner({
  activityTypeId,
  stats,
}: {
  activityTypeId: number;
  stats: StatValueProps[];
}) {
  const {Gradient} = useAdapters();
  const {label, value, unit} = stats[0]!;
  return (
    <View style={styles.banner}>
      <Gradient
        colors={[BRAND_COLORS.navy, BRAND_COLORS.blue]}
        locations={[0, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={styles.artwork}>
        <Icon name={getActivityIcon(activityTypeId)} size={120} color="white" />
      </View>
      <View accessible role="group" aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}>
        <AppText variant="headline" color="white" style={styles.value}>
          {value}
          {unit ? <AppText variant="bodyStrong" color="white">{` ${unit}`}</AppText> : null}
        </AppText>
        <AppText variant="caption" color="white">
          {label}
        </AppText>
      </View>
      {stats.length > 1 && (
        <Row gap={20} isWrapping>
          {stats.slice(1).map(stat => (
            <StatValue key={stat.label} {...stat} isOnDark isCompact />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {gap: 10, padding: 16, overflow: 'hidden', borderRadius: SIZES.insetRadius},
  artwork: {position: 'absolute', right: -8, bottom: -14, opacity: 0.16},
  value: {fontSize: 36, lineHeight: 44},
});
