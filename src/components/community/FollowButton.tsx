import {useTranslation} from 'react-i18next';

import {getRelationship, type Person} from '../../domain/community';
import {useAthlete} from '../../hooks/useAthlete';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useSetFollowing} from '../../queries/people';
import {Button} from '../Button';

export function FollowButton({person, isCompact}: {person: Person; isCompact?: boolean}) {
  const {t} = useTranslation();
  const isSelf = useAthlete().id === person.id;
  const setFollowing = useSetFollowing(person.id);
  const requestConfirmation = useConfirmation();
  const {displayName: name, isFollowee} = person;
  const label = t(isFollowee ? 'people.following' : 'people.follow');

  async function toggleFollowing(): Promise<void> {
    const isConfirmed =
      getRelationship(person) !== 'friend' ||
      (await requestConfirmation({
        title: t('people.unfollow.title', {name}),
        message: t('people.unfollow.message'),
        confirmLabel: t('people.unfollow.label'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      setFollowing(!isFollowee);
    }
  }

  return isSelf ? null : (
    <Button
      label={label}
      accessibilityLabel={`${label} ${name}`}
      variant={isFollowee ? 'muted' : 'primary'}
      isCompact={isCompact}
      onPress={toggleFollowing}
    />
  );
}
