import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {PersonRow} from '../../components/community/PersonRow';
import {EmptyState} from '../../components/EmptyState';
import {TextField} from '../../components/form/TextField';
import {Notice} from '../../components/Notice';
import {PagedListScreen} from '../../components/PagedListScreen';
import {useAthlete} from '../../hooks/useAthlete';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useOpenProfile} from '../../hooks/useOpenProfile';
import {usePeopleList} from '../../queries/people';
import {InviteFriendRow} from './InviteFriendRow';

const MAX_SEARCH_LENGTH = 50;

export function FindPeopleScreen() {
  const {t} = useTranslation();
  const openOwnProfile = useOpenProfile(useAthlete().id);
  const [inputText, setInputText] = useState('');
  const text = useDebouncedValue(inputText.trim());
  const list = usePeopleList(text ? {kind: 'search', text} : {kind: 'suggestions'});
  return (
    <PagedListScreen
      title={t('people.find')}
      actions={
        <IconButton
          icon="account-circle-outline"
          label={t('personProfile.own')}
          variant="onDark"
          onPress={openOwnProfile}
        />
      }
      list={list}
      layout="rows"
      ListHeaderComponent={
        <Card>
          <TextField
            label={t('people.search')}
            isLabelHidden
            icon="magnify"
            value={inputText}
            maxLength={MAX_SEARCH_LENGTH}
            autoCorrect={false}
            enterKeyHint="search"
            onChangeText={setInputText}
          />
          {text === '' && <InviteFriendRow />}
          {text === '' && (
            <Notice
              icon="account-multiple-check-outline"
              message={t('people.friendsExplanation')}
            />
          )}
        </Card>
      }
      renderItem={person => <PersonRow person={person} />}
      emptyState={
        <EmptyState
          illustration="search"
          {...t(text ? 'people.empty.search' : 'people.empty.suggestions', {returnObjects: true})}
        />
      }
    />
  );
}
