import {compact} from 'lodash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {i18n} from '../../core/i18n';
import {SHOE_LIFETIME_M, type ShoeSummary} from '../../domain/shoes';
import type {Units} from '../../domain/units';
import {useAthlete} from '../../hooks/useAthlete';
import {formatDistance} from '../../utils/format';
import {ListRow} from '../ListRow';
import {ProgressBar} from '../ProgressBar';

export function formatShoeTotal({totalDistanceM}: ShoeSummary, units: Units): string {
  return i18n.t('shoes.total', {distance: formatDistance(totalDistanceM, units, 0).text});
}

export function ShoeRow({shoe, onPress}: {shoe: ShoeSummary; onPress?(): void}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const wearFraction = shoe.totalDistanceM / SHOE_LIFETIME_M;
  const isWorn = wearFraction >= 1;
  const note = shoe.isRetired ? t('shoes.retired') : isWorn && t('shoes.worn');
  return (
    <ListRow
      icon="shoe-sneaker"
      title={shoe.name}
      subtitle={compact([formatShoeTotal(shoe, units), note]).join(' · ')}
      onPress={onPress}>
      {!shoe.isRetired && (
        <View style={styles.wear}>
          <ProgressBar fraction={wearFraction} color={isWorn ? 'amber' : 'primary'} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  wear: {marginTop: 4},
});
