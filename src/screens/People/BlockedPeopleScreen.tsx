import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/Button';
import {PersonAvatar} from '../../components/community/PersonAvatar';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {PagedListScreen} from '../../components/PagedListScreen';
import {usePeopleList} from '../../queries/people';
import {AccessChangeButton} from './AccessChangeButton';

export function BlockedPeopleScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedListScreen
      title={t('settings.blockedPeople')}
      list={usePeopleList({kind: 'blocked'})}
      layout="rows"
      renderItem={person => (
        <ListRow
          title={person.displayName}
          leading={<PersonAvatar person={person} />}
          trailing={
            <Row>
              <IconButton
                icon="flag-outline"
                label={t('report.named', {name: person.displayName})}
                onPress={() =>
                  navigation.navigate('Report', {contentKind: 'person', contentId: person.id})
                }
              />
              <AccessChangeButton changeName="unblockPerson" person={person} />
            </Row>
          }
        />
      )}
      emptyState={
        <EmptyState illustration="privacy" {...t('people.empty.blocked', {returnObjects: true})} />
      }
    />
  );
}
