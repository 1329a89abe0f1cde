import {StyleSheet, View} from 'react-native';

import {type ZoneDurationsS, ZONES} from '../../domain/heartRateZones';
import {SIZES} from '../../theme/sizes';
import {useTheme} from '../../theme/useTheme';
import {Row} from '../Layout';
import {ZONE_COLORS} from './zoneColors';

export function StackedZoneBar({durationsS}: {durationsS: ZoneDurationsS}) {
  const {colors} = useTheme();
  return (
    <Row aria-hidden align="stretch" style={[styles.bar, {backgroundColor: colors.border}]}>
      {ZONES.map(zone => (
        <View
          key={zone}
          style={{flexGrow: durationsS[zone], backgroundColor: colors[ZONE_COLORS[zone]]}}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {height: 14, overflow: 'hidden', borderRadius: SIZES.pillRadius},
});
