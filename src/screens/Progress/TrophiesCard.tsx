import {useNavigation} from '@react-navigation/native';
import {findLast, groupBy, sortBy} from 'lodash';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {isEarned} from '../../domain/progress/trophies';
import {TrophyGrid} from './TrophyGrid';
import {useTrophies} from './useTrophies';

const SHOWN_TROPHY_COUNT = 4;

/** The highest trophy of each kind, or else its first one. */
export function TrophiesCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const trophies = useTrophies();
  if (!trophies) {
    return null;
  }
  const highestTrophies = Object.values(groupBy(trophies, 'kind')).map(
    series => findLast(series, isEarned) ?? series[0]!,
  );
  const shownTrophies = sortBy(highestTrophies, [
    trophy => !isEarned(trophy),
    trophy => isEarned(trophy) && trophy.kind === 'firstRun',
  ]).slice(0, SHOWN_TROPHY_COUNT);
  return (
    <Card
      title={t('trophies.title')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('trophies.seeAll'),
        onPress: () => navigation.navigate('Trophies'),
      }}>
      <TrophyGrid trophies={shownTrophies} />
    </Card>
  );
}
