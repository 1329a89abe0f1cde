import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PersonRow} from '../../components/community/PersonRow';
import {EmptyState} from '../../components/EmptyState';
import {List, SwitchRow} from '../../components/ListRow';
import {PagedListScreen} from '../../components/PagedListScreen';
import {Tag} from '../../components/Tag';
import {useAdapters} from '../../core/contexts';
import {showErrorToast} from '../../core/toast';
import type {JoinedChallenge} from '../../domain/challenges';
import type {Person} from '../../domain/community';
import {useAthlete} from '../../hooks/useAthlete';
import type {RootScreenProps} from '../../navigation/types';
import {useChallengeChange, useStandings} from '../../queries/challenges';
import {usePeopleList} from '../../queries/people';
import {inviteMember, setLinkEnabled} from '../../services/api/challenges.api';
import {ChallengeBoundary} from './ChallengeBoundary';

function LinkCard({challenge: {id, name, isCreator, progress}}: {challenge: JoinedChallenge}) {
  const {t} = useTranslation();
  const {sharing} = useAdapters();
  const linkChange = useChallengeChange((api, isEnabled: boolean) =>
    setLinkEnabled(api, id, isEnabled),
  );
  const url = progress.inviteUrl;
  const hint = t(url ? 'challenge.link.isOn' : 'challenge.link.isOff');
  return (
    <Card>
      {isCreator ? (
        <List>
          <SwitchRow
            icon="link-variant"
            title={t('challenge.link.title')}
            subtitle={hint}
            isOn={url !== null}
            onChange={isEnabled => linkChange.mutate(isEnabled, {onError: showErrorToast})}
          />
        </List>
      ) : (
        <AppText color="textMuted">{hint}</AppText>
      )}
      {url && (
        <Button
          label={t('challenge.link.share')}
          icon="share-variant-outline"
          onPress={() =>
            sharing.shareText(t('challenge.link.message', {name, url})).catch(showErrorToast)
          }
        />
      )}
    </Card>
  );
}

function InviteButton({challengeId, person}: {challengeId: string; person: Person}) {
  const {t} = useTranslation();
  const invitation = useChallengeChange(api => inviteMember(api, challengeId, person.id));
  return invitation.isSuccess ? (
    <Tag label={t('challenge.invited')} icon="check" tone="success" />
  ) : (
    <Button
      label={t('challenge.invite')}
      accessibilityLabel={t('challenge.inviteNamed', {name: person.displayName})}
      variant="secondary"
      isCompact
      isLoading={invitation.isPending}
      onPress={() => invitation.mutate(undefined, {onError: showErrorToast})}
    />
  );
}

function FollowerList({challenge}: {challenge: JoinedChallenge}) {
  const {t} = useTranslation();
  const followers = usePeopleList({kind: 'followers', personId: useAthlete().id});
  const memberIds = new Set(useStandings(challenge.id).query.data?.map(({id}) => id));
  return (
    <PagedListScreen
      title={t('challenge.inviteTitle')}
      list={followers}
      layout="rows"
      ListHeaderComponent={<LinkCard challenge={challenge} />}
      renderItem={person => (
        <PersonRow person={person}>
          {memberIds.has(person.id) ? (
            <Tag label={t('challenge.member')} tone="neutral" />
          ) : (
            <InviteButton challengeId={challenge.id} person={person} />
          )}
        </PersonRow>
      )}
      emptyState={
        <EmptyState illustration="people" {...t('challenge.noFollowers', {returnObjects: true})} />
      }
    />
  );
}

export function ChallengeInviteScreen({route}: RootScreenProps<'ChallengeInvite'>) {
  return (
    <ChallengeBoundary challengeId={route.params.challengeId}>
      {challenge => <FollowerList challenge={challenge} />}
    </ChallengeBoundary>
  );
}
