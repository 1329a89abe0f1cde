import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedListScreen} from '../../components/PagedListScreen';
import {useAdapters} from '../../core/contexts';
import type {RootScreenProps} from '../../navigation/types';
import {useNotificationList} from '../../queries/notifications';
import {NotificationRow} from './NotificationRow';

export function NotificationsScreen({navigation}: RootScreenProps<'Notifications'>) {
  const {t} = useTranslation();
  const {push} = useAdapters();

  useEffect(() => {
    // A refusal needs no handling: this list works without push messages.
    push?.requestPermission();
  }, [push]);

  return (
    <PagedListScreen
      title={t('notifications.title')}
      list={useNotificationList()}
      layout="rows"
      renderItem={notification => <NotificationRow notification={notification} />}
      emptyState={
        <EmptyState
          illustration="notifications"
          {...t('notifications.empty', {returnObjects: true})}>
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
