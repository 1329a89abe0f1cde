import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PersonRow} from '../../components/community/PersonRow';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/Layout';
import {List} from '../../components/ListRow';
import {usePeopleList} from '../../queries/people';
import {SIZES} from '../../theme/sizes';

export function EmptyFeed() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const suggestions = usePeopleList({kind: 'suggestions'}).query.data ?? [];
  return (
    <Column gap={SIZES.cardMargin}>
      <EmptyState illustration="people" {...t('feed.empty', {returnObjects: true})}>
        <Button
          label={t('people.find')}
          icon="account-search-outline"
          onPress={() => navigation.navigate('FindPeople')}
        />
      </EmptyState>
      {suggestions.length > 0 && (
        <Card title={t('people.suggestions')}>
          <List>
            {suggestions.map(person => (
              <PersonRow key={person.id} person={person} />
            ))}
          </List>
        </Card>
      )}
    </Column>
  );
}
