import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Column} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {showErrorToast} from '../../core/toast';
import {type Challenge, getChallengePhase} from '../../domain/challenges';
import {useAthlete} from '../../hooks/useAthlete';
import {useToday} from '../../hooks/useToday';
import {useChallengeChange} from '../../queries/challenges';
import {joinChallenge, removeMember} from '../../services/api/challenges.api';
import {ChallengeRulesCard} from './ChallengeRulesCard';

/** What a user sees before joining, through an invitation or the link with `inviteToken`. */
export function ChallengeInvitation({
  challenge,
  inviteToken,
}: {
  challenge: Challenge;
  inviteToken?: string;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: userId} = useAthlete();
  const challengeId = challenge.id;
  const isFinished = getChallengePhase(challenge, useToday()) === 'finished';
  const joining = useChallengeChange(api => joinChallenge(api, challengeId, inviteToken));
  const declining = useChallengeChange(api => removeMember(api, challengeId, userId));

  function openChallenge(): void {
    navigation.dispatch(StackActions.replace('Challenge', {challengeId}));
  }

  const footer = (
    <Column gap={4}>
      {isFinished ? (
        <AppText color="textMuted" align="center">
          {t('challenge.tooLate')}
        </AppText>
      ) : (
        <Button
          label={t('challenge.join')}
          isLoading={joining.isPending}
          onPress={() =>
            joining.mutate(undefined, {onSuccess: openChallenge, onError: showErrorToast})
          }
        />
      )}
      {challenge.status === 'invited' && (
        <Button
          label={t('challenge.decline')}
          variant="text"
          isLoading={declining.isPending}
          onPress={() =>
            declining.mutate(undefined, {
              onSuccess: () => navigation.goBack(),
              onError: showErrorToast,
            })
          }
        />
      )}
    </Column>
  );
  return (
    <Screen title={t('challenge.invitation')} footer={footer}>
      <ChallengeRulesCard challenge={challenge} title={challenge.name} />
    </Screen>
  );
}
