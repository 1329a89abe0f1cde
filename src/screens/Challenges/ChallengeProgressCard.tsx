import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {IconBadge} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {RingCard} from '../../components/RingCard';
import {Tag} from '../../components/Tag';
import {
  countRemainingDays,
  getChallengePhase,
  getCountedTotal,
  type JoinedChallenge,
} from '../../domain/challenges';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {describeProgress, formatChallengeAmount} from '../../utils/challengeText';
import {DATE_FORMATS} from '../../utils/dateFormats';
import {formatNumber} from '../../utils/format';
import {ProgressTrail} from './ProgressTrail';

const TAGS_BY_STATUS = {
  upcoming: {icon: 'calendar-blank-outline', tone: 'info'},
  missed: {icon: 'flag-checkered', tone: 'neutral'},
  ahead: {icon: 'trending-up', tone: 'success'},
  even: {icon: 'check', tone: 'success'},
  behind: {icon: 'trending-down', tone: 'warning'},
} as const;

function Trophy({title, challenge}: {title: string; challenge: JoinedChallenge}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const {progress, memberCount} = challenge;
  return (
    <Column align="center" gap={4}>
      <IconBadge name="trophy" size={64} color="ink" background="amber" />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {t('challenge.ownResult', {
          amount: formatChallengeAmount(progress.ownTotal, challenge, units).text,
          rank: progress.ownRank,
          memberCount,
        })}
      </AppText>
    </Column>
  );
}

export function ChallengeProgressCard({challenge}: {challenge: JoinedChallenge}) {
  const {t} = useTranslation();
  const {units} = useAthlete();
  const today = useToday();
  const {target, memberCount} = challenge;
  const total = getCountedTotal(challenge);
  const {status, text} = describeProgress(challenge, today, units);
  const dayCount = countRemainingDays(challenge, today);
  const dayLabel =
    getChallengePhase(challenge, today) === 'upcoming'
      ? 'challenge.daysLabel'
      : 'challenge.daysLeftLabel';
  return (
    <RingCard
      progress={Math.min(total / target, 1)}
      value={formatChallengeAmount(total, challenge, units).value}
      caption={t('challenge.ofTarget', {
        target: formatChallengeAmount(target, challenge, units).text,
      })}
      leftStat={{
        label: t('challenge.membersLabel', {count: memberCount}),
        value: formatNumber(memberCount),
      }}
      rightStat={{label: t(dayLabel, {count: dayCount}), value: formatNumber(dayCount)}}>
      {status === 'reached' ? (
        <Trophy title={text} challenge={challenge} />
      ) : (
        <Column gap={4}>
          <Tag label={text} {...TAGS_BY_STATUS[status]} style={styles.tag} />
          <ProgressTrail fraction={total / target} />
          <Row justify="space-between">
            {(['startDate', 'endDate'] as const).map(name => (
              <AppText key={name} variant="caption" color="textMuted">
                {t(`challenge.${name}`, {
                  date: moment(challenge[name]).format(DATE_FORMATS.dayAndMonth),
                })}
              </AppText>
            ))}
          </Row>
        </Column>
      )}
    </RingCard>
  );
}

const styles = StyleSheet.create({tag: {alignSelf: 'center'}});
