import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/Button';
import {ChallengesCard} from '../../components/challenges/ChallengesCard';
import {SharedWorkoutCard} from '../../components/community/SharedWorkoutCard';
import {PagedListScreen} from '../../components/PagedListScreen';
import {useSharedWorkoutList} from '../../queries/sharedWorkouts';
import {EmptyFeed} from './EmptyFeed';

export function CommunityScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const feed = useSharedWorkoutList(null);
  const {refetch} = feed.query;

  // A tab stays mounted, so showing it again would not refetch by itself.
  useFocusEffect(
    useCallback(() => {
      refetch({cancelRefetch: false});
    }, [refetch]),
  );

  return (
    <PagedListScreen
      kind="tab"
      title={t('tabs.CommunityTab')}
      actions={
        <IconButton
          icon="account-search-outline"
          label={t('people.find')}
          variant="onDark"
          onPress={() => navigation.navigate('FindPeople')}
        />
      }
      list={feed}
      layout="cards"
      ListHeaderComponent={<ChallengesCard hasEmptyState />}
      renderItem={workout => <SharedWorkoutCard workout={workout} />}
      emptyState={<EmptyFeed />}
    />
  );
}
