import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {MenuAction} from '../components/ActionMenu';
import type {PersonSummary, ReportedContent} from '../domain/community';
import {useAccessChange} from './useAccessChange';
import {useAthlete} from './useAthlete';
import {useOpenProfile} from './useOpenProfile';

export function useProfileAction(personId: string): MenuAction {
  const {t} = useTranslation();
  return {
    title: t('people.viewProfile'),
    icon: 'account-outline',
    onPress: useOpenProfile(personId),
  };
}

/** Report and Block, unless the content is the user's own. */
export function useModerationActions(
  author: Pick<PersonSummary, 'id' | 'displayName'>,
  content: ReportedContent,
): MenuAction[] {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reportAction: MenuAction = {
    title: t(`report.title.${content.contentKind}`),
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', content),
  };
  const blockAction: MenuAction = {
    title: t('people.blockNamed', {name: author.displayName}),
    icon: 'cancel',
    isDestructive: true,
    onPress: useAccessChange('blockPerson', author),
  };
  return useAthlete().id === author.id ? [] : [reportAction, blockAction];
}
