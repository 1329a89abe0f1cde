import {useTranslation} from 'react-i18next';

import {ActionMenu, type MenuAction} from '../../components/ActionMenu';
import {Button} from '../../components/Button';
import {SharedWorkoutCard} from '../../components/community/SharedWorkoutCard';
import {EmptyState} from '../../components/EmptyState';
import {PagedListScreen} from '../../components/PagedListScreen';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {CardSkeleton} from '../../components/Skeleton';
import type {PersonProfile} from '../../domain/community';
import {useAccessChange} from '../../hooks/useAccessChange';
import {useAthlete} from '../../hooks/useAthlete';
import {useModerationActions} from '../../hooks/useModerationActions';
import type {RootScreenProps} from '../../navigation/types';
import {useProfileQuery} from '../../queries/people';
import {useSharedWorkoutList} from '../../queries/sharedWorkouts';
import {PersonProfileCard} from './PersonProfileCard';

function ProfileActions({profile}: {profile: PersonProfile}) {
  const {t} = useTranslation();
  const removeAction: MenuAction = {
    title: t('personProfile.removeFollower'),
    icon: 'account-minus-outline',
    onPress: useAccessChange('removeFollower', profile),
  };
  const actions = [
    profile.isFollower && removeAction,
    ...useModerationActions(profile, {contentKind: 'person', contentId: profile.id}),
  ];
  return <ActionMenu title={profile.displayName} variant="onDark" actions={actions} />;
}

function ProfileWithWorkouts({profile, onRefresh}: {profile: PersonProfile; onRefresh(): void}) {
  const {t} = useTranslation();
  const isSelf = useAthlete().id === profile.id;
  const list = useSharedWorkoutList(profile.id);
  return (
    <PagedListScreen
      title={t(isSelf ? 'personProfile.own' : 'personProfile.title')}
      actions={!isSelf && <ProfileActions profile={profile} />}
      list={list}
      layout="cards"
      ListHeaderComponent={<PersonProfileCard profile={profile} />}
      renderItem={workout => <SharedWorkoutCard workout={workout} />}
      emptyState={
        <EmptyState
          illustration="workouts"
          title={t('personProfile.noWorkouts')}
          message={t(isSelf ? 'personProfile.shareHint' : 'personProfile.noWorkoutsHint')}
        />
      }
      onRefresh={() => {
        onRefresh();
        return list.refreshList();
      }}
    />
  );
}

export function PersonProfileScreen({route, navigation}: RootScreenProps<'PersonProfile'>) {
  const {t} = useTranslation();
  const profileQuery = useProfileQuery(route.params.personId);
  if (profileQuery.data) {
    return <ProfileWithWorkouts profile={profileQuery.data} onRefresh={profileQuery.refetch} />;
  }
  return (
    <Screen title={t('personProfile.title')}>
      <QueryBoundary query={profileQuery} skeleton={<CardSkeleton height={320} />}>
        {() => (
          <EmptyState illustration="missing" {...t('personProfile.missing', {returnObjects: true})}>
            <Button label={t('common.goBack')} variant="secondary" onPress={navigation.goBack} />
            <Button
              label={t('report.title.person')}
              variant="text"
              onPress={() =>
                navigation.navigate('Report', {
                  contentKind: 'person',
                  contentId: route.params.personId,
                })
              }
            />
          </EmptyState>
        )}
      </QueryBoundary>
    </Screen>
  );
}
