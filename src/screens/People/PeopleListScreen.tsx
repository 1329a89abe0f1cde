import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {PersonRow} from '../../components/community/PersonRow';
import {EmptyState} from '../../components/EmptyState';
import {PagedListScreen} from '../../components/PagedListScreen';
import {useAthlete} from '../../hooks/useAthlete';
import type {RootScreenProps} from '../../navigation/types';
import {usePeopleList} from '../../queries/people';
import {AccessChangeButton} from './AccessChangeButton';

export function PeopleListScreen({route: {params}, navigation}: RootScreenProps<'PeopleList'>) {
  const {t} = useTranslation();
  const {id: userId} = useAthlete();
  const isOwnFollowerList = params.kind === 'followers' && params.personId === userId;
  return (
    <PagedListScreen
      title={t(`people.listTitle.${params.kind}`)}
      list={usePeopleList(params)}
      layout="rows"
      renderItem={person => (
        <PersonRow person={person}>
          {isOwnFollowerList ? (
            <AccessChangeButton changeName="removeFollower" person={person} />
          ) : null}
        </PersonRow>
      )}
      emptyState={
        <EmptyState
          illustration="people"
          {...t(`people.empty.${params.kind}`, {returnObjects: true})}>
          <Button
            label={t('people.find')}
            variant="secondary"
            onPress={() => navigation.navigate('FindPeople')}
          />
        </EmptyState>
      }
    />
  );
}
