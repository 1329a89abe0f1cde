import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FollowButton} from '../../components/community/FollowButton';
import {PersonAvatar} from '../../components/community/PersonAvatar';
import {Column, Row} from '../../components/Layout';
import {StatValue} from '../../components/StatValue';
import {Touchable} from '../../components/Touchable';
import {getRelationship, type PersonProfile} from '../../domain/community';
import {useAthlete} from '../../hooks/useAthlete';
import {formatDistance, formatHoursAndMinutes, formatNumber} from '../../utils/format';

export function PersonProfileCard({profile}: {profile: PersonProfile}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: userId, units} = useAthlete();
  const isSelf = userId === profile.id;
  const lists = [
    {kind: 'followers', count: profile.followerCount},
    {kind: 'followees', count: profile.followeeCount},
  ] as const;
  return (
    <Card>
      <Row gap={14}>
        <PersonAvatar person={profile} size={64} />
        <Column flex={1}>
          <AppText role="heading" variant="metric">
            {profile.displayName}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t(`personProfile.relationship.${isSelf ? 'self' : getRelationship(profile)}`)}
          </AppText>
        </Column>
      </Row>
      <Row>
        <StatValue
          label={t('personProfile.workouts')}
          value={formatNumber(profile.workoutCount)}
          align="center"
          style={styles.stat}
        />
        {lists.map(({kind, count}) => (
          <Touchable
            key={kind}
            onPress={() => navigation.navigate('PeopleList', {kind, personId: profile.id})}
            style={styles.stat}>
            <StatValue
              label={t(`people.listTitle.${kind}`)}
              value={formatNumber(count)}
              align="center"
            />
          </Touchable>
        ))}
      </Row>
      {profile.movingS > 0 && (
        <Column gap={4}>
          <Row>
            <StatValue
              label={t('metrics.distance')}
              {...formatDistance(profile.distanceM, units, 0)}
              align="center"
              style={styles.stat}
            />
            <StatValue
              label={t('metrics.time')}
              value={formatHoursAndMinutes(profile.movingS)}
              align="center"
              style={styles.stat}
            />
          </Row>
          <AppText variant="caption" color="textMuted" align="center">
            {t(isSelf ? 'personProfile.ownTotalsHint' : 'personProfile.totalsHint')}
          </AppText>
        </Column>
      )}
      <FollowButton person={profile} />
    </Card>
  );
}

const styles = StyleSheet.create({stat: {flex: 1}});
