import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionMenu, type MenuAction} from '../../components/ActionMenu';
import {showErrorToast} from '../../core/toast';
import type {Challenge} from '../../domain/challenges';
import {useAthlete} from '../../hooks/useAthlete';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useChallengeChange} from '../../queries/challenges';
import {deleteChallenge, removeMember} from '../../services/api/challenges.api';

export function ChallengeMenu({challenge: {id, name, isCreator}}: {challenge: Challenge}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: userId} = useAthlete();
  const requestConfirmation = useConfirmation();
  const exit = useChallengeChange(api =>
    isCreator ? deleteChallenge(api, id) : removeMember(api, id, userId),
  );
  const exitText = t(isCreator ? 'challenge.deletion' : 'challenge.leaving', {returnObjects: true});

  async function confirmExit(): Promise<void> {
    if (await requestConfirmation({...exitText, isDestructive: true})) {
      exit.mutate(undefined, {onSuccess: () => navigation.goBack(), onError: showErrorToast});
    }
  }

  const reportAction: MenuAction = {
    title: t('report.title.challenge'),
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', {contentKind: 'challenge', contentId: id}),
  };
  const exitAction: MenuAction = {
    title: exitText.action,
    icon: isCreator ? 'trash-can-outline' : 'exit-to-app',
    isDestructive: true,
    onPress: confirmExit,
  };
  return (
    <ActionMenu title={name} variant="onDark" actions={[!isCreator && reportAction, exitAction]} />
  );
}
