import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {type Challenge, getCountedTotal, isJoined, isTargetReached} from '../../domain/challenges';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {describeTarget, describeTimeLeft, formatChallengeAmount} from '../../utils/challengeText';
import {IconBadge} from '../Icon';
import {ListRow} from '../ListRow';
import {ProgressBar} from '../ProgressBar';
import {Tag} from '../Tag';

export function ChallengeRow({challenge}: {challenge: Challenge}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const timeLeft = describeTimeLeft(challenge, useToday());
  const {id, name, target} = challenge;
  const openChallenge = () => navigation.navigate('Challenge', {challengeId: id});

  if (!isJoined(challenge)) {
    return (
      <ListRow
        icon="email-outline"
        title={name}
        subtitle={`${describeTarget(challenge, units)} · ${timeLeft}`}
        trailing={<Tag label={t('challenge.invited')} />}
        onPress={openChallenge}
      />
    );
  }
  const total = getCountedTotal(challenge);
  const progress = t('challenge.totalOfTarget', {
    total: formatChallengeAmount(total, challenge, units).value,
    target: describeTarget(challenge, units),
  });
  const isReached = isTargetReached(challenge);
  return (
    <ListRow
      icon="flag-checkered"
      leading={isReached ? <IconBadge name="trophy" color="ink" background="amber" /> : undefined}
      title={name}
      subtitle={`${progress} · ${timeLeft}`}
      onPress={openChallenge}>
      <View style={styles.bar}>
        <ProgressBar
          fraction={Math.min(total / target, 1)}
          color={isReached ? 'success' : 'primary'}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({bar: {marginTop: 6}});
