import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {addDays} from '../../domain/dates';
import {useToday} from '../../hooks/useToday';
import {useChallengesQuery} from '../../queries/challenges';
import {Card} from '../Card';
import {List, ListRow} from '../ListRow';
import {ChallengeRow} from './ChallengeRow';

const MAX_ROW_COUNT = 2;
/** A finished challenge stays this long, so that its result is seen. */
const RESULT_DAY_COUNT = 3;

/** The challenges that end soonest. Without any it is hidden, or with `hasEmptyState` offers one. */
export function ChallengesCard({hasEmptyState = false}: {hasEmptyState?: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {data = [], refetch} = useChallengesQuery();
  const challenges = data
    .filter(
      ({endDate, status}) => endDate >= addDays(today, status === 'joined' ? -RESULT_DAY_COUNT : 0),
    )
    .reverse()
    .slice(0, MAX_ROW_COUNT);
  const openList = () => navigation.navigate('Challenges');

  // A tab stays mounted, so showing it again would not refetch by itself.
  useFocusEffect(
    useCallback(() => {
      refetch({cancelRefetch: false});
    }, [refetch]),
  );

  if (challenges.length === 0) {
    return (
      hasEmptyState && (
        <Card>
          <List>
            <ListRow
              icon="flag-checkered"
              title={t('challenge.listTitle')}
              subtitle={t('challenge.teaser')}
              onPress={openList}
            />
          </List>
        </Card>
      )
    );
  }
  return (
    <Card
      title={t('challenge.listTitle')}
      action={{
        label: t('common.seeAll'),
        accessibilityLabel: t('challenge.seeAll'),
        onPress: openList,
      }}>
      <List>
        {challenges.map(challenge => (
          <ChallengeRow key={challenge.id} challenge={challenge} />
        ))}
      </List>
    </Card>
  );
}
