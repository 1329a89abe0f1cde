import {useTranslation} from 'react-i18next';

import {PersonAvatar} from '../../components/community/PersonAvatar';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {PagedListScreen} from '../../components/PagedListScreen';
import {usePeopleList} from '../../queries/people';
import {AccessChangeButton} from './AccessChangeButton';

export function BlockedPeopleScreen() {
  const {t} = useTranslation();
  return (
    <PagedListScreen
      title={t('settings.blockedPeople')}
      list={usePeopleList({kind: 'blocked'})}
      layout="rows"
      renderItem={person => (
        <ListRow
          title={person.displayName}
          leading={<PersonAvatar person={person} />}
          trailing={<AccessChangeButton changeName="unblockPerson" person={person} />}
        />
      )}
      emptyState={
        <EmptyState
          icon="shield-check-outline"
          {...t('people.empty.blocked', {returnObjects: true})}
        />
      }
    />
  );
}
