import {compact} from 'lodash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {SharedWorkoutCard} from '../../components/community/SharedWorkoutCard';
import {EmptyState} from '../../components/EmptyState';
import {List, ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {CardSkeleton} from '../../components/Skeleton';
import type {Audience, SharedWorkout} from '../../domain/community';
import type {RootScreenProps} from '../../navigation/types';
import {useSharedPreviewQuery} from '../../queries/sharedWorkouts';

const AUDIENCES: Audience[] = ['friends', 'everyone'];

function getMapNote({polyline, isMapWhole}: SharedWorkout): 'wholeMap' | 'cutMap' | 'noMap' {
  if (!polyline) {
    return 'noMap';
  }
  return isMapWhole ? 'wholeMap' : 'cutMap';
}

export function SharedPreviewScreen({route, navigation}: RootScreenProps<'SharedPreview'>) {
  const {t} = useTranslation();
  const [audience, setAudience] = useState<Audience>('friends');
  const workoutQuery = useSharedPreviewQuery(route.params.workoutId, audience);
  const privacy = workoutQuery.data?.privacy;
  const isVisible = privacy === 'public' || privacy === audience;
  const emptyText = privacy === 'friends' ? 'friendsOnly' : 'notShared';
  const mapNote = isVisible && t(`sharedPreview.map.${getMapNote(workoutQuery.data!)}`);
  return (
    <Screen title={t('sharedPreview.title')}>
      <Card>
        <SegmentedControl<Audience>
          label={t('sharedPreview.audience')}
          options={AUDIENCES.map(value => ({value, label: t(`mapSharing.${value}`)}))}
          value={audience}
          onChange={setAudience}
        />
      </Card>
      <QueryBoundary query={workoutQuery} skeleton={<CardSkeleton height={320} />}>
        {workout =>
          workout && isVisible ? (
            <SharedWorkoutCard workout={workout} />
          ) : (
            <EmptyState
              illustration="privacy"
              {...t(`sharedPreview.${emptyText}`, {returnObjects: true})}
            />
          )
        }
      </QueryBoundary>
      <Card>
        <Notice
          icon="shield-lock-outline"
          message={compact([mapNote, t('sharedPreview.explanation')]).join(' ')}
        />
        <List>
          <ListRow
            icon="pencil-outline"
            title={t('sharedPreview.edit')}
            subtitle={privacy && t(`privacy.hint.${privacy}`)}
            onPress={() => navigation.navigate('EditWorkout', route.params)}
          />
          <ListRow
            icon="shield-home-outline"
            title={t('settings.privacyZones')}
            subtitle={t('settings.privacyZonesHint')}
            onPress={() => navigation.navigate('PrivacyZones')}
          />
        </List>
      </Card>
    </Screen>
  );
}
